import type { DocumentRow } from '@stewardry/contract';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';
import type { ExportTable } from './export-table';

const BATCH_SIZE = 1000;
// A member's own inbox, and the workings of imports, aren't the institution's records.
const PRIVATE_TABLES = ['notifications', 'import_progress', 'imported_files'];

interface StoredTable {
  name: string;
  columns: { name: string; numeric: boolean }[];
}

async function* rowsOf({ db, org }: OrgContext, table: StoredTable): AsyncGenerator<DocumentRow[]> {
  const cells = sql.join(table.columns.map(({ name }) => sql`${sql.id(name)}::text`));
  await sql`
    declare stored_rows no scroll cursor for
    select json_build_array(${cells})::text as cells
    from ${sql.id(table.name)} where org_id = ${org.id}`.execute(db);
  const fetchBatch = sql<{ cells: string }>`fetch ${sql.lit(BATCH_SIZE)} from stored_rows`;
  for (;;) {
    const { rows } = await fetchBatch.execute(db);
    if (rows.length === 0) break;
    yield rows.map((row) => ({ cells: JSON.parse(row.cells) as DocumentRow['cells'] }));
  }
  await sql`close stored_rows`.execute(db);
}

/**
 * Every table that holds the institution's records, from the database's own catalogue, so that a
 * new one can't be forgotten. Secrets are stored only as hashes, in bytea columns, which stay behind.
 */
export async function storedTables(ctx: OrgContext): Promise<[string, ExportTable][]> {
  const { rows } = await sql<StoredTable>`
    select c.relname as name,
      json_agg(json_build_object('name', a.attname, 'numeric', t.typcategory = 'N') order by a.attnum)
        as columns
    from pg_class c
    join pg_attribute a on a.attrelid = c.oid
    join pg_type t on t.oid = a.atttypid
    where c.relkind = 'r' and pg_table_is_visible(c.oid) and c.relname <> all(${PRIVATE_TABLES})
      and exists (select from pg_attribute where attrelid = c.oid and attname = 'org_id')
      and a.attnum > 0 and a.attgenerated = '' and a.attname not in ('org_id', 'search')
      and t.typname <> 'bytea'
    group by c.relname order by c.relname`.execute(ctx.db);
  return rows.map((table) => [
    table.name,
    {
      columns: table.columns.map(({ name, numeric }) => ({
        title: name,
        kind: numeric ? 'quantity' : 'text',
      })),
      batches: rowsOf(ctx, table),
    },
  ]);
}
