import { supplierInput, type Supplier } from '@stewardry/contract/suppliers';
import * as z from 'zod';
import { createSuppliers, listSuppliers, updateSuppliers } from '#modules/suppliers';
import { allOf, archivedToo } from '../every-page';
import type { ImportRun, Row } from '../run';
import { flagIn, indexBy, keyFor, saveMatched, withoutRepeats } from './matched-records';

const supplierRow = supplierInput.extend({ archived: z.boolean().optional() });

function identityOf({ name, taxNumber }: Partial<Pick<Supplier, 'name' | 'taxNumber'>>): string {
  return keyFor(JSON.stringify([name, taxNumber]));
}

export async function importSuppliers(run: ImportRun, given: readonly Row[]): Promise<void> {
  const { ctx } = run;
  const stored = await allOf(archivedToo((query) => listSuppliers(ctx, query)));
  const byBoth = indexBy(stored, identityOf);
  const byTaxNumber = indexBy(stored, ({ taxNumber }) => taxNumber);
  const byName = indexBy(stored, ({ name }) => name);

  function find(row: Row): Supplier | undefined {
    const namesake = byName.get(keyFor(row.name));
    // The same name under another tax number is another company.
    const isAnother = row.taxNumber && namesake?.taxNumber;
    return (
      byBoth.get(identityOf(row)) ??
      byTaxNumber.get(keyFor(row.taxNumber)) ??
      (isAnother ? undefined : namesake)
    );
  }

  const rows = await withoutRepeats(run, given, 'name', (row) => find(row)?.id ?? identityOf(row));
  await saveMatched(run, rows, {
    schema: supplierRow,
    titleFields: ['name'],
    find,
    convert: ({ archived }) => ({ archived: flagIn(archived) }),
    create: (inputs) => createSuppliers(ctx, inputs),
    update: (edits) => updateSuppliers(ctx, new Map(edits.map((edit) => [edit.id, edit]))),
  });
}
