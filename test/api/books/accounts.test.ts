import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { openBooks, refusal } from './books';

const server = testServer();

test('a parent and its child may share a name, and the parent shows the roll-up', async () => {
  const { admin, addAccount, bank, post, balanceOf } = await openBooks(server);
  const parent = await addAccount('4100', 'Fees', 'income');
  const child = await addAccount('4110', 'Fees', 'income', parent);
  await post(bank, child, '70', { date: '2024-12-31' });
  await post(bank, child, '30');
  expect(child).toMatchObject({ parentId: parent.id, parentCode: '4100' });
  expect([await balanceOf(parent), await balanceOf(bank)]).toEqual(['100.00', '100.00']);
  const { items } = await admin.get('/accounts?q=4100&fiscalYear=2025');
  expect(items).toMatchObject([{ balance: '30.00', hasChildren: true }]);
});

test('codes are trimmed, and unique whatever their case', async () => {
  const { admin, addAccount, rent } = await openBooks(server);
  expect((await addAccount(' ab-1 ', 'First', 'asset')).code).toBe('ab-1');
  const taken = refusal(422, 'books.codeTaken', 'code');
  expect(
    await admin.try.post('/accounts', { code: 'AB-1', name: 'Second', type: 'asset' }),
  ).toMatchObject(taken);
  expect(await admin.try.patch(`/accounts/${rent.id}`, { code: 'Ab-1' })).toMatchObject(taken);
});

test("a child has its parent's type, and no account goes under itself", async () => {
  const { admin, addAccount, rent, fees } = await openBooks(server);
  const child = await addAccount('5510', 'Hall', 'expense', rent);
  const move = (account, parent) =>
    admin.try.patch(`/accounts/${account.id}`, { parentId: parent.id });
  expect(await move(fees, rent)).toMatchObject(refusal(422, 'books.typeOfParent', 'type'));
  expect(await move(rent, child)).toMatchObject(refusal(422, 'books.underItself', 'parentId'));
  expect(await move(rent, rent)).toMatchObject(refusal(422, 'books.underItself', 'parentId'));
  await admin.patch(`/accounts/${rent.id}`, { type: 'asset' });
  expect((await admin.get(`/accounts/${child.id}`)).type).toBe('asset');
});

test('a used account keeps its type, takes no children and is never deleted', async () => {
  const { admin, addAccount, bank, rent, fees, post, entry } = await openBooks(server);
  const hall = await addAccount('5510', 'Hall', 'expense', rent);
  await post(hall, bank, 5);
  for (const { id } of [hall, rent]) {
    expect(await admin.try.patch(`/accounts/${id}`, { type: 'asset' })).toMatchObject(
      refusal(422, 'books.typeIsFixed'),
    );
    expect(await admin.try.delete(`/accounts/${id}`)).toMatchObject(
      refusal(409, 'books.notDeletable'),
    );
  }
  const child = { code: '5511', name: 'Stage', type: 'expense', parentId: hall.id };
  expect(await admin.try.post('/accounts', child)).toMatchObject(refusal(422, 'books.parentInUse'));
  expect(await admin.try.post('/journal', entry(rent, bank, 5))).toMatchObject(
    refusal(422, 'books.isParent', 'lines.0.accountId'),
  );

  const draft = await post(bank, fees, 5, { status: 'draft' });
  expect(await admin.try.delete(`/accounts/${fees.id}`)).toMatchObject(
    refusal(409, 'books.namedByDraft'),
  );
  await admin.delete(`/journal/${draft.id}`);
  await admin.delete(`/accounts/${fees.id}`);
  expect((await admin.try.get(`/accounts/${fees.id}`)).status).toBe(404);
});

test('an archived account takes no new entry, but its entries can be reversed', async () => {
  const { admin, bank, rent, post, entry, balanceOf } = await openBooks(server);
  const posted = await post(rent, bank, 5);
  await admin.patch(`/accounts/${rent.id}`, { archived: true, version: rent.version });
  expect((await admin.get('/accounts?type=expense')).items).toEqual([]);
  expect(await admin.try.post('/journal', entry(rent, bank, 5))).toMatchObject(
    refusal(422, 'common.archivedRecord'),
  );
  await admin.post(`/journal/${posted.id}/reverse`);
  expect(await balanceOf(rent)).toBe('0.00');
  const stale = await admin.try.patch(`/accounts/${rent.id}`, {
    archived: false,
    version: rent.version,
  });
  expect(stale).toMatchObject(refusal(409, 'common.staleVersion'));
});

test('the starter chart sets the payables account, which then stays in use', async () => {
  const { admin } = await createInstitution(server);
  await admin.post('/accounts/starter-chart');
  const { payablesAccountId, payablesAccountLabel } = await admin.get('/books');
  expect(payablesAccountLabel).toBe('2010 Accounts payable');
  expect(await admin.try.post('/accounts/starter-chart')).toMatchObject(
    refusal(409, 'books.chartNotEmpty'),
  );
  expect(await admin.try.patch(`/accounts/${payablesAccountId}`, { archived: true })).toMatchObject(
    refusal(409, 'books.isPayablesAccount'),
  );
  const [bank] = (await admin.get('/accounts?q=1010')).items;
  expect(await admin.try.patch('/books', { payablesAccountId: bank.id })).toMatchObject(
    refusal(422, 'books.wrongType', 'payablesAccountId'),
  );
});

test('an employee sees the names of expense accounts, and nothing else of the books', async () => {
  const { addMember, bank, rent, post } = await openBooks(server);
  await post(rent, bank, 5);
  const employee = await addMember('employee');
  const { items } = await employee.get('/accounts');
  expect(items.map(({ name, balance }) => [name, balance])).toEqual([['Rent', undefined]]);
  expect(await employee.get(`/accounts/${rent.id}`)).not.toHaveProperty('balance');
  for (const path of [
    `/accounts/${bank.id}`,
    '/accounts/chart',
    '/journal',
    '/ledger?type=expense',
    '/reports/summary',
  ]) {
    expect((await employee.try.get(path)).status, path).toBe(403);
  }
});
