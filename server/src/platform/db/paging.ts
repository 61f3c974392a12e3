import { DEFAULT_PAGE_SIZE, field, type ListQuery, type Page } from '@stewardry/contract';
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';
import * as z from 'zod';
import { Refusal } from '../refusal';

const KEY_VALUES = {
  text: field.exactText(1000),
  uuid: field.id,
  date: field.day,
  timestamptz: z.iso.datetime({ offset: true }).regex(/^[12].{18,25}[+-](0\d|1[0-4]):\d\d$/),
  integer: z.int32(),
  bigint: z.int(),
};
export type KeyType = keyof typeof KEY_VALUES;

export interface PageOrder<Tables, Table extends keyof Tables> {
  direction: 'asc' | 'desc';
  /** Never null, and unique when taken together. */
  keys: readonly (readonly [StringReference<Tables, Table> | Expression<unknown>, KeyType])[];
}

export function writeCursor(values: unknown): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function readCursor(cursor: string, types: readonly KeyType[]): (string | number)[] {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    const values = z.array(z.unknown()).length(types.length).parse(JSON.parse(json));
    return types.map((type, index) => KEY_VALUES[type].parse(values[index]));
  } catch {
    throw new Refusal(400, 'common.badCursor', { field: 'cursor' });
  }
}

type PageQuery = Pick<ListQuery, 'limit' | 'cursor'>;

function columnsOf<Tables, Table extends keyof Tables>({
  keys,
}: PageOrder<Tables, Table>): Expression<unknown>[] {
  return keys.map(([key]) => (typeof key === 'string' ? sql.ref(key) : key));
}

/** Orders a query by its keys, and narrows it to the page after the cursor and one row more. */
export function onePage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageQuery,
  order: PageOrder<NoInfer<Tables>, NoInfer<Table>>,
): SelectQueryBuilder<Tables, Table, Row> {
  const columns = columnsOf(order);
  const page = columns
    .reduce<typeof query>((built, column) => built.orderBy(column, order.direction), query)
    // Written out, so that the statement's one stored plan knows how few rows are wanted.
    .limit(limit === DEFAULT_PAGE_SIZE ? sql.lit(limit + 1) : limit + 1);
  if (!cursor) return page;
  const types = order.keys.map(([, type]) => type);
  const values = readCursor(cursor, types);
  const last = sql.join(types.map((type, index) => sql`${values[index]}::${sql.raw(type)}`));
  const after = sql.raw(order.direction === 'asc' ? '>' : '<');
  return page.where(sql<SqlBool>`(${sql.join(columns)}) ${after} (${last})`);
}

export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: PageQuery,
  order: PageOrder<NoInfer<Tables>, NoInfer<Table>>,
): Promise<Page<Row>> {
  const rows = (await onePage(query, { limit, cursor }, order)
    .select(sql`json_build_array(${sql.join(columnsOf(order))})::text`.as('pageKey'))
    .execute()) as (Row & { pageKey: string })[];
  const lastOfPage = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastOfPage ? writeCursor(JSON.parse(lastOfPage.pageKey)) : null,
  };
}
