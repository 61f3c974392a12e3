import type { BudgetLine } from '@stewardry/contract/budget';
import { Zip, ZipDeflate } from 'fflate';
import { readBudgetYear } from '#modules/budget';
import { listItems } from '#modules/stock';
import { listSuppliers } from '#modules/suppliers';
import type { OrgContext } from '#platform';
import { archivedToo } from '../every-page';
import { BOOKS_LISTS, BUDGET_COLUMNS } from './books-lists';
import { csvChunks } from './csv';
import type { ExportTable } from './export-table';
import { listTable } from './list-table';
import { PEOPLE_LISTS } from './people-lists';
import { SUPPLIER_COLUMNS } from './purchases-lists';
import { ITEM_COLUMNS, STOCK_LISTS } from './stock-lists';
import { storedTables } from './stored-tables';

const UNFILTERED = { params: {}, query: {}, body: undefined };

async function* everyBudget(ctx: OrgContext): AsyncGenerator<BudgetLine[]> {
  const years = await ctx.db
    .selectFrom('budgetLines')
    .select('fiscalYear')
    .distinct()
    .where('orgId', '=', ctx.org.id)
    .orderBy('fiscalYear')
    .execute();
  for (const { fiscalYear } of years) yield (await readBudgetYear(ctx, fiscalYear)).lines;
}

async function importableTables(ctx: OrgContext): Promise<Record<string, ExportTable>> {
  return {
    accounts: await BOOKS_LISTS.accounts(ctx, UNFILTERED),
    journal: BOOKS_LISTS.journal(ctx, UNFILTERED),
    budget: listTable(ctx, BUDGET_COLUMNS, everyBudget(ctx)),
    items: listTable(
      ctx,
      ITEM_COLUMNS,
      archivedToo((query) => listItems(ctx, query)),
    ),
    stock: STOCK_LISTS.stock(ctx, UNFILTERED),
    suppliers: listTable(
      ctx,
      SUPPLIER_COLUMNS,
      archivedToo((query) => listSuppliers(ctx, query)),
    ),
    employees: PEOPLE_LISTS.employees(ctx, UNFILTERED),
  };
}

/** A ZIP archive of the files that can be imported again, and under `tables/` of every record. */
export async function* archiveChunks(ctx: OrgContext): AsyncGenerator<Uint8Array> {
  const files = Object.entries(await importableTables(ctx));
  for (const [name, table] of await storedTables(ctx)) files.push([`tables/${name}`, table]);

  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for (const [name, table] of files) {
    const file = new ZipDeflate(`${name}.csv`, { level: 3 });
    zip.add(file);
    for await (const chunk of csvChunks(table)) {
      file.push(chunk);
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
