import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../support/server';
import { openBooks } from './books';

const server = testServer();
let other;
beforeAll(async () => {
  other = await server.startAnother({ TZ: 'Pacific/Auckland' });
});

const atOnce = (member, count, send) =>
  Promise.all(
    Array.from({ length: count }, (_unused, turn) =>
      send(member.via(turn % 2 ? other : server).try, turn),
    ),
  );
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('a day stays the same day between Los Angeles and Auckland', async () => {
  const settings = { fiscalStartMonth: 9, timeZone: 'America/Los_Angeles' };
  const { admin, bank, rent, post } = await openBooks(server, settings);
  const { id } = await post(rent, bank, 5, { date: '2027-09-01', status: 'draft' });
  expect((await admin.via(other).get(`/journal/${id}`)).date).toBe('2027-09-01');
  expect(await admin.via(other).post(`/journal/${id}/post`)).toMatchObject({
    date: '2027-09-01',
    number: 'JE-2027-0001',
  });
  expect((await post(rent, bank, 5, { date: '2027-08-31' })).number).toBe('JE-2026-0001');
});

test('entries posted at once lose no cent and leave no gap in the numbers', async () => {
  const { admin, bank, rent, entry, balanceOf } = await openBooks(server);
  const replies = await atOnce(admin, 30, (client, turn) =>
    client.post('/journal', turn % 3 ? entry(rent, bank, '1.01') : entry(bank, rent, '0.01')),
  );
  const numbers = replies.map(({ body }) => body.number).sort();
  expect(numbers).toEqual(
    replies.map((_reply, turn) => `JE-2025-${String(turn + 1).padStart(4, '0')}`),
  );
  expect(await balanceOf(rent)).toBe('20.10');
});

test('a draft is posted once and reversed once, however many try', async () => {
  const { admin, bank, rent, post, balanceOf } = await openBooks(server);
  const { id } = await post(rent, bank, 5, { status: 'draft' });
  for (const [action, balance] of [
    ['post', '5.00'],
    ['reverse', '0.00'],
  ]) {
    const replies = await atOnce(admin, 4, (client) => client.post(`/journal/${id}/${action}`));
    expect([statuses(replies), await balanceOf(rent)]).toEqual([[200, 409, 409, 409], balance]);
  }
});

test('an account gets a posting or a child, never both', async () => {
  const { admin, addAccount, bank, entry } = await openBooks(server);
  for (let round = 0; round < 10; round += 1) {
    const account = await addAccount(`6${round}`, 'Contested', 'expense');
    const child = { code: `6${round}-1`, name: 'Child', type: 'expense', parentId: account.id };
    const replies = await atOnce(admin, 2, (client, turn) =>
      turn === round % 2
        ? client.post('/journal', entry(account, bank, 5))
        : client.post('/accounts', child),
    );
    expect(statuses(replies)).toEqual([201, 422]);
  }
});

test('nothing enters a period once its lock has been answered', async () => {
  const { admin, bank, rent, entry, balanceOf } = await openBooks(server);
  const postings = atOnce(admin, 20, (client) => client.post('/journal', entry(rent, bank, 1)));
  await admin.via(other).post('/books/lock', { through: '2025-03-31' });
  const whenLocked = await balanceOf(rent);
  const accepted = (await postings).filter(({ status }) => status === 201);
  expect([whenLocked, await balanceOf(rent)]).toEqual([
    `${accepted.length}.00`,
    `${accepted.length}.00`,
  ]);
});
