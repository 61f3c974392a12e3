import type { MessageKey, MessageParams } from '@stewardry/contract';
import { approversFor } from '#modules/institution';
import { notify } from '#modules/notifications';
import type { OrgContext } from '#platform';

/** What a notification or a line of the activity log says about a document. */
interface Subject {
  params: MessageParams;
  link: string;
}

export function aboutRequest(
  { id, number, estTotal }: { id: string; number: string; estTotal: string },
  more?: MessageParams,
): Subject {
  return { params: { number, total: estTotal, ...more }, link: `/requests/${id}` };
}

export function aboutOrder(
  { id, number, total }: { id: string; number: string; total: string },
  more?: MessageParams,
): Subject {
  return { params: { number, total, ...more }, link: `/orders/${id}` };
}

export async function askApprovers(
  ctx: OrgContext,
  departmentId: string | null,
  authorId: string,
  { params, link }: Subject,
): Promise<void> {
  const approvers = await approversFor(ctx, departmentId, authorId);
  await notify(
    ctx,
    { memberIds: approvers.map(({ id }) => id), exceptCaller: true },
    {
      text: 'purchases.notice.needsYou',
      detail: 'purchases.detail.by',
      params: { ...params, name: ctx.user.name },
      link,
    },
  );
}

export function tellOfDecision(
  ctx: OrgContext,
  authorId: string | null,
  text: MessageKey,
  { params, link }: Subject,
  note: string | null = null,
): Promise<void> {
  return notify(
    ctx,
    { memberIds: authorId ? [authorId] : [], exceptCaller: true },
    {
      text,
      detail: note ? 'purchases.detail.note' : 'purchases.detail.by',
      params: { ...params, name: ctx.user.name, note },
      link,
    },
  );
}

/** Tells whoever asked for an order what has become of it. */
export async function tellRequester(
  ctx: OrgContext,
  { requestId }: { requestId: string | null },
  text: MessageKey,
): Promise<void> {
  if (!requestId) return;
  const { requesterId, purpose, ...request } = await ctx.db
    .selectFrom('purchaseRequests')
    .select(['id', 'number', 'estTotal', 'requesterId', 'purpose'])
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  await notify(
    ctx,
    { memberIds: [requesterId], exceptCaller: true },
    {
      text,
      detail: purpose ? 'purchases.detail.purpose' : undefined,
      ...aboutRequest(request, { purpose }),
    },
  );
}
