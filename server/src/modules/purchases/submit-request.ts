import { decimal } from '@stewardry/contract';
import type { PurchaseRequest, RequestAction } from '@stewardry/contract/purchases';
import { forbidden, invalid, type OrgContext } from '#platform';
import { grantRequest } from './decide-request';
import { lockRequest, requireRequestAllows, saveRequest, type LockedRequest } from './documents';
import { readRequestLines } from './lines';
import { aboutRequest, askApprovers } from './notices';
import { getRequest } from './read-requests';
import { requireReferences } from './references';
import { recordRequestEvent } from './timeline';

export async function lockOwnRequest(
  ctx: OrgContext,
  id: string,
  action: RequestAction,
): Promise<LockedRequest> {
  const request = await lockRequest(ctx, id);
  if (request.requesterId !== ctx.member.id && ctx.member.role !== 'admin') {
    throw forbidden('purchases.notYourRequest');
  }
  requireRequestAllows(request, action);
  return request;
}

export async function submitRequest(ctx: OrgContext, id: string): Promise<PurchaseRequest> {
  const request = await lockOwnRequest(ctx, id, 'submit');
  const estimate = decimal(request.estTotal);
  if (estimate.eq(0)) throw invalid('lines', 'purchases.noEstimate');
  await requireReferences(ctx, { ...request, lines: await readRequestLines(ctx, id) });
  await saveRequest(ctx, id, { status: 'submitted', submittedAt: ctx.now });
  await recordRequestEvent(ctx, id, 'submitted');
  if (estimate.gt(ctx.org.approvalThreshold)) {
    await askApprovers(ctx, request.departmentId, request.requesterId, aboutRequest(request));
  } else {
    await grantRequest(ctx, request, 'auto_approved');
  }
  return getRequest(ctx, id);
}

export async function withdrawRequest(ctx: OrgContext, id: string): Promise<PurchaseRequest> {
  await lockOwnRequest(ctx, id, 'withdraw');
  await saveRequest(ctx, id, { status: 'draft', submittedAt: null });
  await recordRequestEvent(ctx, id, 'withdrawn');
  return getRequest(ctx, id);
}
