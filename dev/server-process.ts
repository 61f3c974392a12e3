import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { freePort } from './ports';

const POLL_MS = 50;

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  child: ChildProcess;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts a built server on loopback and waits until it answers. Unless told otherwise, no mail server listens. */
export async function startServerProcess(
  program: string,
  settings: Record<string, string> & { DATABASE_URL: string },
): Promise<ServerProcess> {
  const port = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const usual = {
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'Stewardry <office@stewardry.test>',
    LOG_LEVEL: 'error',
  };
  const env = { ...process.env, ...usual, ...settings };
  const child = spawn(process.execPath, [program], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  while (
    !(await fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || child.signalCode !== null)
      throw new Error('The server did not start');
    await setTimeout(POLL_MS);
  }
  const stop = async (signal?: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await exited;
  };
  return { url, databaseUrl: settings.DATABASE_URL, child, stop };
}
