import { sql, type RawBuilder } from 'kysely';
import type { OrgContext } from '#platform';

export interface StockCounts {
  items: number;
  lowStock: number;
  warehouses: number;
  openCounts: number;
}

/** The figures on Home's tiles. */
export function stockCounts({ db, org }: OrgContext): Promise<StockCounts> {
  const rowsOf = (table: string, condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*)::integer from ${sql.table(table)} where org_id = ${org.id} and ${condition})`;
  return db
    .selectNoFrom([
      rowsOf('items', sql`not (archived or proposed or service)`).as('items'),
      rowsOf('items', sql`low_stock`).as('lowStock'),
      rowsOf('warehouses', sql`not archived`).as('warehouses'),
      rowsOf('counts', sql`status = 'open'`).as('openCounts'),
    ])
    .executeTakeFirstOrThrow();
}
