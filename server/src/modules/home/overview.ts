import { can, fiscalYearOf, fiscalYearRange, type Permission } from '@stewardry/contract';
import type { Overview } from '@stewardry/contract/home';
import { balanceSummary, booksCounts } from '#modules/books';
import { readBudgetYear } from '#modules/budget';
import { institutionCounts } from '#modules/institution';
import { payablesCounts } from '#modules/payables';
import { peopleCounts } from '#modules/people';
import { performanceCounts } from '#modules/performance';
import { awaitingOrders, awaitingRequests, purchasesCounts } from '#modules/purchases';
import { stockCounts } from '#modules/stock';
import { suppliersCounts } from '#modules/suppliers';
import { ticketsCounts } from '#modules/tickets';
import type { OrgContext } from '#platform';

/** These modules count only what the caller may see. */
async function ownWork(ctx: OrgContext): Promise<Overview> {
  const [purchases, people, { toScore }, tickets, requests, orders] = await Promise.all([
    purchasesCounts(ctx),
    peopleCounts(ctx),
    performanceCounts(ctx),
    ticketsCounts(ctx),
    awaitingRequests(ctx),
    awaitingOrders(ctx),
  ]);
  const { overdue: lateOrders, ...ofPurchases } = purchases;
  const { leaveToDecide, ...ofPeople } = people;
  const toDecide = requests.length + orders.length + leaveToDecide;
  return {
    counts: {
      ...ofPurchases,
      ...ofPeople,
      lateOrders,
      toScore,
      toDecide,
      openTickets: tickets.open,
    },
  };
}

async function finances(ctx: OrgContext): Promise<Overview> {
  const { fiscalStartMonth } = ctx.org;
  const year = fiscalYearRange(fiscalYearOf(ctx.today, fiscalStartMonth), fiscalStartMonth);
  const [counts, { surplus }, { owed, overdue }] = await Promise.all([
    booksCounts(ctx),
    balanceSummary(ctx, year),
    payablesCounts(ctx),
  ]);
  return { counts: { ...counts, overdueBills: overdue }, surplus, owed };
}

async function budget(ctx: OrgContext): Promise<Overview> {
  const { lines, spending } = await readBudgetYear(ctx);
  const overBudget = lines.filter(({ level }) => level === 'over').length;
  return {
    counts: { budgetLines: lines.length, overBudget },
    budgetLeft: spending.available,
    budgetUsedPercent: spending.usedPercent,
  };
}

const PARTS: [Permission, (ctx: OrgContext) => Promise<Overview>][] = [
  ['member', ownWork],
  ['books.keep', finances],
  ['budget.read', budget],
  ['suppliers.read', async (ctx) => ({ counts: await suppliersCounts(ctx) })],
  ['stock.read', async (ctx) => ({ counts: await stockCounts(ctx) })],
  ['administer', async (ctx) => ({ counts: await institutionCounts(ctx) })],
];

export async function getOverview(ctx: OrgContext): Promise<Overview> {
  const allowed = PARTS.filter(([permission]) => can(ctx.member.role, permission));
  const parts = await Promise.all(allowed.map(([, read]) => read(ctx)));
  return parts.reduce((all, part) => ({
    ...all,
    ...part,
    counts: { ...all.counts, ...part.counts },
  }));
}
