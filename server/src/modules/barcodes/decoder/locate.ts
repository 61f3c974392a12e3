import { longSide, type GreyPicture } from './grey-picture';

/** A part of a picture, with its edges as fractions of the picture's width and height. */
export interface Patch {
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** How far its bars lean, in degrees clockwise. */
  tilt: number;
}

/** Sums of a tile's gradients, multiplied pairwise: its structure tensor. */
interface Tile {
  column: number;
  row: number;
  xx: number;
  yy: number;
  xy: number;
}

const TILES_ALONG = 48;
const SMALLEST_TILE = 12;
const MOST_PATCHES = 3;
const NEIGHBOUR_SHARE = 0.15;
const MARGIN_TILES = 1.5;

function measureTiles({ pixels, width, height }: GreyPicture, side: number): Tile[] {
  const tiles: Tile[] = [];
  for (let row = 0; row * side < height; row += 1) {
    for (let column = 0; column * side < width; column += 1) {
      const [right, bottom] = [
        Math.min((column + 1) * side, width - 1),
        Math.min((row + 1) * side, height - 1),
      ];
      let [xx, yy, xy] = [0, 0, 0];
      for (let y = row * side; y < bottom; y += 2) {
        for (let at = y * width + column * side; at < y * width + right; at += 1) {
          const falling = (pixels[at + width + 1] ?? 0) - (pixels[at] ?? 0);
          const rising = (pixels[at + 1] ?? 0) - (pixels[at + width] ?? 0);
          const [dx, dy] = [falling + rising, falling - rising];
          xx += dx * dx;
          yy += dy * dy;
          xy += dx * dy;
        }
      }
      tiles.push({ column, row, xx, yy, xy });
    }
  }
  return tiles;
}

// Strong edges count, and far more where they run one way, as bars do and lettering doesn't.
function likeness({ xx, yy, xy }: Tile): number {
  return (xx + yy) / 4 + Math.hypot(xx - yy, 2 * xy);
}

/** Takes out of `free` the tiles that join up with `seed` and are nearly as busy. */
function grow(seed: Tile, free: Set<Tile>): Tile[] {
  const busy = [...free].filter((tile) => likeness(tile) >= likeness(seed) * NEIGHBOUR_SHARE);
  const joined = [seed];
  free.delete(seed);
  for (const { column, row } of joined) {
    for (const tile of busy) {
      const near = Math.abs(tile.column - column) <= 1 && Math.abs(tile.row - row) <= 1;
      if (near && free.delete(tile)) joined.push(tile);
    }
  }
  return joined;
}

function total(tiles: Tile[], measure: (tile: Tile) => number): number {
  return tiles.reduce((sum, tile) => sum + measure(tile), 0);
}

/** The parts of a picture that look most like a barcode, best first. */
export function locatePatches(picture: GreyPicture): Patch[] {
  const side = Math.max(Math.ceil(longSide(picture) / TILES_ALONG), SMALLEST_TILE);
  const tiles = measureTiles(picture, side).filter((tile) => likeness(tile) > 0);
  const free = new Set(tiles.sort((first, second) => likeness(second) - likeness(first)));
  const patches: Patch[] = [];
  for (const seed of free) {
    const joined = grow(seed, free);
    const span = (places: number[], length: number): [number, number] => [
      Math.max(((Math.min(...places) - MARGIN_TILES) * side) / length, 0),
      Math.min(((Math.max(...places) + 1 + MARGIN_TILES) * side) / length, 1),
    ];
    const [left, right] = span(
      joined.map(({ column }) => column),
      picture.width,
    );
    const [top, bottom] = span(
      joined.map(({ row }) => row),
      picture.height,
    );
    const doubled = Math.atan2(
      2 * total(joined, ({ xy }) => xy),
      total(joined, ({ xx, yy }) => xx - yy),
    );
    patches.push({ left, top, right, bottom, tilt: (doubled * 90) / Math.PI });
    if (patches.length === MOST_PATCHES) break;
  }
  return patches;
}
