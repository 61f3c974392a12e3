import { attemptsOn } from './decoder/attempts';
import type { Reading } from './decoder/readers';

export interface PhotoTask {
  file: Uint8Array;
  /** When to give up, by `Date.now()`. */
  stopAt: number;
}

const READINGS_TO_AGREE = 3;

// A misread bar can still pass its checksum, and one reader tends to repeat its own mistake.
function isConfirmed(agreeing: Reading[]): boolean {
  const readers = new Set(agreeing.map(({ reader }) => reader));
  return (
    agreeing.some(({ guard }) => guard === 'errorCorrection') ||
    readers.size > 1 ||
    agreeing.length >= READINGS_TO_AGREE
  );
}

/** The texts in a photo, most often read first, or null if its content isn't a readable picture. */
export default async function readPhoto({ file, stopAt }: PhotoTask): Promise<string[] | null> {
  const byText = new Map<string, [Reading, ...Reading[]]>();
  let opened = false;
  try {
    for await (const readings of attemptsOn(file)) {
      opened = true;
      for (const reading of readings) {
        const text = reading.text.replace(/^0+/, '');
        const earlier = byText.get(text);
        byText.set(text, earlier ? [...earlier, reading] : [reading]);
      }
      if ([...byText.values()].some(isConfirmed) || Date.now() > stopAt) break;
    }
  } catch (error) {
    if (opened) throw error;
    return null;
  }
  return [...byText.values()]
    .filter((agreeing) => agreeing.length > 1 || agreeing[0].guard !== 'none')
    .sort((first, second) => second.length - first.length)
    .map(([{ text }]) => text);
}
