import { check } from '@stewardry/contract';
import {
  movementInput,
  warehouseInput,
  warehousesApi,
  type MovementInput,
} from '@stewardry/contract/stock';
import { createWarehouse, listWarehouses, recordMovements } from '#modules/stock';
import { paced } from '../pacing';
import type { ImportRun, Row } from '../run';
import { saveInBatches, type FromRows } from '../save-in-batches';
import { itemsBySku } from './items';
import { describeRow } from './preview';
import { namedReference, referenceTo } from './references';

export async function importStock(run: ImportRun, rows: readonly Row[]): Promise<void> {
  const { ctx, findings, say } = run;
  const itemOf = referenceTo(run, 'sku', await itemsBySku(ctx), 'imports.unknown.item');
  const warehouseOf = await namedReference(run, rows, {
    field: 'warehouse',
    permission: warehousesApi.create.access,
    schema: warehouseInput,
    list: (query) => listWarehouses(ctx, query),
    create: (input) => createWarehouse(ctx, input),
  });
  const reason = say('imports.openingStock');
  const receipts: FromRows<MovementInput>[] = [];

  for await (const row of paced(rows)) {
    if (row.qty === '0') {
      findings.skip(row.row, 'imports.noQuantity');
      continue;
    }
    const receipt = {
      kind: 'receive',
      itemId: itemOf(row),
      warehouseId: warehouseOf(row),
      qty: row.qty,
      reason,
    };
    const checked = check(movementInput, receipt);
    if (!checked.ok) for (const problem of checked.problems) findings.refused(row.row, problem);
    if (!checked.ok || findings.isFaulty(row.row)) continue;
    receipts.push({ rows: [row.row], input: checked.value });
    findings.change('created', row.row, () => describeRow(run, row, ['sku']));
  }
  await saveInBatches(run, receipts, (inputs) => recordMovements(ctx, inputs));
}
