import { barcodeKey, hasRightCheckDigit, itemInput } from '@stewardry/contract/stock';
import * as z from 'zod';
import { createItems, updateItems } from '#modules/stock';
import type { OrgContext } from '#platform';
import { quoted } from '../findings';
import { paced } from '../pacing';
import type { ImportRun, Row } from '../run';
import { flagIn, indexBy, keyFor, saveMatched, withoutRepeats } from './matched-records';

const itemRow = itemInput.extend({ archived: z.boolean().optional() });

type ItemsBySku = Map<string, { id: string; barcode: string | null }>;

export async function itemsBySku({ db, org }: OrgContext): Promise<ItemsBySku> {
  const items = await db
    .selectFrom('items')
    .select(['id', 'sku', 'barcode', 'name', 'unit', 'reorderLevel', 'lastPrice', 'service'])
    .select('archived')
    .where('orgId', '=', org.id)
    .execute();
  return indexBy(items, ({ sku }) => sku);
}

/** Any text can be a barcode, but one without letters is nearly always meant as an EAN or UPC. */
function isDoubtful(key: string): boolean {
  return !/\p{L}/u.test(key) && !(/^\d{14}$/.test(key) && hasRightCheckDigit(key));
}

async function checkBarcodes({ findings }: ImportRun, rows: readonly Row[]): Promise<void> {
  const firstRows = new Map<string, Row>();
  for await (const row of paced(rows)) {
    if (row.barcode === undefined) continue;
    const key = barcodeKey(row.barcode);
    const first = firstRows.get(key);
    const cell = quoted(row.barcode);
    if (isDoubtful(key))
      findings.note({ row: row.row, field: 'barcode' }, 'imports.doubtfulBarcode', { cell });
    if (!first) firstRows.set(key, row);
    else if (row.name !== first.name || keyFor(row.sku) !== keyFor(first.sku)) {
      // Where the barcode serves as the SKU too, this is one problem and not two.
      const field = row.sku === row.barcode ? 'sku' : 'barcode';
      const params = { cell, other: first.row, name: quoted(first.name ?? first.sku ?? '') };
      findings.problem({ row: row.row, field }, 'imports.repeatedBarcode', params);
    }
  }
}

function movesABarcode(rows: readonly Row[], stored: ItemsBySku): boolean {
  const holders = indexBy([...stored.values()], ({ barcode }) => barcode && barcodeKey(barcode));
  return rows.some(({ sku, barcode }) => {
    const holder = barcode && holders.get(keyFor(barcodeKey(barcode)));
    return holder && holder !== stored.get(keyFor(sku));
  });
}

export async function importItems(run: ImportRun, given: readonly Row[]): Promise<void> {
  const { ctx } = run;
  await checkBarcodes(run, given);
  const stored = await itemsBySku(ctx);
  await saveMatched(run, await withoutRepeats(run, given, 'sku'), {
    schema: itemRow,
    titleFields: ['sku', 'name'],
    find: ({ sku }) => stored.get(keyFor(sku)),
    convert: ({ service, archived }) => ({ service: flagIn(service), archived: flagIn(archived) }),
    interdependent: movesABarcode(given, stored),
    create: (inputs) => createItems(ctx, inputs),
    update: (edits) => updateItems(ctx, edits),
  });
}
