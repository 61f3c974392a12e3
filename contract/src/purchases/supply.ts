import * as z from 'zod';
import { endpoint, out } from '../core';

/** What is on its way of one item. */
export const itemSupply = z.object({
  /** In submitted or approved requests, or in orders not yet sent. */
  requested: out.quantity,
  /** Still to arrive on sent orders. */
  onOrder: out.quantity,
  /** Empty for a role that doesn't read orders. */
  orders: z.array(
    z.object({
      id: out.id,
      number: z.string(),
      supplierName: z.string(),
      dueDate: out.day.nullable(),
      outstanding: out.quantity,
    }),
  ),
});
export type ItemSupply = z.output<typeof itemSupply>;

export const itemSupplyApi = {
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/item-supply/:id',
    access: 'member',
    summary: 'Read how much of an item is requested and on order',
    reply: itemSupply,
  }),
};
