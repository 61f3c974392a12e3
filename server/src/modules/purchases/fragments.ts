// SQL shared by this module's queries, in which `r` is a request, `o` an order and `i` an item.
import { can } from '@stewardry/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { decidableBy } from '#modules/institution';
import type { OrgContext } from '#platform';

// Written out, so that the planner can match it to its partial index.
export const IS_TO_RECEIVE = sql<SqlBool>`o.status in ('sent', 'partially_received')`;

/** The item's part of a line's `json_build_object`. */
export const LINE_ITEM = sql`
  'itemId', i.id, 'itemName', i.name, 'sku', i.sku, 'unit', i.unit, 'service', i.service`;

export function accountName<Name extends string | null>(column: string): RawBuilder<Name> {
  return sql`(
    select a.code || ' ' || a.name from accounts a
    where a.org_id = current_org() and a.id = ${sql.ref(column)})`;
}

/** What a document is found by, besides its number. */
export function itemNames(lines: readonly { itemId: string }[]): RawBuilder<string> {
  return sql`(
    select string_agg(sku || ' ' || name, ' ') from items
    where org_id = current_org() and id = any(${lines.map(({ itemId }) => itemId)}::uuid[]))`;
}

export function mayReadRequest(ctx: OrgContext): RawBuilder<boolean> {
  if (can(ctx.member.role, 'requests.readAll')) return sql.lit(true);
  const decides = decidableBy(ctx, 'r.departmentId', 'r.requesterId');
  return sql`(r.requester_id = ${ctx.member.id} or r.status <> 'draft' and ${decides}) is true`;
}

export function mayReadOrder(ctx: OrgContext): RawBuilder<boolean> {
  const { role } = ctx.member;
  if (can(role, 'orders.write') || can(role, 'payables.keep')) return sql.lit(true);
  const readsSent = sql.lit(can(role, 'orders.read') || can(role, 'budget.readAll'));
  const decides = decidableBy(ctx, 'o.departmentId', 'o.submittedBy');
  return sql`(${readsSent} and o.sent_on is not null
    or o.submitted_by is not null and ${decides}) is true`;
}
