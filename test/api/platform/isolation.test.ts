import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../../server/src/platform';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { openBooks } from '../books/books';

const server = testServer();

test("another institution's id is 404 in a path and 422 in a body", async () => {
  const [ours, theirs] = [await createInstitution(server), await createInstitution(server)];
  const department = await theirs.admin.post('/departments', { name: 'Science' });
  expect((await ours.admin.try.get(`/departments/${department.id}`)).status).toBe(404);
  expect((await ours.admin.user.try.get(`/orgs/${theirs.id}/departments`)).status).toBe(403);
  expect(
    await ours.admin.try.post('/departments', {
      name: 'Art',
      managerMemberId: theirs.admin.memberId,
    }),
  ).toMatchObject({ status: 422, body: { field: 'managerMemberId' } });
});

test("a query that forgets its filter still sees one institution's rows", async () => {
  const [ours] = [await createInstitution(server), await createInstitution(server)];
  const database = openDatabase(server.databaseUrl);
  onTestFinished(() => database.close());
  const everyMember = async (db) => (await sql`select org_id from members`.execute(db)).rows;
  expect(await database.transact('read', ours.id, everyMember)).toEqual([{ orgId: ours.id }]);
  expect(await database.transact('read', null, everyMember)).toEqual([]);
});

test("a search's view shows one institution's rows, and can't be written", async () => {
  const [ours, theirs] = [await openBooks(server), await openBooks(server)];
  for (const { post, rent, bank } of [ours, theirs]) await post(rent, bank, 5);
  const database = openDatabase(server.databaseUrl);
  onTestFinished(() => database.close());
  const run = (orgId, text) =>
    database.transact('write', orgId, async (db) => (await sql.raw(text).execute(db)).rows);
  const everyEntry = 'select org_id from journal_entries_searched';
  expect(await run(ours.id, everyEntry)).toEqual([{ orgId: ours.id }]);
  expect(await run(null, everyEntry)).toEqual([]);
  await expect(run(ours.id, 'delete from journal_entries_searched')).rejects.toThrow('permission');
});

test('every table with an org_id has row-level security, and keys that include it', async () => {
  const tenantTables = `select attrelid from pg_attribute where attname = 'org_id'`;
  const unguarded = await server.sql(`
    select relname from pg_class
    where relkind = 'r' and not relrowsecurity and oid in (${tenantTables})`);
  const plainKeys = await server.sql(`
    select conname from pg_constraint
    where contype = 'f' and cardinality(conkey) = 1 and confrelid in (${tenantTables})`);
  const openViews = await server.sql(`
    select relname from pg_class
    where relkind = 'v' and relnamespace = 'public'::regnamespace
      and not coalesce(reloptions::text ~ 'security_invoker=(true|on)', false)
      and pg_get_viewdef(oid, true) !~ 'WHERE \\S*org_id = current_org\\(\\);$'`);
  expect({ unguarded, plainKeys, openViews }).toEqual({
    unguarded: [],
    plainKeys: [],
    openViews: [{ relname: 'memberships' }],
  });
});

test('the activity log cannot be changed, even by the owner of the database', async () => {
  await createInstitution(server);
  for (const change of [
    "update activity set module = ''",
    'delete from activity',
    'truncate activity',
  ]) {
    await expect(server.sql(change)).rejects.toThrow('never changed');
  }
});
