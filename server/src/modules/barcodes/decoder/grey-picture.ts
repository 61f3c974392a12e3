import sharp, { type Region, type Sharp } from 'sharp';

export interface GreyPicture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const PAPER = '#ffffff';
const QUIET_ZONE = 24;

// Each photo is seen once, and the pool already gives each worker a core.
sharp.cache(false);
sharp.concurrency(1);

async function develop(steps: Sharp): Promise<GreyPicture> {
  const { data, info } = await steps.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function edit({ pixels, width, height }: GreyPicture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function longSide({ width, height }: Pick<GreyPicture, 'width' | 'height'>): number {
  return Math.max(width, height);
}

/** The photo upright and in grey, no larger than `maxSide`. */
export function openPhoto(file: Uint8Array, maxSide: number): Promise<GreyPicture> {
  return develop(
    sharp(file, { autoOrient: true, failOn: 'error' })
      .flatten({ background: PAPER })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }),
  );
}

export function crop(picture: GreyPicture, region: Region): Promise<GreyPicture> {
  return develop(edit(picture).extract(region));
}

export function turn(picture: GreyPicture, degrees: number): Promise<GreyPicture> {
  return develop(edit(picture).rotate(degrees, { background: PAPER }));
}

export function scale(
  picture: GreyPicture,
  across: number,
  down: number = across,
): Promise<GreyPicture> {
  const [width, height] = [Math.ceil(picture.width * across), Math.ceil(picture.height * down)];
  return develop(edit(picture).resize(width, height, { fit: 'fill' }));
}

/** Undoes blur of about `radius` pixels. */
export function sharpen(picture: GreyPicture, radius: number): Promise<GreyPicture> {
  return develop(edit(picture).sharpen({ sigma: radius, m1: 2, m2: 3, y2: 60, y3: 60 }));
}

/** Adds the blank margin that a tightly cut code lacks. */
export function addMargin(picture: GreyPicture): Promise<GreyPicture> {
  const sides = { top: QUIET_ZONE, bottom: QUIET_ZONE, left: QUIET_ZONE, right: QUIET_ZONE };
  return develop(edit(picture).extend({ ...sides, background: PAPER }));
}
