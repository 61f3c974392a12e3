import { beforeAll, describe, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { noticesAbout, refusal, staffedCollege } from './staff';

const server = testServer();
let admin, hr, manager, teacher, clerk, science, office, hire, addMember;
beforeAll(async () => {
  ({ admin, hr, manager, teacher, clerk, science, office, hire, addMember } =
    await staffedCollege(server));
});

const annual = (fromDate, toDate, more = {}) => ({ type: 'annual', fromDate, toDate, ...more });
const pendingFor = ({ id }, fromDate, toDate, more = {}) =>
  hr.post('/leave', annual(fromDate, toDate, { employeeId: id, ...more }));
const approvedFor = async (employee, fromDate, toDate, more = {}) =>
  hr.post(`/leave/${(await pendingFor(employee, fromDate, toDate, more)).id}/approve`);

describe('requesting', () => {
  test("it is the caller's own, counts calendar days, and names who it waits for", async () => {
    expect(await teacher.post('/leave', annual('2028-02-27', '2028-03-01'))).toMatchObject({
      employeeId: teacher.employeeId,
      days: 4,
      status: 'pending',
      waitingFor: ['Mei', 'Helen'],
      actions: ['cancel'],
      alsoAway: null,
    });
  });

  test.each([
    ['2027-03-05', '2027-03-04', 'people.endsBeforeStart'],
    ['2027-03-05', '2037-03-05', 'people.leaveTooLong'],
    ['2027-02-01', '2027-02-30', 'common.notADay'],
  ])('%s to %s is refused on its last day', async (from, to, code) => {
    const reply = await teacher.try.post('/leave', annual(from, to));
    expect(reply).toMatchObject(refusal(422, code, 'toDate'));
  });

  test('any overlap with approved leave is refused and not saved; the next day is free', async () => {
    const employee = await hire();
    await approvedFor(employee, '2027-03-03', '2027-03-05', { type: 'sick' });
    for (const [from, to] of ['57', '13', '44', '19']) {
      const request = annual(`2027-03-0${from}`, `2027-03-0${to}`, { employeeId: employee.id });
      expect(await hr.try.post('/leave', request)).toMatchObject(refusal(422, 'people.overlap'));
    }
    await pendingFor(employee, '2027-03-06', '2027-03-06');
    expect((await hr.get(`/leave?employeeId=${employee.id}`)).items).toHaveLength(2);
  });

  test('only HR asks for someone else, and a member without a record is sent to HR', async () => {
    const request = annual('2027-04-01', '2027-04-01');
    const forTeacher = { ...request, employeeId: teacher.employeeId };
    expect((await manager.try.post('/leave', forTeacher)).status).toBe(403);
    expect(await (await addMember('finance')).try.post('/leave', request)).toMatchObject(
      refusal(422, 'people.noRecordAskHr', 'employeeId'),
    );
  });
});

describe('deciding', () => {
  test("the HR officer can't approve their own leave, even after unlinking their record", async () => {
    const { id, waitingFor } = await hr.post('/leave', annual('2027-05-03', '2027-05-05'));
    expect(waitingFor).toEqual(['Test admin']);
    expect((await hr.try.post(`/leave/${id}/approve`)).status).toBe(403);
    expect((await hr.try.patch(`/employees/${hr.employeeId}`, { memberId: null })).status).toBe(
      403,
    );
    await admin.patch(`/employees/${hr.employeeId}`, { memberId: null });
    expect((await hr.try.post(`/leave/${id}/approve`)).status).toBe(403);
    await hr.patch(`/employees/${hr.employeeId}`, { memberId: hr.memberId });
    expect((await hr.get(`/leave/${id}`)).status).toBe('pending');
  });

  test("a manager decides neither their own leave nor another department's", async () => {
    for (const asker of [manager, clerk]) {
      const { id } = await asker.post('/leave', annual('2027-05-10', '2027-05-11'));
      expect((await manager.try.post(`/leave/${id}/approve`)).status).toBe(403);
      expect((await manager.try.post(`/leave/${id}/reject`)).status).toBe(403);
    }
  });

  test('an administrator may approve their own, and the record says so', async () => {
    await hire({ memberId: admin.memberId });
    const { id } = await admin.post('/leave', annual('2027-05-17', '2027-05-18'));
    expect(await admin.post(`/leave/${id}/approve`)).toMatchObject({
      status: 'approved',
      decidedBy: admin.memberId,
      selfApproved: true,
    });
  });

  test("a department's named manager decides whatever their role", async () => {
    const stores = { name: 'Stores', managerMemberId: clerk.memberId };
    const employee = await hire({ departmentId: (await admin.post('/departments', stores)).id });
    const { id } = await pendingFor(employee, '2027-05-24', '2027-05-25');
    expect((await clerk.post(`/leave/${id}/approve`)).status).toBe('approved');
  });

  test('both sides are told, and the note is kept', async () => {
    const { id } = await teacher.post('/leave', annual('2027-06-01', '2027-06-02'));
    const link = `/leave/${id}`;
    await manager.post(`${link}/reject`, { note: 'Exams' });
    expect(await noticesAbout(manager, link)).toEqual(['Elias asks for leave']);
    expect(await noticesAbout(teacher, link)).toEqual(['Mei rejected your leave']);
    expect(await noticesAbout(hr, link)).toContain("Elias's leave request was rejected");
    expect(await noticesAbout(admin, link)).toEqual([]);
    expect(await teacher.get(link)).toMatchObject({ status: 'rejected', note: 'Exams' });
  });

  test('only pending leave can be cancelled, and not by its manager', async () => {
    const first = await teacher.post('/leave', annual('2027-06-07', '2027-06-08'));
    const second = await teacher.post('/leave', annual('2027-06-08', '2027-06-09'));
    await manager.post(`/leave/${first.id}/approve`);
    expect((await teacher.try.post(`/leave/${first.id}/cancel`)).status).toBe(409);
    expect((await manager.try.post(`/leave/${second.id}/cancel`)).status).toBe(403);
    expect((await teacher.post(`/leave/${second.id}/cancel`)).status).toBe('cancelled');
  });

  test("a request that has come to overlap can't be approved, but can be rejected", async () => {
    const employee = await hire();
    const first = await pendingFor(employee, '2027-03-03', '2027-03-05');
    const second = await pendingFor(employee, '2027-03-04', '2027-03-06');
    await manager.post(`/leave/${first.id}/approve`);
    expect(await manager.try.post(`/leave/${second.id}/approve`)).toMatchObject(
      refusal(409, 'people.overlap'),
    );
    expect((await manager.post(`/leave/${second.id}/reject`)).status).toBe('rejected');
  });

  test('of two overlapping requests approved at once on two servers, one gets through', async () => {
    const other = await server.startAnother();
    for (let round = 0; round < 15; round += 1) {
      const employee = await hire();
      const first = await pendingFor(employee, '2027-03-03', '2027-03-05');
      const second = await pendingFor(employee, '2027-03-05', '2027-03-07');
      const replies = await Promise.all([
        hr.try.post(`/leave/${first.id}/approve`),
        manager.via(other).try.post(`/leave/${second.id}/approve`),
      ]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
      const { items } = await hr.get(`/leave?employeeId=${employee.id}&status=approved`);
      expect(items).toHaveLength(1);
    }
  });

  test('the approver sees who else in the department is away, and the month counts them', async () => {
    await approvedFor(await hire({ fullName: 'Away' }), '2029-01-30', '2029-02-02');
    await approvedFor(await hire({ departmentId: office }), '2029-02-02', '2029-02-03');
    await approvedFor(await hire(), '2029-02-05', '2029-02-05');
    const { id } = await teacher.post('/leave', annual('2029-02-02', '2029-02-04'));
    const { alsoAway } = await manager.get(`/leave/${id}`);
    expect(alsoAway.items.map(({ employeeName }) => employeeName)).toEqual(['Away']);

    const firstDays = async (member, filter = '') => {
      const { days } = await member.get(`/leave/calendar?month=2029-02-14${filter}`);
      expect(days).toHaveLength(28);
      return days.slice(0, 5).map(({ away }) => away);
    };
    expect(await firstDays(hr)).toEqual([1, 2, 1, 0, 1]);
    expect(await firstDays(hr, `&departmentId=${science}`)).toEqual([1, 1, 0, 0, 1]);
    expect(await firstDays(teacher)).toEqual([0, 0, 0, 0, 0]);
  });
});

test('the allowance counts each year apart, warns, and never refuses', async () => {
  const employee = await hire({ leaveAllowance: 5 });
  await approvedFor(employee, '2030-12-29', '2031-01-02');
  await approvedFor(employee, '2031-02-01', '2031-02-09', { type: 'sick' });
  expect((await pendingFor(employee, '2031-04-01', '2031-04-03')).overAllowance).toEqual([]);
  const over = await pendingFor(employee, '2031-03-01', '2031-03-04');
  expect(over.overAllowance).toEqual([{ year: 2031, allowance: 5, days: 1 }]);
  await hr.post(`/leave/${over.id}/approve`);
  expect(await hr.get(`/employees/${employee.id}/leave-balance?year=2031`)).toEqual({
    year: 2031,
    allowance: 5,
    taken: { annual: 6, sick: 9, unpaid: 0 },
    pendingAnnual: 3,
  });
});

test('HR corrects approved dates with a reason, and attendance follows', async () => {
  const employee = await hire();
  const { id } = await approvedFor(employee, '2027-08-02', '2027-08-04');
  await approvedFor(employee, '2027-09-01', '2027-09-01');
  const correct = (member, body) => member.try.post(`/leave/${id}/correct`, body);
  const moved = { fromDate: '2027-08-04', toDate: '2027-08-05', reason: 'Flight moved' };

  expect((await correct(manager, moved)).status).toBe(403);
  expect((await correct(hr, { ...moved, reason: ' ' })).body.field).toBe('reason');
  expect((await correct(hr, { ...moved, toDate: '2027-09-01' })).body.code).toBe('people.overlap');
  expect((await correct(hr, moved)).body).toMatchObject({
    days: 2,
    corrections: [{ earlierFromDate: '2027-08-02', reason: 'Flight moved' }],
  });
  const { days } = await hr.get(`/employees/${employee.id}/attendance?month=2027-08-01`);
  expect(days.map(({ date }) => date)).toEqual(['2027-08-05', '2027-08-04']);
  expect((await admin.get('/activity')).items[0].text).toContain('Flight moved');
});

test('leave after the last day of employment is neither requested nor approved', async () => {
  const employee = await hire();
  const { id } = await pendingFor(employee, '2027-10-01', '2027-10-05');
  await hr.patch(`/employees/${employee.id}`, { status: 'terminated', statusDate: '2027-10-04' });
  expect(await hr.try.post(`/leave/${id}/approve`)).toMatchObject(refusal(409, 'people.hasLeft'));
  await expect(pendingFor(employee, '2027-10-05', '2027-10-05')).rejects.toThrow('people.hasLeft');
  expect((await approvedFor(employee, '2027-10-01', '2027-10-04')).days).toBe(4);
});
