import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { refusal, staffedCollege } from '../people/staff';

const server = testServer();
const periodStart = '2027-03-01';
let admin, hr, manager, teacher, clerk, office, hire;
beforeAll(async () => {
  ({ admin, hr, manager, teacher, clerk, office, hire } = await staffedCollege(server, {
    fiscalStartMonth: 9,
  }));
});

const LESSONS = { name: 'Lessons', unit: 'lessons', target: 20, period: 'monthly' };
const define = async (details = {}) => (await hr.post('/kpis', { ...LESSONS, ...details })).id;
const scoreOf = (kpiId, value, more = {}) => {
  return { kpiId, employeeId: teacher.employeeId, periodStart, value, ...more };
};

test('a score is a percentage of the target, and a second one edits the first', async () => {
  const kpi = await define();
  const first = await manager.post('/scores', scoreOf(kpi, 15, { periodStart: '2027-03-31' }));
  expect(first).toMatchObject({ periodStart, percent: '75', scoredBy: manager.memberId });
  await manager.post('/scores', scoreOf(kpi, '24.5'));
  expect((await teacher.get(`/scores?kpiId=${kpi}`)).items).toMatchObject([
    { id: first.id, value: '24.5', percent: '122.5', selfScored: false },
  ]);
});

test('a quarter follows the fiscal year', async () => {
  const score = scoreOf(await define({ period: 'quarterly' }), 0, { periodStart: '2027-02-28' });
  expect(await manager.post('/scores', score)).toMatchObject({
    periodStart: '2026-12-01',
    percent: '0',
  });
});

test('a score keeps its target, and a scored KPI its period', async () => {
  const kpi = await define();
  await manager.post('/scores', scoreOf(kpi, 15));
  await manager.patch(`/kpis/${kpi}`, { target: 30 });
  await manager.post('/scores', scoreOf(kpi, 10));
  await manager.post('/scores', scoreOf(kpi, 10, { periodStart: '2027-05-01' }));
  const { trends } = await teacher.get(`/employees/${teacher.employeeId}/trends`);
  expect(trends.find(({ kpiId }) => kpiId === kpi).scores).toMatchObject([
    { periodStart, target: '20', percent: '50' },
    { periodStart: '2027-05-01', target: '30', percent: '33.33' },
  ]);
  expect(await hr.try.patch(`/kpis/${kpi}`, { period: 'quarterly' })).toMatchObject(
    refusal(422, 'performance.periodFrozen', 'period'),
  );
});

test('a target of 0, a negative result and an archived KPI are refused', async () => {
  expect((await hr.try.post('/kpis', { ...LESSONS, target: 0 })).body.field).toBe('target');
  const kpi = await define();
  expect((await manager.try.post('/scores', scoreOf(kpi, -1))).body.field).toBe('value');
  await hr.patch(`/kpis/${kpi}`, { archived: true });
  expect((await manager.try.post('/scores', scoreOf(kpi, 1))).status).toBe(409);
});

test("only a department's approvers score it, and only administrators themselves", async () => {
  const kpi = await define();
  for (const [scorer, { employeeId }] of [
    [manager, manager],
    [manager, clerk],
    [hr, teacher],
    [teacher, teacher],
  ]) {
    expect((await scorer.try.post('/scores', scoreOf(kpi, 9, { employeeId }))).status).toBe(403);
  }
  expect((await teacher.try.post('/kpis', LESSONS)).status).toBe(403);
  const own = await hire({ fullName: 'Amira', departmentId: office, memberId: admin.memberId });
  const score = await admin.post('/scores', scoreOf(kpi, 9, { employeeId: own.id }));
  expect(score.selfScored).toBe(true);
});

test('a team is scored all or none, and shows who is still missing', async () => {
  const path = `/kpis/${await define()}/team`;
  const save = (...scores) => manager.try.post(path, { periodStart, scores });
  const team = (filter = '') => manager.get(`${path}?periodStart=${periodStart}${filter}`);
  await hire({ fullName: 'Daniel' });
  await hire({ fullName: 'Joiner', hireDate: '2027-04-01' });
  await hire({ fullName: 'Leaver', status: 'terminated', statusDate: '2027-02-28' });
  const elias = { employeeId: teacher.employeeId, value: 15 };

  expect((await save(elias, { employeeId: clerk.employeeId, value: 1 })).status).toBe(403);
  expect((await save(elias, elias)).status).toBe(422);
  expect((await team()).totals).toEqual({ scored: 0, missing: 2, averagePercent: null });

  await save(elias);
  expect(await team()).toMatchObject({
    items: [
      { employeeName: 'Daniel', missing: true, percent: null },
      { employeeName: 'Elias', missing: false, percent: '75' },
      { employeeName: 'Joiner', missing: false, percent: null },
    ],
    totals: { scored: 1, missing: 1, averagePercent: '75' },
  });
  expect((await team('&missing=true')).items).toMatchObject([{ employeeName: 'Daniel' }]);

  await save({ ...elias, value: null });
  expect((await team()).totals.scored).toBe(0);
});

test("a department's KPI is expected of that department alone", async () => {
  const path = `/kpis/${await define({ departmentId: office })}/team?periodStart=${periodStart}`;
  expect((await manager.get(path)).items).toEqual([]);
  expect((await hr.get(`${path}&q=nora`)).items).toMatchObject([
    { missing: true, mayScore: false },
  ]);
});

test('scores are searched by words of the employee and of the KPI together', async () => {
  const score = await manager.post('/scores', scoreOf(await define({ name: 'Field trips' }), 3));
  const found = async (q) => (await hr.get(`/scores?q=${q}`)).items.map(({ id }) => id);
  expect(await found('TRIPS')).toEqual([score.id]);
  expect(await found(`trips ${score.employeeName}`)).toEqual([score.id]);
  expect(await found('trips nora')).toEqual([]);
});
