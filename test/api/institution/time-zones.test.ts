import { plusDays } from '@stewardry/contract';
import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpBuyer } from '../purchases/buyer';

const server = testServer();

test.each([
  ['Asia/Katmandu', '2027-07-01', '2027-06-30T18:15:00Z'],
  ['Pacific/Kiritimati', '2027-07-01', '2027-06-30T10:00:00Z'],
  // Clocks go forward at midnight, so the day begins at 01:00.
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00:00Z'],
  // PostgreSQL gives the first no summer time, and doesn't know the second.
  ['CET', '2027-07-01', '2027-06-30T22:00:00Z'],
  ['CTT', '2027-07-01', '2027-06-30T16:00:00Z'],
])('in %s, %s begins at %s', async (timeZone, day, midnight) => {
  const eve = plusDays(day, -1);
  server.setTime(Date.parse(midnight) - 1);
  const buyer = await setUpBuyer(await createInstitution(server, { timeZone }));
  const { admin, item } = buyer;
  const order = await buyer.sentOrder({ requestId: (await buyer.approvedRequest()).id });
  await buyer.receive(order, 1);
  server.setTime(midnight);
  const { trail } = await buyer.receive(order, 2);

  expect(trail.map(({ date }) => date)).toEqual([day, eve, eve]);
  expect((await admin.get(`/movements?to=${eve}`)).items).toMatchObject([{ qty: '1' }]);
  expect((await admin.get(`/movements?from=${day}`)).items).toMatchObject([{ qty: '2' }]);
  expect((await admin.get(`/activity?from=${day}`)).items).toHaveLength(1);
  server.setTime(Date.parse(midnight) - 1);
  const { points } = await admin.get(`/items/${item.id}/history`);
  expect(points.at(-1)).toEqual({ day: eve, onHand: '1' });
});
