import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { installedWasm } from '../../server/src/modules/barcodes/installed-wasm';

prepareZXingModule({ overrides: await installedWasm('writer') });

/** A JPEG of a printed barcode, a little soft and turned by `tilt` degrees. */
export async function barcodePhoto(text, options = {}, tilt = 0) {
  const { image } = await writeBarcode(text, { format: 'Code128', scale: 4, ...options });
  const label = await sharp(await image.arrayBuffer())
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: 'white' })
    .toBuffer();
  return sharp(label).rotate(tilt, { background: 'white' }).blur(0.5).jpeg().toBuffer();
}
