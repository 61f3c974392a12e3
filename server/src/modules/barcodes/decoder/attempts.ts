import {
  addMargin,
  crop,
  longSide,
  openPhoto,
  scale,
  sharpen,
  turn,
  type GreyPicture,
} from './grey-picture';
import { locatePatches, type Patch } from './locate';
import { readWithZbar, readWithZxing, type Reading } from './readers';

type Attempts = AsyncGenerator<Reading[]>;

const OVERVIEW_SIDE = 2000;
const DETAIL_SIDE = 4200;
const WORKING_SIDE = 1200;
const MOST_ENLARGED = 3;
const ROWS_AVERAGED = 8;

async function* withBothReaders(picture: GreyPicture): Attempts {
  yield await readWithZxing(picture);
  yield await readWithZbar(picture);
}

function cutOut(picture: GreyPicture, patch: Patch): Promise<GreyPicture> {
  const [left, top] = [
    Math.floor(patch.left * picture.width),
    Math.floor(patch.top * picture.height),
  ];
  const width = Math.ceil(patch.right * picture.width) - left;
  return crop(picture, {
    left,
    top,
    width,
    height: Math.ceil(patch.bottom * picture.height) - top,
  });
}

function toWorkingSize(picture: GreyPicture): Promise<GreyPicture> {
  return scale(picture, Math.min(WORKING_SIDE / longSide(picture), MOST_ENLARGED));
}

/** Stands the bars upright and averages along them, which clears noise without blurring them. */
async function* asBars(part: GreyPicture, tilt: number): Attempts {
  const upright = await turn(await toWorkingSize(part), -tilt);
  const averaged = await scale(upright, 1, 1 / ROWS_AVERAGED);
  yield* withBothReaders(await addMargin(averaged));
  for (const radius of [2, 4])
    yield* withBothReaders(await addMargin(await sharpen(averaged, radius)));
}

async function* retouched(part: GreyPicture): Attempts {
  const enlarged = await toWorkingSize(part);
  const sharpened = await sharpen(enlarged, 2);
  yield* withBothReaders(sharpened);
  yield await readWithZxing(await addMargin(enlarged), {
    binarizer: 'GlobalHistogram',
    tryDenoise: true,
  });
  yield* withBothReaders(await scale(part, Math.min(1, WORKING_SIDE / longSide(part)) / 2));
}

/** For what no tilt was found for: a square code, or bars on a curved or crumpled surface. */
async function* turned(picture: GreyPicture): Attempts {
  const enlarged = await sharpen(await toWorkingSize(picture), 1);
  for (const degrees of [45, 22, -22, 10, -10])
    yield* withBothReaders(await turn(enlarged, degrees));
}

/** Each size and proportion lays the readers' grids differently over a warped or blurred code. */
async function* resampled(picture: GreyPicture): Attempts {
  const largest = Math.min(WORKING_SIDE / longSide(picture), MOST_ENLARGED);
  for (const [across, down] of [
    [0.75, 0.75],
    [0.5, 0.5],
    [0.35, 0.35],
    [0.25, 0.25],
    [0.75, 0.5],
    [0.5, 0.75],
  ] as const) {
    const resized = await sharpen(
      await scale(picture, largest * across, largest * down),
      3 * across,
    );
    yield* withBothReaders(resized);
    yield await readWithZxing(resized, { binarizer: 'GlobalHistogram' });
  }
}

/** Ways to read a photo, the cheapest and likeliest first. The caller stops when it has enough. */
export async function* attemptsOn(file: Uint8Array): Attempts {
  const overview = await openPhoto(file, OVERVIEW_SIDE);
  const wasShrunk = longSide(overview) === OVERVIEW_SIDE;
  yield await readWithZxing(overview);
  if (!wasShrunk) yield await readWithZbar(overview);

  const patches = locatePatches(overview);
  if (wasShrunk && patches[0]) yield await readWithZbar(await cutOut(overview, patches[0]));
  const detail = wasShrunk ? await openPhoto(file, DETAIL_SIDE) : overview;
  for (const patch of patches) {
    const part = await cutOut(detail, patch);
    if (longSide(part) < OVERVIEW_SIDE) yield* withBothReaders(part);
    yield* asBars(part, patch.tilt);
    if (patch !== patches[0]) continue;
    yield* retouched(part);
    yield* resampled(part);
    yield* turned(part);
  }
  if (wasShrunk) yield await readWithZbar(overview);
  yield* retouched(overview);
  yield* asBars(overview, 0);
  yield* resampled(overview);
  yield* turned(overview);
}
