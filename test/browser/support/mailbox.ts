import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

export const MAILBOX = '.cache/browser-mail.jsonl';

/** Waits for SMTP to deliver a mail whose text matches, and gives the newest match. */
export async function waitForMail(address, pattern) {
  const find = () =>
    readFileSync(MAILBOX, 'utf8')
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line))
      .findLast(({ to, text }) => to === address && pattern.test(text));
  await expect.poll(find).toBeDefined();
  return pattern.exec(find().text);
}
