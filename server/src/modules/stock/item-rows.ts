import { barcodeKey, type ItemInput } from '@stewardry/contract/stock';
import { sql, type RawBuilder } from 'kysely';
import { conflict, explainViolation, invalid } from '#platform';

export const explainItemViolation = explainViolation({
  items_sku_taken: () => invalid('sku', 'stock.skuTaken'),
  items_barcode_taken: () => invalid('barcode', 'stock.barcodeTaken'),
  needed_by_open_order: () => conflict('common.neededByOpenOrder'),
});

/** Any number of items as the table `given`, for one statement to write. */
export function givenItems(
  items: readonly (ItemInput & { id: string; archived?: boolean })[],
): RawBuilder<unknown> {
  return sql`unnest(
    ${items.map((item) => item.id)}::uuid[],
    ${items.map((item) => item.sku)}::text[],
    ${items.map((item) => item.barcode)}::text[],
    ${items.map((item) => item.barcode && barcodeKey(item.barcode))}::text[],
    ${items.map((item) => item.name)}::text[],
    ${items.map((item) => item.unit)}::text[],
    ${items.map((item) => item.reorderLevel ?? '0')}::numeric[],
    ${items.map((item) => item.lastPrice)}::numeric[],
    ${items.map((item) => item.service ?? false)}::boolean[],
    ${items.map((item) => item.archived ?? false)}::boolean[]
  ) given(id, sku, barcode, barcode_key, name, unit, reorder_level, last_price, service, archived)`;
}
