import { can, decimal, sum } from '@stewardry/contract';
import {
  lineThatTakes,
  type Affordability,
  type PurchaseSubject,
} from '@stewardry/contract/budget';
import { mayDecide } from '#modules/institution';
import { getOrder, getRequest } from '#modules/purchases';
import { forbidden, isOneOf, Refusal, type OrgContext } from '#platform';
import { computeYear, currentYear } from './figures';

interface Purchase {
  cost: string;
  accountId: string | null;
  departmentId: string | null;
  /** Who asked for it, and so doesn't decide it. */
  authorId: string | null;
  /** The documents under which it may be committed already. */
  documentIds: string[];
  /** It has been posted, and so stands in what is used. */
  spent: boolean;
}

/** Otherwise an approver could read the line of any account, income included. */
async function requireExpenseAccount({ db, org }: OrgContext, id: string): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where((eb) => eb.and({ orgId: org.id, id, type: 'expense' }))
    .executeTakeFirstOrThrow(
      () => new Refusal(400, 'common.unknownRecord', { field: 'expenseAccountId' }),
    );
}

async function findPurchase(
  ctx: OrgContext,
  { requestId, orderId, expenseAccountId }: PurchaseSubject,
): Promise<Purchase> {
  if (orderId) {
    const order = await getOrder(ctx, orderId);
    const documentIds = [orderId, order.requestId ?? orderId];
    return {
      cost: order.total,
      accountId: order.expenseAccountId,
      departmentId: order.departmentId,
      authorId: null,
      documentIds,
      spent: order.postedOn !== null,
    };
  }
  if (!requestId) throw new Refusal(400, 'common.required', { field: 'requestId' });
  const request = await getRequest(ctx, requestId);
  if (expenseAccountId) await requireExpenseAccount(ctx, expenseAccountId);
  const accountId = expenseAccountId ?? request.expenseAccountId;
  return {
    cost: request.estTotal,
    accountId,
    departmentId: request.departmentId,
    authorId: request.requesterId,
    documentIds: [requestId, request.orderId ?? requestId],
    spent: request.orderStatus === 'received' || request.orderStatus === 'cancelled',
  };
}

export async function checkAffordability(
  ctx: OrgContext,
  subject: PurchaseSubject,
): Promise<Affordability> {
  const { cost, accountId, departmentId, authorId, documentIds, spent } = await findPurchase(
    ctx,
    subject,
  );
  const readsAny = can(ctx.member.role, 'budget.readAll') || can(ctx.member.role, 'orders.write');
  if (!readsAny && !(await mayDecide(ctx, departmentId, authorId))) throw forbidden();
  if (accountId === null) return { verdict: 'noAccount', cost, line: null };

  const { lines } = await computeYear(ctx, currentYear(ctx), { accountIds: [accountId] });
  const line = lineThatTakes(lines, departmentId);
  if (!line) return { verdict: 'noLine', cost, line: null };

  const own = await ctx.db
    .selectFrom('commitments')
    .select(['departmentId', 'amount'])
    .where('orgId', '=', ctx.org.id)
    .where('accountId', '=', accountId)
    .where(isOneOf('documentId', documentIds))
    .execute();
  const counted = sum(
    own.map((part) => (lineThatTakes(lines, part.departmentId) === line && part.amount) || 0),
  );
  const left = decimal(line.available)
    .plus(counted)
    .minus(spent ? 0 : cost);
  const committed = decimal(line.committed).minus(counted).toFixed();
  return {
    verdict: left.lt(0) ? 'over' : 'fits',
    cost,
    line: { ...line, committed, available: left.toFixed() },
  };
}
