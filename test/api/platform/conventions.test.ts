import { allEndpoints } from '@stewardry/contract/api';
import { describe, expect, test } from 'vitest';
import { routes } from '../../../server/src/routes';
import { httpClient } from '../../support/http-client';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();

test('every endpoint of the contract is served and described', async () => {
  const name = ({ method, path }) => `${method} ${path}`;
  expect(routes.map(({ endpoint }) => name(endpoint)).sort()).toEqual(
    allEndpoints.map(name).sort(),
  );
  const { paths } = await httpClient(server.url).get('/openapi.json');
  for (const { method, path } of allEndpoints) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')]).toHaveProperty(method.toLowerCase());
  }
});

describe('an Idempotency-Key', () => {
  test('saves once, also when the tries race on two processes', async () => {
    const { admin } = await createInstitution(server);
    const clients = [admin, admin.via(await server.startAnother())];
    const tries = Array.from({ length: 8 }, (_, index) =>
      clients[index % 2].post('/departments', { name: 'Science' }, { 'idempotency-key': 'one' }),
    );
    expect(new Set((await Promise.all(tries)).map(({ id }) => id)).size).toBe(1);
    expect((await admin.get('/departments')).items).toHaveLength(1);
  });

  test('is refused for another request, and is not used up by a refusal', async () => {
    const { admin } = await createInstitution(server);
    const post = (name) => admin.try.post('/departments', { name }, { 'idempotency-key': 'two' });
    expect((await post('')).status).toBe(422);
    expect((await post('Science')).status).toBe(201);
    expect((await post('Library')).status).toBe(409);
  });
});

test('an edit of a stale copy is refused and changes nothing', async () => {
  const { admin } = await createInstitution(server);
  const { id, version } = await admin.post('/departments', { name: 'Science' });
  await admin.patch(`/departments/${id}`, { name: 'Physics', version });
  expect((await admin.try.patch(`/departments/${id}`, { name: 'Biology', version })).status).toBe(
    409,
  );
  expect((await admin.get(`/departments/${id}`)).name).toBe('Physics');
});

describe('a list', () => {
  test('pages by cursor without gaps or repeats', async () => {
    const { admin } = await createInstitution(server);
    for (const name of ['e', 'B', 'd', 'A', 'c']) await admin.post('/departments', { name });
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.get(`/departments?limit=2&cursor=${cursor}`);
      seen.push(page.items.map(({ name }) => name));
      cursor = page.nextCursor;
    }
    expect(seen).toEqual([['A', 'B'], ['c', 'd'], ['e']]);
  });

  test('searches for the words as typed, wildcards included', async () => {
    const { admin } = await createInstitution(server);
    for (const name of ['100% Science', '100 Sciences']) await admin.post('/departments', { name });
    const { items } = await admin.get(`/departments?q=${encodeURIComponent('SCIENCE 100%')}`);
    expect(items.map(({ name }) => name)).toEqual(['100% Science']);
  });

  test.each(['limit=201', 'limit=0', 'cursor=broken'])('refuses %s by name', async (query) => {
    const { admin } = await createInstitution(server);
    expect(await admin.try.get(`/departments?${query}`)).toMatchObject({
      status: 400,
      body: { field: query.split('=')[0] },
    });
  });
});

test('in a long list, two letters find the start of a word, and three any part', async () => {
  const { admin } = await createInstitution(server);
  await admin.post('/accounts', { code: '7100', name: 'Zebra feed علف', type: 'expense' });
  const found = async (q) => (await admin.get(`/activity?q=${encodeURIComponent(q)}`)).items.length;
  expect(await Promise.all(['ZE', 'fe', 'عل', 'ebr', '10', 'eb', 'name'].map(found))).toEqual([
    1, 1, 1, 1, 1, 0, 0,
  ]);
  await admin.post('/accounts', { code: '7200', name: 'Smart-TV (HR/QA)', type: 'expense' });
  expect(await Promise.all(['smart tv', 'hr', 'qa'].map(found))).toEqual([1, 1, 1]);
});

test('a write that starts on what its caller last was is undone if that has changed', async () => {
  const { admin, addMember } = await createInstitution(server);
  const changes = [
    [403, ({ memberId }) => admin.patch(`/members/${memberId}`, { role: 'employee' })],
    [403, ({ memberId }) => admin.delete(`/members/${memberId}`)],
    [
      401,
      ({ email }) =>
        server.sql('delete from access_tokens using users u where u.id = user_id and email = $1', [
          email,
        ]),
    ],
  ];
  for (const [status, change] of changes) {
    const keeper = await addMember('storekeeper');
    await keeper.get('/warehouses');
    await change(keeper);
    expect((await keeper.try.post('/warehouses', { name: 'Annex' })).status).toBe(status);
  }
  expect((await admin.get('/warehouses')).items).toEqual([]);

  const promoted = await addMember('employee');
  await promoted.get('/items');
  await admin.patch(`/members/${promoted.memberId}`, { role: 'storekeeper' });
  expect((await promoted.try.post('/warehouses', { name: 'Annex' })).status).toBe(201);
});

test('a blank query parameter is an absent one', async () => {
  const { admin } = await createInstitution(server);
  expect(await admin.get('/members?limit=&status=&q=')).toEqual(await admin.get('/members'));
});

test('a refusal is in the language asked for', async () => {
  const { admin } = await createInstitution(server);
  const { body } = await admin.try.post(
    '/departments',
    {},
    { 'accept-language': 'ar-EG,en;q=0.5' },
  );
  expect(body).toEqual({ code: 'common.required', field: 'name', message: 'هذا الحقل مطلوب.' });
});
