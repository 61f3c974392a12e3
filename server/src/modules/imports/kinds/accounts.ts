import { field } from '@stewardry/contract';
import { accountInput } from '@stewardry/contract/books';
import * as z from 'zod';
import { readChart, saveAccountsByCode } from '#modules/books';
import { quoted } from '../findings';
import type { ImportRun, Row } from '../run';
import { saveInBatches } from '../save-in-batches';
import {
  flagIn,
  indexBy,
  keyFor,
  planChanges,
  wholeRecords,
  withoutRepeats,
} from './matched-records';

const accountByCode = accountInput.omit({ parentId: true }).extend({
  parentCode: field.optional(accountInput.shape.code),
  archived: z.boolean().optional(),
});

/** A heading that is nobody's parent would become an account that takes postings. */
function withoutHeadings({ findings }: ImportRun, rows: readonly Row[]): Row[] {
  const parents = indexBy(rows, ({ parent }) => parent);
  return rows.filter(({ row, code, name, heading }) => {
    if (heading !== 'yes' || parents.has(keyFor(code))) return true;
    findings.skip(row, 'imports.headingRow', {
      name: quoted([code, name].filter(Boolean).join(' ')),
    });
    return false;
  });
}

export async function importAccounts(run: ImportRun, given: readonly Row[]): Promise<void> {
  const { ctx, findings } = run;
  const rows = await withoutRepeats(run, withoutHeadings(run, given), 'code');
  const stored = indexBy((await readChart(ctx, {})).accounts, ({ code }) => code);
  const inFile = indexBy(rows, ({ code }) => code);
  const plan = await planChanges(run, rows, {
    schema: accountByCode,
    titleFields: ['code', 'name'],
    find: ({ code }) => stored.get(keyFor(code)),
    convert: ({ parent, archived }) => ({
      parentCode: stored.get(keyFor(parent))?.code ?? parent,
      archived: flagIn(archived),
    }),
  });

  const accounts = wholeRecords(plan);
  for (const { input } of accounts) {
    // A parent's own problem already stops the import, and its children shouldn't repeat it.
    const parentRow = inFile.get(keyFor(input.parentCode))?.row;
    if (parentRow && findings.isFaulty(parentRow)) input.parentCode = null;
  }
  // All together, since a parent may come after its children.
  await saveInBatches(run, accounts, (inputs) => saveAccountsByCode(ctx, inputs), {
    rowsInABatch: Infinity,
  });
}
