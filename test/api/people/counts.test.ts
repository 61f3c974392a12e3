import { expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { staffedCollege } from './staff';

const server = testServer();

test("Home counts each member's own people, on the institution's day", async () => {
  // Already 1 April in Auckland.
  server.setTime('2027-03-31T20:00:00Z');
  const { hr, manager, teacher, clerk, hire } = await staffedCollege(server, {
    timeZone: 'Pacific/Auckland',
  });
  const today = { type: 'sick', fromDate: '2027-04-01', toDate: '2027-04-01' };
  await manager.post(`/leave/${(await teacher.post('/leave', today)).id}/approve`);
  const pending = await clerk.post('/leave', today);
  const kpi = await hr.post('/kpis', { name: 'Marks', unit: 'each', target: 9, period: 'monthly' });
  const employeeId = (await hire()).id;
  await manager.post('/scores', { kpiId: kpi.id, employeeId, periodStart: '2027-03-01', value: 9 });

  const countsOf = async (member) => (await member.get('/home')).counts;
  expect(await countsOf(hr)).toMatchObject({
    activeEmployees: 5,
    onLeaveToday: 1,
    unrecordedToday: 4,
    toScore: 0,
  });
  expect(await countsOf(manager)).toMatchObject({ activeEmployees: 3, toScore: 1 });
  expect(await countsOf(clerk)).toMatchObject({ onLeaveToday: 0, myPendingLeave: 1 });
  expect((await hr.get('/approvals')).leave).toMatchObject([{ id: pending.id }]);
  expect((await manager.get('/approvals')).leave).toEqual([]);
});
