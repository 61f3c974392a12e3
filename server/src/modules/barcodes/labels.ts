import type { Label } from '@stewardry/contract/barcodes';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { invalid, isOneOf, type OrgContext } from '#platform';
import { installedWasm } from './installed-wasm';

// Longer text would make the bars too thin for a label, and Code 128 has no Arabic.
const FITS_AS_BARS = /^([ -~]{1,18}|\d{1,36})$/;
const DARK = 0;

prepareZXingModule({ overrides: await installedWasm('writer') });

async function drawSymbol(code: string): Promise<Label['symbol']> {
  const asBars = FITS_AS_BARS.test(code);
  const { symbol } = await writeBarcode(code, { format: asBars ? 'Code128' : 'QRCode' });
  const [columns, rows] = [symbol.width, asBars ? 1 : symbol.height];
  let path = '';
  for (let row = 0; row < rows; row += 1) {
    const modules = symbol.data.subarray(row * columns, (row + 1) * columns);
    const line = Array.from(modules, (shade) => (shade === DARK ? '#' : ' ')).join('');
    for (const run of line.matchAll(/#+/g))
      path += `M${run.index} ${row}h${run[0].length}v1H${run.index}z`;
  }
  return { path, columns, rows };
}

export async function drawLabels(
  { db, org }: OrgContext,
  itemIds: string[],
): Promise<{ labels: Label[] }> {
  const items = await db
    .selectFrom('items')
    .select(['id', 'name', 'sku', 'barcode'])
    .where('orgId', '=', org.id)
    .where(isOneOf('id', itemIds))
    .execute();
  const labels: Label[] = [];
  for (const [index, id] of itemIds.entries()) {
    const item = items.find((found) => found.id === id);
    if (!item) throw invalid(`itemIds.${index}`, 'common.unknownRecord');
    const code = item.barcode ?? item.sku;
    labels.push({ ...item, code, symbol: await drawSymbol(code) });
  }
  return { labels };
}
