import type { Approvals } from '@stewardry/contract/home';
import { awaitingLeave } from '#modules/people';
import { awaitingOrders, awaitingRequests } from '#modules/purchases';
import type { OrgContext } from '#platform';

export async function getApprovals(ctx: OrgContext): Promise<Approvals> {
  const [requests, orders, leave] = await Promise.all([
    awaitingRequests(ctx),
    awaitingOrders(ctx),
    awaitingLeave(ctx),
  ]);
  return { requests, orders, leave };
}
