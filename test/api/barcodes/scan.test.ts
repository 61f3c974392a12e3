import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { barcodePhoto } from '../../support/barcode-photo';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();
let admin;
beforeAll(async () => {
  ({ admin } = await createInstitution(server));
});

function scan(bytes, member = admin) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'photo.jpg');
  return member.try.post('/items/scan', form);
}

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const addItem = (sku, barcode) =>
  admin.post('/items', { sku, barcode, name: sku, unit: 'each', reorderLevel: 0 });

test.each([
  ['EAN13', '4006381333931', '4006381333931'],
  ['EAN8', '96385074', '96385074'],
  ['UPCA', '015839000060', '0015839000060'],
  ['UPCE', '04252614', '042100005264'],
  ['ITF', '05012345678900', '5012345678900'],
  ['Code128', 'Lab/77-b', 'LAB/77-B'],
  ['Code39', 'SHELF-12', 'SHELF-12'],
  ['QRCode', 'قلم-7', 'قلم-7'],
  ['DataMatrix', 'DM-0042', 'DM-0042'],
])('a tilted photo of %s %s finds the item saved as %s', async (format, printed, saved) => {
  const item = await addItem(format, saved);
  const { body } = await scan(await barcodePhoto(printed, { format }, 27));
  expect(body.item?.id).toBe(item.id);
});

test('a GS1 label finds the item by its product number', async () => {
  const item = await addItem('GS1', '9506000134352');
  const photo = await barcodePhoto('(01)09506000134352(10)LOT7(17)281231', {
    format: 'Code128',
    options: 'gs1',
  });
  expect((await scan(photo)).body.item?.id).toBe(item.id);
});

test('a small barcode is found in a 12-megapixel photo', async () => {
  const input = await barcodePhoto('SMALL-1', { format: 'Code128', scale: 2 }, 35);
  const photo = await blank(4000, 3000)
    .composite([{ input, left: 3000, top: 400 }])
    .jpeg()
    .toBuffer();
  expect((await scan(photo)).body).toEqual({ candidates: ['SMALL-1'], item: null });
});

test("another institution's item is not found, and a blank photo has no candidates", async () => {
  await addItem('OURS', 'OURS-1');
  const { admin: stranger } = await createInstitution(server);
  expect((await scan(await barcodePhoto('OURS-1'), stranger)).body).toEqual({
    candidates: ['OURS-1'],
    item: null,
  });
  expect((await scan(await blank(300, 200).png().toBuffer())).body).toEqual({
    candidates: [],
    item: null,
  });
});

test.each([
  [1, 1],
  [1, 9000],
  [9000, 2],
])('a picture of %i by %i pixels is answered', async (width, height) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const photo = await sharp({ create: { width, height, channels: 3, noise } })
    .png()
    .toBuffer();
  expect((await scan(photo)).body).toEqual({ candidates: [], item: null });
});

test.each([
  ['text', 'notAPicture', async () => Buffer.from('not a picture')],
  ['an empty file', 'notAPicture', async () => Buffer.alloc(0)],
  [
    'a drawing',
    'notAPicture',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'half a picture',
    'notAPicture',
    async () => (await blank(900, 900).png().toBuffer()).subarray(0, 300),
  ],
  ['64 megapixels', 'tooManyPixels', () => blank(8000, 8000).jpeg().toBuffer()],
  ['21 MB', 'tooLarge', async () => Buffer.alloc(21 * 2 ** 20)],
])('%s is refused', async (_what, reason, make) => {
  expect((await scan(await make())).body).toMatchObject({
    code: `barcodes.${reason}`,
    field: 'photo',
  });
});
