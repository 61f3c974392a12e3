// Draws the app icon, splash picture and favicon from the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK_PATHS } from '../mobile/constants/mark';
import { colors } from '../mobile/constants/theme';

const PICTURES = [
  { file: 'icon.png', pixels: 1024, margin: 28, ground: colors.green },
  { file: 'adaptive-icon.png', pixels: 1024, margin: 58, ground: 'none' },
  { file: 'splash.png', pixels: 1024, margin: 16, ground: 'none' },
  { file: 'favicon.png', pixels: 96, margin: 10, ground: colors.green },
];

const mark = MARK_PATHS.map(
  ({ d, fill, stroke, strokeWidth }) =>
    `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
).join('');

for (const { file, pixels, margin, ground } of PICTURES) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})" stroke-linecap="round" stroke-linejoin="round">${mark}</g>
  </svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/assets/${file}`, import.meta.url)),
  );
}
