import sharp from 'sharp';
import { invalid, Refusal, workerPool } from '#platform';
import type { PhotoTask } from './photo-worker';

const MAX_MEGAPIXELS = 60;
const DEADLINE_MS = 5000;
// A worker looks at the time between attempts, so it is told to stop a little earlier.
const LAST_ATTEMPT_MS = 3500;
const WORKERS = 2;
const IDLE_MS = 120_000;

// Of all that libvips can open, only the formats of photos are let in.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

const pool = workerPool<PhotoTask, string[] | null>('photo', import.meta.url, {
  maxThreads: WORKERS,
  idleTimeout: IDLE_MS,
});

async function requirePicture(file: Buffer): Promise<void> {
  const size =
    file.length > 0
      ? await sharp(file, { limitInputPixels: false })
          .metadata()
          .catch(() => null)
      : null;
  if (!size) throw invalid('photo', 'barcodes.notAPicture');
  if (size.width * size.height > MAX_MEGAPIXELS * 1e6) {
    throw invalid('photo', 'barcodes.tooManyPixels', { limit: MAX_MEGAPIXELS });
  }
}

/** The texts of the barcodes in a photo, likeliest first. */
export async function readPhoto(file: Buffer): Promise<string[]> {
  await requirePicture(file);
  const signal = AbortSignal.timeout(DEADLINE_MS);
  const texts = await pool
    .run({ file, stopAt: Date.now() + LAST_ATTEMPT_MS }, { signal })
    .catch((error: unknown) => {
      throw signal.aborted ? new Refusal(429, 'barcodes.tookTooLong') : error;
    });
  if (!texts) throw invalid('photo', 'barcodes.notAPicture');
  return texts;
}
