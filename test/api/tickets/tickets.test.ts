import { beforeAll, describe, expect, test } from 'vitest';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();
const LEAK = {
  kind: 'maintenance',
  subject: 'Leaking tap',
  description: 'It drips.',
  priority: 'high',
};
const PATH = ['in_progress', 'resolved', 'closed'];
let admin, author, colleague;

beforeAll(async () => {
  const institution = await createInstitution(server);
  admin = institution.admin;
  author = await institution.addMember('employee');
  colleague = await institution.addMember('manager');
});

const move = (member, { id }, status, note?) =>
  member.try.post(`/tickets/${id}/status`, { status, note });
const noticesAbout = async (member, { id }) =>
  (await member.get('/notifications?limit=200')).items
    .filter(({ link }) => link === `/tickets/${id}`)
    .reverse();

async function ticketIn(status) {
  const ticket = await author.post('/tickets', LEAK);
  for (const step of PATH.slice(0, PATH.indexOf(status) + 1)) await move(admin, ticket, step);
  return ticket;
}

test('a new ticket is open and numbered, with no history, whatever status is sent', async () => {
  const ticket = await author.post('/tickets', { ...LEAK, status: 'closed' });
  expect(ticket).toMatchObject({
    ...LEAK,
    status: 'open',
    history: [],
    createdBy: author.memberId,
  });
  expect(ticket.number).toMatch(/^TK-\d{4}-\d{4}$/);
});

test('starting, resolving and reopening leaves three history entries and an open ticket', async () => {
  const ticket = await ticketIn('in_progress');
  expect((await move(admin, ticket, 'resolved', 'New washer')).body.resolvedAt).not.toBeNull();
  expect((await move(author, ticket, 'open', 'Still drips')).body).toMatchObject({
    status: 'open',
    resolvedAt: null,
    history: [
      { status: 'in_progress', by: admin.memberId, note: null },
      { status: 'resolved', byName: 'Test admin', note: 'New washer' },
      { status: 'open', by: author.memberId, note: 'Still drips' },
    ],
  });
});

test.each([
  ['open', ['open', 'resolved', 'closed']],
  ['in_progress', ['open', 'in_progress', 'closed']],
  ['resolved', ['in_progress', 'resolved']],
  ['closed', ['open', 'in_progress', 'resolved', 'closed']],
])('from %s, a move to any of %j is refused and leaves no trace', async (from, targets) => {
  const ticket = await ticketIn(from);
  const before = await admin.get(`/tickets/${ticket.id}`);
  for (const to of targets) expect((await move(admin, ticket, to)).status).toBe(409);
  expect(await admin.get(`/tickets/${ticket.id}`)).toEqual(before);
});

test('of a close and a reopening at once, one holds', async () => {
  const ticket = await ticketIn('resolved');
  const replies = await Promise.all([move(admin, ticket, 'closed'), move(author, ticket, 'open')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await admin.get(`/tickets/${ticket.id}`)).history).toHaveLength(3);
});

describe('who may do what', () => {
  test('the author closes a resolved ticket, and neither starts nor resolves one', async () => {
    expect((await move(author, await ticketIn('open'), 'in_progress')).status).toBe(403);
    expect((await move(author, await ticketIn('in_progress'), 'resolved')).status).toBe(403);
    expect((await move(author, await ticketIn('resolved'), 'closed')).body.status).toBe('closed');
  });

  test("other members can't list, read, edit or move it", async () => {
    const ticket = await ticketIn('resolved');
    const path = `/tickets/${ticket.id}`;
    expect((await colleague.get('/tickets')).items).toEqual([]);
    expect((await colleague.try.get(path)).status).toBe(403);
    expect((await colleague.try.patch(path, { priority: 'low' })).status).toBe(403);
    expect((await move(colleague, ticket, 'closed')).status).toBe(403);
  });
});

test('a ticket is edited until it is resolved, and never from a stale copy', async () => {
  const { id, version } = await ticketIn('open');
  const edited = await admin.patch(`/tickets/${id}`, {
    priority: 'low',
    status: 'closed',
    version,
  });
  expect(edited).toMatchObject({ ...LEAK, priority: 'low', status: 'open', history: [] });
  expect((await author.try.patch(`/tickets/${id}`, { subject: 'Flood', version })).status).toBe(
    409,
  );
  const resolved = await ticketIn('resolved');
  expect((await author.try.patch(`/tickets/${resolved.id}`, { subject: 'Flood' })).status).toBe(
    409,
  );
});

test('administrators hear of new and reopened tickets, and authors of changes by others', async () => {
  const ticket = await ticketIn('resolved');
  await move(author, ticket, 'open', 'Still drips');
  expect(await noticesAbout(admin, ticket)).toMatchObject([
    { text: 'New ticket: Leaking tap', detail: `${ticket.number} · Test employee · High priority` },
    { text: 'Reopened: Leaking tap', detail: 'Test employee: Still drips' },
  ]);
  expect(await noticesAbout(author, ticket)).toMatchObject([
    { text: 'Work has started: Leaking tap' },
    { text: 'Resolved: Leaking tap' },
  ]);
  expect(await noticesAbout(colleague, ticket)).toEqual([]);
});

test('the list filters, searches and pages, newest first', async () => {
  const { admin } = await createInstitution(server);
  const tap = await admin.post('/tickets', LEAK);
  await admin.post('/tickets', { ...LEAK, subject: 'Wi-Fi', kind: 'upgrade', asset: 'Staff room' });
  await admin.post('/tickets', { ...LEAK, subject: 'Door', priority: 'low' });
  await move(admin, tap, 'in_progress');
  const subjects = async (query) =>
    (await admin.get(`/tickets?${query}`)).items.map(({ subject }) => subject);

  expect(await subjects('kind=upgrade')).toEqual(['Wi-Fi']);
  expect(await subjects('status=open')).toEqual(['Door', 'Wi-Fi']);
  expect(await subjects('priority=high&kind=maintenance')).toEqual(['Leaking tap']);
  expect(await subjects('q=STAFF')).toEqual(['Wi-Fi']);
  const { nextCursor } = await admin.get('/tickets?limit=2');
  expect(await subjects(`limit=2&cursor=${nextCursor}`)).toEqual(['Leaking tap']);
});
