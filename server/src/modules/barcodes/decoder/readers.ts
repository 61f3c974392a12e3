import { scanGrayBuffer, ZBarConfigType, ZBarScanner, ZBarSymbolType } from '@undecaf/zbar-wasm';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import { installedWasm } from '../installed-wasm';
import type { GreyPicture } from './grey-picture';

export interface Reading {
  text: string;
  reader: 'zxing' | 'zbar';
  /** How well its format guards against a misreading. */
  guard: 'errorCorrection' | 'checkDigit' | 'none';
}

const FORMATS: ReaderOptions['formats'] = [
  'EANUPC',
  'Code128',
  'Code39',
  'ITF',
  'QRCode',
  'DataMatrix',
];
const OPAQUE_GREY = 0x00010101;

await prepareZXingModule({ overrides: await installedWasm('reader'), fireImmediately: true });

const zbar = await ZBarScanner.create();
const {
  ZBAR_NONE,
  ZBAR_EAN13,
  ZBAR_EAN8,
  ZBAR_UPCA,
  ZBAR_UPCE,
  ZBAR_CODE128,
  ZBAR_CODE39,
  ZBAR_I25,
  ZBAR_QRCODE,
} = ZBarSymbolType;
zbar.setConfig(ZBAR_NONE, ZBarConfigType.ZBAR_CFG_ENABLE, 0);
for (const type of [
  ZBAR_EAN13,
  ZBAR_EAN8,
  ZBAR_UPCA,
  ZBAR_UPCE,
  ZBAR_CODE128,
  ZBAR_CODE39,
  ZBAR_I25,
  ZBAR_QRCODE,
]) {
  zbar.setConfig(type, ZBarConfigType.ZBAR_CFG_ENABLE, 1);
}

function guardOf(format: string): Reading['guard'] {
  if (/QRCode|DataMatrix/i.test(format)) return 'errorCorrection';
  return /Code39|ITF|I25/i.test(format) ? 'none' : 'checkDigit';
}

export async function readWithZxing(
  { pixels, width, height }: GreyPicture,
  options: ReaderOptions = {},
): Promise<Reading[]> {
  const colours = new Uint32Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 1)
    colours[index] = (pixels[index] ?? 0) * OPAQUE_GREY;
  const found = await readBarcodes(
    { data: new Uint8ClampedArray(colours.buffer), width, height },
    { formats: FORMATS, textMode: 'Plain', maxNumberOfSymbols: 8, ...options },
  );
  return found.map(({ text, format }) => ({ text, reader: 'zxing', guard: guardOf(format) }));
}

export async function readWithZbar({ pixels, width, height }: GreyPicture): Promise<Reading[]> {
  const found = await scanGrayBuffer(new Uint8Array(pixels).buffer, width, height, zbar);
  return found.map((symbol) => ({
    text: symbol.decode(),
    reader: 'zbar',
    guard: guardOf(symbol.typeName),
  }));
}
