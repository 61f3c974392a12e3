import { beforeAll, describe, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { employeeIn, noticesAbout, refusal, staffedCollege } from './staff';

const server = testServer();
let admin, hr, manager, teacher, clerk, science, office, hire, addStaff;
beforeAll(async () => {
  ({ admin, hr, manager, teacher, clerk, science, office, hire, addStaff } =
    await staffedCollege(server));
});

const names = ({ items }) => items.map(({ fullName }) => fullName);

describe('who sees what', () => {
  let leave, score, kpi;
  beforeAll(async () => {
    const days = { fromDate: '2027-03-03', toDate: '2027-03-05' };
    leave = await teacher.post('/leave', { type: 'sick', reason: 'Private matter', ...days });
    kpi = await hr.post('/kpis', { name: 'Lessons', unit: 'each', target: 20, period: 'monthly' });
    const { employeeId } = teacher;
    const periodStart = '2027-03-01';
    score = await manager.post('/scores', { kpiId: kpi.id, employeeId, periodStart, value: 15 });
  });

  async function everythingSeenBy(member) {
    const perEmployee = [hr, manager, teacher, clerk].flatMap(({ employeeId: id }) => [
      `/employees/${id}`,
      `/employees/${id}/trends`,
      `/leave?employeeId=${id}`,
    ]);
    const lists = ['employees', 'leave', 'scores', 'notifications', 'activity', 'members'];
    const paths = [
      ...lists.map((name) => `/${name}?limit=200`),
      ...perEmployee,
      '/search?q=teacher',
      '/approvals',
      '/exports/employees/csv',
      '/exports/leave/csv',
      `/leave/${leave.id}`,
      `/kpis/${kpi.id}/team?periodStart=2027-03-01`,
    ];
    const replies = await Promise.all(paths.map((path) => member.try.get(path)));
    return JSON.stringify(replies.map(({ body }) => (Buffer.isBuffer(body) ? String(body) : body)));
  }
  const salariesSeenBy = async (member) =>
    [...new Set((await everythingSeenBy(member)).match(/\b7\d{3}\.\d\d/g))].sort();

  test('a salary reaches only HR, administrators and the person', async () => {
    const all = ['7111.11', '7222.22', '7333.33', '7444.44'];
    expect(await salariesSeenBy(admin)).toEqual(all);
    expect(await salariesSeenBy(hr)).toEqual(all);
    expect(await salariesSeenBy(manager)).toEqual(['7222.22']);
    expect(await salariesSeenBy(teacher)).toEqual(['7333.33']);
  });

  test('a leave reason reaches those and the approver', async () => {
    for (const member of [admin, hr, manager, teacher]) {
      expect(await everythingSeenBy(member)).toContain('Private matter');
    }
    expect(await everythingSeenBy(clerk)).not.toContain('Private matter');
  });

  test("a manager lists their own department, and can't change it", async () => {
    expect(names(await manager.get('/employees'))).toEqual(['Elias', 'Mei']);
    expect(names(await manager.get(`/employees?departmentId=${office}`))).toEqual([]);
    const edit = await manager.try.patch(`/employees/${teacher.employeeId}`, { jobTitle: 'Head' });
    expect(edit.status).toBe(403);
  });

  test.each(['employee', 'finance', 'budget', 'purchasing', 'storekeeper'])(
    'a colleague with the role %s sees nothing of anyone else',
    async (role) => {
      await admin.patch(`/members/${clerk.memberId}`, { role, departmentId: science });
      const own = `/employees/${teacher.employeeId}`;
      for (const path of [
        '/employees',
        '/attendance',
        own,
        `${own}/leave-balance`,
        `${own}/attendance?month=2027-03-01`,
        `${own}/trends`,
        `/leave/${leave.id}`,
        `/scores/${score.id}`,
      ]) {
        expect((await clerk.try.get(path)).status, path).toBe(403);
      }
      expect((await clerk.get('/leave')).items).toEqual([]);
      expect((await clerk.get('/scores')).items).toEqual([]);
    },
  );

  test("another institution's employee is unknown in a path and in a body", async () => {
    const { admin: outsider } = await createInstitution(server);
    const { employeeId } = teacher;
    expect((await outsider.try.get(`/employees/${employeeId}`)).status).toBe(404);
    expect((await outsider.try.patch(`/employees/${employeeId}`, {})).status).toBe(404);
    expect((await outsider.try.post(`/leave/${leave.id}/approve`)).status).toBe(404);
    expect(
      await outsider.try.post('/attendance', { employeeId, date: '2027-03-03' }),
    ).toMatchObject(refusal(422, 'common.unknownRecord', 'employeeId'));
  });
});

describe('the record', () => {
  test('a number is unique whatever its case and spaces', async () => {
    await hire({ number: 'ab-1' });
    expect(
      await hr.try.post('/employees', employeeIn(science, { number: ' AB-1 ' })),
    ).toMatchObject(refusal(422, 'people.numberTaken', 'number'));
  });

  test('the list searches, filters and pages by name', async () => {
    await hire({ fullName: 'Cy Quill', status: 'suspended' });
    await hire({ fullName: 'Al Quill' });
    await hire({ fullName: 'Bo Quill', departmentId: office });
    const first = await hr.get('/employees?q=QUILL&limit=2');
    expect(names(first)).toEqual(['Al Quill', 'Bo Quill']);
    const rest = await hr.get(`/employees?q=quill&cursor=${first.nextCursor}`);
    expect(names(rest)).toEqual(['Cy Quill']);
    const filtered = await hr.get(`/employees?q=quill&status=active&departmentId=${science}`);
    expect(names(filtered)).toEqual(['Al Quill']);
  });

  test('an edit keeps what it leaves out, and one on a stale copy is refused', async () => {
    const { id, version } = await hire({ monthlySalary: 2500.5, leaveAllowance: 25 });
    const edit = { jobTitle: 'Head', version };
    expect(await hr.patch(`/employees/${id}`, edit)).toMatchObject({
      jobTitle: 'Head',
      monthlySalary: '2500.50',
      leaveAllowance: 25,
    });
    expect((await hr.try.patch(`/employees/${id}`, edit)).status).toBe(409);
  });

  test('a change of salary is logged, outside the sentence', async () => {
    const { id, fullName } = await hire();
    await hr.patch(`/employees/${id}`, { monthlySalary: '3100' });
    const { items } = await admin.get('/activity');
    expect(items[0]).toMatchObject({
      text: `Changed the record of ${fullName}`,
      before: { monthlySalary: '3000.00' },
      after: { monthlySalary: '3100.00' },
    });
  });

  test('suspension takes a date from the hire date on, and reinstating clears it', async () => {
    const path = `/employees/${(await hire()).id}`;
    expect(
      await hr.try.patch(path, { status: 'suspended', statusDate: '2020-08-31' }),
    ).toMatchObject(refusal(422, 'people.statusBeforeHire', 'statusDate'));
    await hr.patch(path, { status: 'suspended', statusDate: '2026-02-01' });
    expect((await hr.patch(path, { jobTitle: 'Tutor' })).statusDate).toBe('2026-02-01');
    expect(await hr.try.patch(path, { hireDate: '2026-02-02' })).toMatchObject(
      refusal(422, 'people.hiredAfterStatus', 'hireDate'),
    );
    expect((await hr.patch(path, { status: 'active' })).statusDate).toBeNull();
  });

  test('administrators hear once of a leaver who can still sign in', async () => {
    const path = `/employees/${(await addStaff('employee', science, 'Leo')).employeeId}`;
    await hr.patch(path, { status: 'terminated' });
    await hr.patch(path, { jobTitle: 'Former teacher' });
    expect(await noticesAbout(admin, path)).toEqual(['Leo was terminated and can still sign in']);
  });

  test('a member links to one employee only', async () => {
    const second = employeeIn(science, { fullName: 'Double', memberId: teacher.memberId });
    expect((await hr.try.post('/employees', second)).body.field).toBe('memberId');
    expect(names(await hr.get('/employees?q=double'))).toEqual([]);
  });
});
