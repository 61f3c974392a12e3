import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const APP_FOLDER = new URL('../mobile/', import.meta.url);

// With these, the Expo CLI calls no outside host.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function startExpo(args: string[], settings: Record<string, string> = {}): ChildProcess {
  const cli = createRequire(APP_FOLDER).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: fileURLToPath(APP_FOLDER),
    env: { ...process.env, ...OFFLINE, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[], settings?: Record<string, string>): Promise<void> {
  const expo = startExpo(args, settings);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
