import type { Page } from '@stewardry/contract';
import type { Movement, MovementQuery } from '@stewardry/contract/stock';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { departmentName, memberName } from '#modules/institution';
import { fetchPage, namesAMatch, notFound, type OrgContext, type Tables } from '#platform';
import { movedBetween } from './days';
import { warehouseName } from './warehouse-queries';

function ofItem(column: 'name' | 'sku' | 'unit' | 'search'): RawBuilder<string> {
  return sql`(select ${sql.ref(column)} from items where org_id = m.org_id and id = m.item_id)`;
}

const COLUMNS = [
  'm.id',
  'm.kind',
  'm.itemId',
  'm.warehouseId',
  'm.toWarehouseId',
  'm.departmentId',
  'm.qty',
  'm.balance',
  'm.warehouseBalance',
  'm.toWarehouseBalance',
  'm.reason',
  'm.refId',
  'm.refType',
  'm.refNumber',
  'm.at',
  'm.memberId as by',
  ofItem('name').as('itemName'),
  ofItem('sku').as('sku'),
  ofItem('unit').as('unit'),
  warehouseName('m.warehouseId').as('warehouseName'),
  warehouseName<string | null>('m.toWarehouseId').as('toWarehouseName'),
  departmentName('m.departmentId').as('departmentName'),
  memberName('m.memberId').as('byName'),
] as const;

/** Movements of the items that match, or if none does, of the document with that number. */
async function searchFor(ctx: OrgContext, q: string): Promise<RawBuilder<SqlBool>> {
  const item = { table: 'items', by: 'm.itemId', search: ofItem('search') } as const;
  return (await namesAMatch(ctx, item, q)) ?? sql`m.ref_number = ${q.toUpperCase()}`;
}

export async function listMovements(
  ctx: OrgContext,
  query: MovementQuery,
): Promise<Page<Movement>> {
  const { kind, itemId, warehouseId, refId, q } = query;
  const source = warehouseId
    ? sql<Tables.Movements>`(select * from movement_sides where side_id = ${warehouseId})`
    : sql<Tables.Movements>`movements`;
  let movements = ctx.db
    .selectFrom(source.as('m'))
    .select(COLUMNS)
    .where('m.orgId', '=', ctx.org.id)
    .where(movedBetween(ctx, query));
  if (kind) movements = movements.where('m.kind', '=', sql.lit(kind));
  if (itemId) movements = movements.where('m.itemId', '=', itemId);
  if (refId) movements = movements.where('m.refId', '=', refId);
  if (q) movements = movements.where(await searchFor(ctx, q));
  return fetchPage(movements, query, {
    direction: 'desc',
    keys: [
      ['m.at', 'timestamptz'],
      ['m.seq', 'bigint'],
    ],
  });
}

export function getMovement({ db, org }: OrgContext, id: string): Promise<Movement> {
  return db
    .selectFrom('movements as m')
    .select(COLUMNS)
    .where('m.orgId', '=', org.id)
    .where('m.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}
