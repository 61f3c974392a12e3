import { translate } from '@stewardry/contract';
import {
  orderDocument,
  orderNeedsApproval,
  orderText,
  type ApprovalInput,
  type Order,
} from '@stewardry/contract/purchases';
import { logActivity, mayDecide } from '#modules/institution';
import { conflict, forbidden, nextVersion, queueMail, type OrgContext } from '#platform';
import {
  lockOrder,
  lockOrderFor,
  requireOrderAllows,
  saveOrder,
  type LockedOrder,
} from './documents';
import { aboutOrder, askApprovers, tellOfDecision, tellRequester } from './notices';
import { getOrder } from './read-orders';
import { requireReferences } from './references';
import { recordOrderEvent } from './timeline';

/** False where the supplier has no address. Its reply goes to the buyer, and not to an approver. */
async function mailToSupplier(ctx: OrgContext, id: string, buyerId: string): Promise<boolean> {
  const { db, org, language } = ctx;
  const order = await getOrder(ctx, id);
  if (!order.supplierEmail) return false;
  const buyer = await db
    .selectFrom('members')
    .select('email')
    .where('orgId', '=', org.id)
    .where('id', '=', buyerId)
    .executeTakeFirstOrThrow();
  const mailId = await queueMail(ctx, {
    to: order.supplierEmail,
    replyTo: buyer.email,
    subject: translate(language, 'purchases.document.subject', {
      number: order.number,
      institution: org.name,
    }),
    text: orderText(order, language, org),
    html: orderDocument(order, language, org).markup,
  });
  await saveOrder(ctx, id, { mailId, mailedTo: order.supplierEmail });
  return true;
}

async function dispatch(ctx: OrgContext, order: LockedOrder, buyerId: string): Promise<void> {
  await Promise.all([
    saveOrder(ctx, order.id, { status: 'sent', awaitingApproval: false, sentOn: ctx.today }),
    recordOrderEvent(ctx, order, 'sent'),
    logActivity(ctx, 'purchases.log.sent', {
      ...aboutOrder(order),
      before: { status: order.status },
      after: { status: 'sent' },
    }),
  ]);
  await tellRequester(ctx, order, 'purchases.notice.ordered');
  await mailToSupplier(ctx, order.id, buyerId);
}

export async function sendOrder(ctx: OrgContext, id: string): Promise<Order> {
  const { org, member, now } = ctx;
  const order = await lockOrderFor(ctx, id, 'send');
  const draft = await getOrder(ctx, id);
  await requireReferences(ctx, draft);
  if (orderNeedsApproval(draft, member.role, org.approvalThreshold)) {
    await saveOrder(ctx, id, { awaitingApproval: true, submittedBy: member.id, submittedAt: now });
    await recordOrderEvent(ctx, order, 'order_submitted');
    await askApprovers(ctx, order.departmentId, member.id, aboutOrder(order));
  } else {
    await dispatch(ctx, order, member.id);
  }
  return getOrder(ctx, id);
}

export async function decideOrder(
  ctx: OrgContext,
  id: string,
  decision: 'approved' | 'rejected',
  { note, version }: ApprovalInput,
): Promise<Order> {
  const order = await lockOrder(ctx, id);
  if (!(await mayDecide(ctx, order.departmentId, order.submittedBy))) {
    throw forbidden('purchases.notYoursToDecide');
  }
  requireOrderAllows(order, 'decide');
  nextVersion(order, version);
  const subject = aboutOrder(order);
  await Promise.all([
    recordOrderEvent(ctx, order, `order_${decision}`, note),
    logActivity(ctx, `purchases.log.${decision}`, subject),
    tellOfDecision(ctx, order.submittedBy, `purchases.notice.${decision}`, subject, note),
  ]);
  if (decision === 'approved') await dispatch(ctx, order, order.submittedBy ?? ctx.member.id);
  else await saveOrder(ctx, id, { awaitingApproval: false });
  return getOrder(ctx, id);
}

export async function mailOrderAgain(ctx: OrgContext, id: string): Promise<Order> {
  await lockOrderFor(ctx, id, 'mail');
  if (!(await mailToSupplier(ctx, id, ctx.member.id)))
    throw conflict('purchases.noSupplierAddress');
  return getOrder(ctx, id);
}
