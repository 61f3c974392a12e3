import type { NoteInput, PurchaseRequest, RequestApproval } from '@stewardry/contract/purchases';
import { logActivity, mayDecide } from '#modules/institution';
import { notify } from '#modules/notifications';
import { forbidden, nextVersion, type OrgContext } from '#platform';
import { lockRequest, requireRequestAllows, saveRequest, type LockedRequest } from './documents';
import { aboutRequest, tellOfDecision } from './notices';
import { getRequest } from './read-requests';
import { requireReferences } from './references';
import { recordRequestEvent } from './timeline';

async function lockToDecide(
  ctx: OrgContext,
  id: string,
  action: 'approve' | 'reject',
): Promise<LockedRequest> {
  const request = await lockRequest(ctx, id);
  if (!(await mayDecide(ctx, request.departmentId, request.requesterId))) {
    throw forbidden('purchases.notYoursToDecide');
  }
  requireRequestAllows(request, action);
  return request;
}

export async function grantRequest(
  ctx: OrgContext,
  request: LockedRequest,
  how: 'approved' | 'auto_approved' | 'self_approved',
  { note, expenseAccountId }: RequestApproval = {},
): Promise<void> {
  const before = { status: request.status, expenseAccountId: request.expenseAccountId };
  const after = {
    status: 'approved',
    expenseAccountId: expenseAccountId ?? request.expenseAccountId,
  } as const;
  const subject = aboutRequest(request);
  await Promise.all([
    saveRequest(ctx, request.id, after),
    recordRequestEvent(ctx, request.id, how, note),
    logActivity(ctx, `purchases.log.${how}`, { ...subject, before, after }),
    tellOfDecision(ctx, request.requesterId, 'purchases.notice.approved', subject, note),
    notify(
      ctx,
      { roles: ['purchasing'], exceptCaller: true },
      { text: 'purchases.notice.toOrder', detail: 'purchases.detail.estimate', ...subject },
    ),
  ]);
}

export async function approveRequest(
  ctx: OrgContext,
  id: string,
  approval: RequestApproval,
): Promise<PurchaseRequest> {
  const request = await lockToDecide(ctx, id, 'approve');
  nextVersion(request, approval.version);
  await requireReferences(ctx, approval);
  const own = request.requesterId === ctx.member.id;
  await grantRequest(ctx, request, own ? 'self_approved' : 'approved', approval);
  return getRequest(ctx, id);
}

export async function rejectRequest(
  ctx: OrgContext,
  id: string,
  { note }: NoteInput,
): Promise<PurchaseRequest> {
  const request = await lockToDecide(ctx, id, 'reject');
  const after = { status: 'rejected' } as const;
  const subject = aboutRequest(request);
  await Promise.all([
    saveRequest(ctx, id, after),
    recordRequestEvent(ctx, id, 'rejected', note),
    logActivity(ctx, 'purchases.log.rejected', {
      ...subject,
      before: { status: request.status },
      after,
    }),
    tellOfDecision(ctx, request.requesterId, 'purchases.notice.rejected', subject, note),
  ]);
  return getRequest(ctx, id);
}
