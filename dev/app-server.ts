import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { StartProblem } from './start-problem';

const RETRY_MS = 500;

/** Waits until Expo has bundled the web app, so that the first visit isn't a blank page. */
export async function waitForFirstPage(expo: ChildProcess, appUrl: string): Promise<void> {
  while (expo.exitCode === null) {
    const page = await fetch(appUrl).then(
      (response) => response.text(),
      () => '',
    );
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) {
      await (await fetch(new URL(script, appUrl))).arrayBuffer();
      return;
    }
    await setTimeout(RETRY_MS);
  }
  throw new StartProblem('Expo stopped before the app was ready: see its message above.');
}
