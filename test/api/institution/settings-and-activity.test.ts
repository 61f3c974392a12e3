import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();

test('changed settings are logged with what they were', async () => {
  const { admin } = await createInstitution(server);
  const saved = await admin.patch('', {
    name: 'Hill Clinic',
    approvalThreshold: 250.5,
    version: 1,
  });
  expect(saved).toMatchObject({
    name: 'Hill Clinic',
    approvalThreshold: '250.50',
    timeZone: 'UTC',
  });
  expect((await admin.try.patch('', { name: 'Stale', version: 1 })).status).toBe(409);
  expect((await admin.get('/activity')).items[0]).toMatchObject({
    text: "Changed the institution's settings",
    memberName: 'Test admin',
    before: { name: 'Test College' },
    after: { name: 'Hill Clinic' },
  });
});

test('the approval threshold must fit a new currency', async () => {
  const { admin } = await createInstitution(server);
  await admin.patch('', { approvalThreshold: '99.50' });
  expect(await admin.try.patch('', { currency: 'JPY' })).toMatchObject({
    status: 422,
    body: { field: 'approvalThreshold' },
  });
  expect((await admin.patch('', { currency: 'KWD' })).approvalThreshold).toBe('99.500');
});

test('currency and start month freeze at the first posting, and the rest can still be saved', async () => {
  const { admin } = await createInstitution(server);
  const bank = await admin.post('/accounts', { code: '1010', name: 'Bank', type: 'asset' });
  const fees = await admin.post('/accounts', { code: '4010', name: 'Fees', type: 'income' });
  const lines = [
    { accountId: bank.id, debit: 5 },
    { accountId: fees.id, credit: 5 },
  ];
  await admin.post('/journal', { date: '2026-03-02', reference: 'Fees', status: 'posted', lines });
  for (const [field, value] of Object.entries({ currency: 'EUR', fiscalStartMonth: 9 })) {
    expect(await admin.try.patch('', { [field]: value })).toMatchObject({
      status: 409,
      body: { field },
    });
  }
  const saved = await admin.patch('', {
    currency: 'USD',
    fiscalStartMonth: 1,
    address: '1 Hill Road',
  });
  expect(saved.address).toBe('1 Hill Road');
});

test("the log is filtered by person, module and the institution's own days, in the reader's language", async () => {
  const { admin, addMember } = await createInstitution(server, { timeZone: 'Pacific/Auckland' });
  const hr = await addMember('hr');
  for (const [name, at] of Object.entries({
    Monday: '2026-03-02T10:59:59Z',
    Tuesday: '2026-03-02T11:00:00Z',
  })) {
    server.setTime(at);
    await admin.post('/departments', { name });
  }
  const sentences = async (query, headers?) =>
    (await admin.get(`/activity?${query}`, headers)).items.map(({ text }) => text);

  expect(await sentences('to=2026-03-02')).toEqual(['Added the department Monday']);
  expect(await sentences('from=2026-03-03&to=2026-03-03')).toEqual([
    'Added the department Tuesday',
  ]);
  expect(await sentences(`memberId=${hr.memberId}`)).toEqual(['Joined as HR officer']);
  expect(await sentences('module=books')).toEqual([]);
  expect(await sentences('q=monday', { 'accept-language': 'ar' })).toEqual(['أضاف قسم Monday']);
  const { nextCursor } = await admin.get('/activity?module=institution&limit=4');
  expect(await sentences(`cursor=${nextCursor}`)).toEqual(['Added the department Monday']);
  expect((await hr.try.get('/activity')).status).toBe(403);
});

test('an archived department keeps its members and takes no new ones', async () => {
  const { admin, addMember } = await createInstitution(server);
  const { id: departmentId } = await admin.post('/departments', { name: 'Latin' });
  const member = await addMember('employee', { departmentId });
  await admin.patch(`/departments/${departmentId}`, { archived: true });
  expect(
    (await admin.try.patch(`/members/${member.memberId}`, { role: 'hr', departmentId })).status,
  ).toBe(200);
  expect((await admin.try.patch(`/members/${admin.memberId}`, { departmentId })).body.field).toBe(
    'departmentId',
  );
  expect((await admin.try.post('/departments', { name: 'LATIN' })).body.field).toBe('name');
});
