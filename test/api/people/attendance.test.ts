import { beforeEach, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { employeeIn, refusal } from './staff';

const server = testServer();
const date = '2027-03-03';
let admin, ward, kitchen;
beforeEach(async () => {
  ({ admin } = await createInstitution(server));
  ward = (await admin.post('/departments', { name: 'Ward' })).id;
  kitchen = (await admin.post('/departments', { name: 'Kitchen' })).id;
});

const hire = async (fullName, details = {}) =>
  (await admin.post('/employees', employeeIn(ward, { fullName, ...details }))).id;
const record = (employeeId, day) => admin.post('/attendance', { employeeId, date, ...day });

async function grantLeave(employeeId, fromDate, toDate) {
  const { id } = await admin.post('/leave', { employeeId, type: 'sick', fromDate, toDate });
  await admin.post(`/leave/${id}/approve`);
}

async function roster() {
  const { items } = await admin.get(`/attendance/roster?date=${date}`);
  return Object.fromEntries(items.map(({ employeeName, status }) => [employeeName, status]));
}

test('a night shift is one row, on the day it starts', async () => {
  await record(await hire('Nurse'), { checkIn: '22:00', checkOut: '06:00' });
  expect((await admin.get('/attendance')).items).toMatchObject([
    { date, status: 'present', checkIn: '22:00', checkOut: '06:00', hours: '8' },
  ]);
});

test('a second save edits the row, keeps what it leaves out, and clears the times of an absence', async () => {
  const nurse = await hire('Nurse');
  const { id, hours } = await record(nurse, { checkIn: '08:00' });
  expect(hours).toBeNull();
  expect(await record(nurse, { checkOut: '15:30' })).toMatchObject({ id, hours: '7.5' });
  const absent = await record(nurse, { status: 'absent' });
  expect(absent).toMatchObject({ id, checkIn: null, checkOut: null, hours: null });
  expect(await admin.get(`/attendance/${id}`)).toEqual(absent);
});

test('impossible times, times of an absence and days after leaving are refused', async () => {
  const employeeId = await hire('Leaver', { status: 'terminated', statusDate: date });
  for (const [day, code, field] of [
    [{ checkIn: '24:00' }, 'common.notATime', 'checkIn'],
    [{ status: 'absent', checkIn: '08:00' }, 'people.timesNeedPresence', 'status'],
    [{ date: '2027-03-04' }, 'people.hasLeft', 'date'],
  ] as const) {
    const reply = await admin.try.post('/attendance', { employeeId, date, ...day });
    expect(reply).toMatchObject(refusal(422, code, field));
  }
});

test('marking the rest present touches only those who are due and unrecorded', async () => {
  await record(await hire('Absent'), { status: 'absent' });
  await grantLeave(await hire('Ill'), '2027-03-01', date);
  await hire('New', { hireDate: date });
  await hire('Cook', { departmentId: kitchen });
  await hire('Leaving', { status: 'terminated', statusDate: date });
  await hire('Left', { status: 'terminated', statusDate: '2027-03-02' });
  await hire('Suspended', { status: 'suspended', statusDate: date });
  await hire('Not yet here', { hireDate: '2027-03-04' });

  const marking = { date, departmentId: ward };
  expect(await admin.post('/attendance/mark-rest', marking)).toEqual({ marked: 2 });
  expect(await admin.post('/attendance/mark-rest', marking)).toEqual({ marked: 0 });
  expect(await roster()).toEqual({
    Absent: 'absent',
    Ill: 'leave',
    New: 'present',
    Leaving: 'present',
    Cook: 'unrecorded',
  });
  expect(await admin.get(`/attendance/roster?date=${date}&status=unrecorded`)).toMatchObject({
    items: [{ employeeName: 'Cook' }],
    totals: { present: 2, absent: 1, leave: 1, unrecorded: 1 },
  });
});

test('approving leave leaves a recorded day as it was', async () => {
  const nurse = await hire('Nurse');
  await record(nurse, { checkIn: '08:00', checkOut: '10:00' });
  await grantLeave(nurse, date, '2027-03-04');
  expect(await roster()).toEqual({ Nurse: 'present' });
});

test('a month adds up per employee and department, from minutes and within its days', async () => {
  const nurse = await hire('Nurse');
  for (const day of ['02-28', '03-01', '03-02', '03-31', '04-01']) {
    await record(nurse, { date: `2027-${day}`, checkIn: '08:00', checkOut: '08:20' });
  }
  const cook = await hire('Cook', { departmentId: kitchen });
  await record(cook, { status: 'absent' });
  await grantLeave(cook, '2027-03-30', '2027-04-02');
  await hire('Porter');

  expect((await admin.get('/attendance/summary?month=2027-03-15')).items).toMatchObject([
    { employeeName: 'Cook', present: 0, absent: 1, leave: 2, hours: '0' },
    { employeeName: 'Nurse', present: 3, absent: 0, leave: 0, hours: '1' },
    { employeeName: 'Porter', present: 0, absent: 0, leave: 0, hours: '0' },
  ]);
  expect(await admin.get('/reports/attendance?month=2027-03-15')).toMatchObject({
    rows: [
      { departmentName: 'Kitchen', employees: 1, absent: 1, leave: 2 },
      { departmentName: 'Ward', employees: 2, present: 3, hours: '1' },
    ],
    total: { employees: 3, present: 3, absent: 1, leave: 2, hours: '1' },
  });
});

test('attendance and leave are searched by their employee', async () => {
  for (const name of ['Nadia Quill', 'Omar Reed']) {
    await grantLeave(await hire(name), '2027-04-01', '2027-04-01');
  }
  for (const list of ['attendance', 'leave']) {
    const { items } = await admin.get(`/${list}?q=QUILL`);
    expect(items).toMatchObject([{ employeeName: 'Nadia Quill' }]);
    expect((await admin.get(`/${list}?q=nobody`)).items).toEqual([]);
  }
});
