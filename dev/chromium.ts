import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function chromiumOptions(): LaunchOptions {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (!executablePath)
    throw new Error("Chromium isn't on the PATH: install it, or set CHROMIUM_PATH.");
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
