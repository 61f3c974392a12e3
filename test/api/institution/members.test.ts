import { expect, test } from 'vitest';
import { createInstitution, newAddress } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();
const pathOf = ({ memberId }) => `/members/${memberId}`;

test('a new role holds from the next call, and its holder is told', async () => {
  const { admin, addMember } = await createInstitution(server);
  const hr = await addMember('hr');
  const { version } = await hr.get(pathOf(hr));
  expect((await hr.try.patch(pathOf(hr), { role: 'admin' })).status).toBe(403);
  await admin.patch(pathOf(hr), { role: 'employee', version });
  expect((await hr.try.get('/members')).status).toBe(403);
  expect((await hr.get('/notifications')).items).toMatchObject([
    { text: 'Your role is now Employee' },
  ]);
  expect((await admin.try.patch(pathOf(hr), { role: 'hr', version })).status).toBe(409);
});

test('a removed member loses access and their departments, and comes back as the same member', async () => {
  const { admin, addMember } = await createInstitution(server);
  const leaver = await addMember('finance');
  const department = await admin.post('/departments', {
    name: 'Bursary',
    managerMemberId: leaver.memberId,
  });
  await admin.delete(pathOf(leaver));
  expect((await leaver.try.get('/departments')).status).toBe(403);
  expect((await leaver.user.get('/orgs')).items).toEqual([]);
  expect((await admin.get('/members')).items).toHaveLength(1);
  expect((await admin.get('/members?status=removed')).items).toMatchObject([
    { name: 'Test finance' },
  ]);
  const reappointed = await admin.try.patch(`/departments/${department.id}`, {
    managerMemberId: leaver.memberId,
  });
  expect(reappointed).toMatchObject({ status: 422, body: { field: 'managerMemberId' } });

  await admin.post('/members', { email: leaver.email, role: 'employee' });
  expect((await leaver.try.get('/departments')).status).toBe(403);
  await leaver.user.post(`/invitations/${leaver.memberId}/accept`);
  expect(await leaver.get('')).toMatchObject({
    role: 'employee',
    me: { memberId: leaver.memberId, approvesFor: [] },
  });
});

test("the last active administrator can't be removed or demoted", async () => {
  const { admin } = await createInstitution(server);
  await admin.post('/members', { email: newAddress(), role: 'admin' });
  const refusal = { status: 409, body: { code: 'institution.lastAdministrator' } };
  expect(await admin.try.delete(pathOf(admin))).toMatchObject(refusal);
  expect(await admin.try.patch(pathOf(admin), { role: 'hr' })).toMatchObject(refusal);
});

test('of administrators who all leave at once, one stays', async () => {
  const { admin, addMember } = await createInstitution(server);
  const all = [admin, await addMember('admin'), await addMember('admin'), await addMember('admin')];
  const replies = await Promise.all(
    all.map((one, at) =>
      at % 2 ? one.try.delete(pathOf(one)) : one.try.patch(pathOf(one), { role: 'hr' }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409]);
});

test("an employee links to one member of its own institution, and a removed member's link can be taken over", async () => {
  const { admin, addMember } = await createInstitution(server);
  const [first, second] = [await addMember('employee'), await addMember('employee')];
  const { id: employeeId } = await admin.post('/employees', {
    number: 'E-1',
    fullName: 'Elias Berg',
    departmentId: (await admin.post('/departments', { name: 'Science' })).id,
    jobTitle: 'Technician',
    hireDate: '2024-01-08',
    monthlySalary: 3000,
  });
  const refusal = { status: 422, body: { field: 'employeeId' } };
  const { admin: outsider } = await createInstitution(server);
  expect(await outsider.try.patch(pathOf(outsider), { employeeId })).toMatchObject(refusal);

  await admin.patch(pathOf(first), { employeeId });
  expect(await admin.try.patch(pathOf(second), { employeeId })).toMatchObject(refusal);
  await admin.delete(pathOf(first));
  await admin.patch(pathOf(second), { employeeId });
  expect((await second.get('')).me.employeeId).toBe(employeeId);
  expect((await admin.get(pathOf(first))).employeeId).toBeNull();
});
