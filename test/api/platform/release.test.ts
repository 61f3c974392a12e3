import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, inject, onTestFinished, test } from 'vitest';
import { checkBooks } from '../../../dev/check-books';
import { freePort } from '../../../dev/ports';
import { queryOnce, throwawayDatabase } from '../../../dev/postgres';
import { startServerProcess } from '../../../dev/server-process';
import { httpClient } from '../../support/http-client';
import { createInstitution } from '../../support/institution';

async function database(template = 'template0') {
  const { url, drop } = await throwawayDatabase(template);
  onTestFinished(drop);
  return url;
}

async function serve(DATABASE_URL) {
  const server = await startServerProcess(inject('serverProgram'), { DATABASE_URL });
  onTestFinished(() => server.stop());
  return server;
}

async function refusalToStart(changes) {
  const settings = {
    DATABASE_URL: `postgres://postgres@127.0.0.1:${await freePort()}/none`,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'office@stewardry.test',
    PUBLIC_URL: 'https://stewardry.test',
    ...changes,
  };
  const { status, stderr } = spawnSync(process.execPath, [inject('serverProgram')], {
    env: settings,
    timeout: 60_000,
  });
  expect(status).toBe(1);
  return stderr.toString().trim();
}

test.each([
  [{ SMTP_URL: '' }, /^Set SMTP_URL to .*\.$/],
  [{ PUBLIC_URL: 'stewardry.test' }, /^Set PUBLIC_URL to .*\.$/],
  [{ PORT: 'eighty' }, /^Set PORT to .*\.$/],
  [{}, /^The database at DATABASE_URL .*\.$/],
])('the setting %j stops the start with one sentence', async (changes, sentence) => {
  expect(await refusalToStart(changes)).toMatch(sentence);
});

test('a database from a newer release is refused', async () => {
  const DATABASE_URL = await database(inject('templateDatabase'));
  await queryOnce(DATABASE_URL, "insert into kysely_migration values ('999-future', now())");
  expect(await refusalToStart({ DATABASE_URL })).toContain('newer Stewardry');
});

test('two servers migrate an empty database together, and stop cleanly', async () => {
  const url = await database();
  const servers = await Promise.all([serve(url), serve(url)]);
  const { admin } = await createInstitution(servers[0]);
  expect((await admin.via(servers[1]).get('')).role).toBe('admin');
  await Promise.all(servers.map((server) => server.stop()));
  expect(servers.map(({ child }) => child.exitCode)).toEqual([0, 0]);
});

test.each(['migration-014', 'release-1.0'])('a backup made at %s opens whole', async (made) => {
  const url = await database();
  await queryOnce(url, gunzipSync(readFileSync(`test/fixtures/${made}.sql.gz`)).toString());
  const { login, check, replies } = JSON.parse(
    readFileSync('test/fixtures/release-1.0.json', 'utf8'),
  );

  const server = await serve(url);
  const { token } = await httpClient(server.url).post('/auth/login', login);
  const { items } = await httpClient(server.url, token).get('/orgs');
  const admin = httpClient(`${server.url}/orgs/${items[0].id}`, token);
  expect(await checkBooks(admin)).toMatchObject(check);
  for (const [path, reply] of Object.entries(replies))
    expect(await admin.get(path), path).toMatchObject(reply);
});
