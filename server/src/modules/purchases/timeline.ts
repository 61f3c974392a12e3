import type { PurchaseEvent } from '@stewardry/contract/purchases';
import { memberName } from '#modules/institution';
import { newId, type OrgContext } from '#platform';

type Kind = PurchaseEvent['kind'];

async function recordEvent(
  { db, org, member, now }: OrgContext,
  event: { requestId: string | null; orderId: string | null; kind: Kind; note: string | null },
): Promise<void> {
  await db
    .insertInto('purchaseEvents')
    .values({ orgId: org.id, id: newId(), memberId: member.id, at: now, ...event })
    .execute();
}

export function recordRequestEvent(
  ctx: OrgContext,
  requestId: string,
  kind: Kind,
  note: string | null = null,
): Promise<void> {
  return recordEvent(ctx, { requestId, orderId: null, kind, note });
}

export function recordOrderEvent(
  ctx: OrgContext,
  { id, requestId }: { id: string; requestId: string | null },
  kind: Kind,
  note: string | null = null,
): Promise<void> {
  return recordEvent(ctx, { requestId, orderId: id, kind, note });
}

export function timelineOf(
  { db, org }: OrgContext,
  document: 'requestId' | 'orderId',
  id: string,
): Promise<PurchaseEvent[]> {
  return db
    .selectFrom('purchaseEvents as e')
    .select(['id', 'kind', 'note', 'at', memberName('e.memberId').as('byName')])
    .where('orgId', '=', org.id)
    .where(document, '=', id)
    .orderBy('id')
    .execute();
}
