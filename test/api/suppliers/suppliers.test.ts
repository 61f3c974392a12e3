import { expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { setUpBuyer } from '../purchases/buyer';

const server = testServer();

test('an edit changes what it names, a blank clears, and a stale copy is refused', async () => {
  const { admin } = await createInstitution(server);
  const { id, version } = await admin.post('/suppliers', {
    name: ' Harbour Stationers ',
    phone: '555 0100',
    email: 'Sales@Harbour.example',
    paymentTermsDays: 0,
  });
  expect(
    await admin.patch(`/suppliers/${id}`, { phone: '', taxNumber: 'T-1', version }),
  ).toMatchObject({
    name: 'Harbour Stationers',
    phone: null,
    taxNumber: 'T-1',
    email: 'sales@harbour.example',
    paymentTermsDays: 0,
  });
  expect((await admin.try.patch(`/suppliers/${id}`, { name: 'Late', version })).status).toBe(409);
  expect((await admin.try.patch(`/suppliers/${id}`, { email: 'sales' })).body.field).toBe('email');
});

test('the list pages through equal names, and searches contact details', async () => {
  const { admin } = await createInstitution(server);
  for (const [name, taxNumber] of [
    ['Zenith', 'T-1'],
    ['acme', 'T-2'],
    ['Acme', 'T-3'],
  ]) {
    await admin.post('/suppliers', { name, taxNumber });
  }
  const listed = async (query) =>
    (await admin.get(`/suppliers?${query}`)).items.map(({ taxNumber }) => taxNumber);
  const { nextCursor } = await admin.get('/suppliers?limit=1');
  expect(await listed(`cursor=${nextCursor}`)).toEqual(['T-3', 'T-1']);
  expect(await listed('q=ACME t-2')).toEqual(['T-2']);
});

test('purchasing keeps suppliers, finance reads them, and an employee does neither', async () => {
  const { addMember } = await createInstitution(server);
  const [purchasing, finance, employee] = await Promise.all(
    ['purchasing', 'finance', 'employee'].map((role) => addMember(role)),
  );
  const supplier = await purchasing.post('/suppliers', { name: 'Acme' });
  expect((await finance.get('/suppliers')).items).toEqual([supplier]);
  expect((await finance.try.patch(`/suppliers/${supplier.id}`, { name: 'Other' })).status).toBe(
    403,
  );
  expect((await employee.try.get('/suppliers')).status).toBe(403);
});

test('a supplier is archived only without open orders, takes no new one, and is still owed', async () => {
  const { admin, supplier, sentOrder, receive, orderBody } = await setUpBuyer(
    await createInstitution(server),
  );
  const archive = () => admin.try.patch(`/suppliers/${supplier.id}`, { archived: true });
  const order = await sentOrder();
  expect((await archive()).body.code).toBe('common.neededByOpenOrder');

  await receive(order, 10);
  await archive();
  expect((await admin.get('/suppliers')).items).toEqual([]);
  expect((await admin.get('/suppliers?archived=true')).items).toMatchObject([{ id: supplier.id }]);
  expect((await admin.try.post('/orders', orderBody())).body.field).toBe('supplierId');
  expect((await admin.get('/reports/payables')).rows).toMatchObject([{ balance: '100.00' }]);
});
