import { decimal, fixed, plusDays, type Day, type Role } from '@stewardry/contract';
import {
  consignableQty,
  ordersApi,
  requestsApi,
  type OrderLine,
} from '@stewardry/contract/purchases';
import type { Random } from '../random';
import type { College } from './college';

export interface Purchase {
  day: Day;
  requester: Role;
  approver: Role;
  purpose: string;
  departmentId: string;
  expenseAccountId: string;
  supplierId: string;
  warehouseId: string;
  lines: { itemId: string; qty: number; estUnitCost: string }[];
}

/** What can happen to a purchase, and how many days after the step before it. */
const WAITS = {
  draft: 0,
  submit: 0,
  reject: 1,
  approve: 1,
  order: 1,
  orderDearer: 1,
  send: 0,
  approveOrder: 1,
  receivePart: 4,
  receive: 6,
  sendBack: 0,
  cancel: 9,
};
export type Step = keyof typeof WAITS;

const DAYS_TO_DELIVER = 14;
const PRICE_RISE = '1.08';

export function planPurchase(
  { as, on }: College,
  random: Random,
  purchase: Purchase,
  story: readonly Step[],
): void {
  const { day, requester, approver, supplierId, warehouseId, ...wanted } = purchase;
  const request = { id: '' };
  const order = { id: '' };
  let lines: OrderLine[] = [];

  const raise = async (submit: boolean): Promise<void> => {
    const body = { ...wanted, neededBy: plusDays(day, DAYS_TO_DELIVER), submit };
    request.id = (await as[requester](requestsApi.create, { body })).id;
  };
  const place = async (priceFactor: string): Promise<void> => {
    const priced = wanted.lines.map(({ estUnitCost, ...line }) => ({
      ...line,
      unitPrice: fixed(decimal(estUnitCost).times(priceFactor), 2),
    }));
    const body = { requestId: request.id, supplierId, warehouseId, lines: priced };
    ({ id: order.id, lines } = await as.purchasing(ordersApi.create, { body }));
  };
  const deliver = async (shareOfLastLine: number): Promise<void> => {
    const arrived = lines
      .map((line) => {
        const share = line === lines.at(-1) ? shareOfLastLine : 1;
        return {
          lineId: line.id,
          qty: Math.floor(consignableQty('receipt', line).toNumber() * share),
        };
      })
      .filter(({ qty }) => qty > 0);
    const body = { deliveryNote: `DN-${random.between(10_000, 99_999)}`, lines: arrived };
    ({ lines } = await as.storekeeper(ordersApi.receive, { params: order, body }));
  };

  const steps: Record<Step, () => Promise<unknown>> = {
    draft: () => raise(false),
    submit: () => raise(true),
    reject: () =>
      as[approver](requestsApi.reject, {
        params: request,
        body: { note: 'There is enough in the store for this term.' },
      }),
    approve: () => as[approver](requestsApi.approve, { params: request }),
    order: () => place('1'),
    orderDearer: () => place(PRICE_RISE),
    send: () => as.purchasing(ordersApi.send, { params: order }),
    approveOrder: () =>
      as[approver](ordersApi.approve, {
        params: order,
        body: { note: 'The new price list applies.' },
      }),
    receivePart: () => deliver(0.4),
    receive: () => deliver(1),
    sendBack: () =>
      as.storekeeper(ordersApi.return, {
        params: order,
        body: {
          reason: 'Damaged in transit',
          lines: lines.slice(0, 1).map(({ id }) => ({ lineId: id, qty: 1 })),
        },
      }),
    cancel: () =>
      as.purchasing(ordersApi.cancel, {
        params: order,
        body: { note: 'The supplier has run out.' },
      }),
  };
  let when = day;
  for (const step of story) {
    when = plusDays(when, WAITS[step]);
    on(when, steps[step]);
  }
}
