import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { entriesOf, firstLine, setUpBuyer } from './buyer';

const server = testServer();
const ROUNDS = 6;
let second, buyer;

beforeAll(async () => {
  second = await server.startAnother();
});
beforeEach(async () => {
  buyer = await setUpBuyer(await createInstitution(server));
});

/** Posts to both processes at once, and gives the two statuses. */
async function race(here, there) {
  const replies = await Promise.all([
    buyer.admin.try.post(...here),
    buyer.admin.via(second).try.post(...there),
  ]);
  return replies.map(({ status }) => status);
}

const inRounds = (round) => Promise.all(Array.from({ length: ROUNDS }, round));

test('of two approvals, one counts', () =>
  inRounds(async () => {
    const { id } = await buyer.admin.post('/requests', buyer.requestBody({ submit: true }));
    const approval = [`/requests/${id}/approve`];
    expect((await race(approval, approval)).sort()).toEqual([200, 409]);
    const { timeline } = await buyer.admin.get(`/requests/${id}`);
    expect(timeline.map(({ kind }) => kind)).toEqual(['drafted', 'submitted', 'self_approved']);
  }));

test('of two orders from one request, one is made', async () => {
  await inRounds(async () => {
    const order = ['/orders', buyer.orderBody({ requestId: (await buyer.approvedRequest()).id })];
    expect((await race(order, order)).sort()).toEqual([201, 409]);
  });
  expect((await buyer.admin.get('/orders')).items).toHaveLength(ROUNDS);
});

test('of two receipts that together pass the order, one is refused', async () => {
  await inRounds(async () => {
    const order = await buyer.sentOrder();
    const receipt = [`/orders/${order.id}/receive`, firstLine(order, 6)];
    expect((await race(receipt, receipt)).sort()).toEqual([200, 422]);
  });
  expect(await buyer.onHand()).toBe(String(6 * ROUNDS));
});

test('two receipts that together complete the order post it once', async () => {
  await inRounds(async () => {
    const order = await buyer.sentOrder();
    const receipt = [`/orders/${order.id}/receive`, firstLine(order, 5)];
    expect(await race(receipt, receipt)).toEqual([200, 200]);
    expect(entriesOf(await buyer.admin.get(`/orders/${order.id}`))).toHaveLength(1);
  });
  const total = `${100 * ROUNDS}.00`;
  expect(await buyer.balances()).toEqual({ expense: total, payables: total });
});

test('a receipt against a cancel is either refused or closed short', async () => {
  const received = await inRounds(async () => {
    const order = await buyer.sentOrder();
    const path = `/orders/${order.id}`;
    const [receipt, cancel] = await race(
      [`${path}/receive`, firstLine(order, 4)],
      [`${path}/cancel`],
    );
    expect([200, 409]).toContain(receipt);
    expect(cancel).toBe(200);
    const postedAmount = receipt === 200 ? '40.00' : '0.00';
    expect(await buyer.admin.get(path)).toMatchObject({ status: 'cancelled', postedAmount });
    return receipt === 200;
  });
  const deliveries = received.filter(Boolean).length;
  expect(await buyer.onHand()).toBe(String(4 * deliveries));
  expect((await buyer.balances()).expense).toBe(`${40 * deliveries}.00`);
});
