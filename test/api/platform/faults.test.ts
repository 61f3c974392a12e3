import { expect, inject, test } from 'vitest';
import { runTrial } from '../../../bench/faults/trial';
import { databaseName, queryOnce, siblingDatabase } from '../../../dev/postgres';
import { httpClient } from '../../support/http-client';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();

test('nothing is lost or repeated while servers are killed and replies go missing', async () => {
  const trial = { program: inject('serverProgram'), databaseUrl: server.databaseUrl, seed: 'test' };
  const { done, faults } = await runTrial({ ...trial, writes: 400, kills: 2, hurryMail: true });
  expect(done.retries).toBeGreaterThan(0);
  expect(done.mails).toBeGreaterThan(0);
  expect(Object.entries(faults).filter(([, count]) => count > 0)).toEqual([]);
});

test('without its database the server answers 503, and it recovers by itself', async () => {
  const other = await server.startAnother({ LOG_LEVEL: 'fatal' });
  const { admin } = await createInstitution(other);
  const name = databaseName(server.databaseUrl);
  const fromOutside = (sql) => queryOnce(siblingDatabase('postgres'), sql);

  await fromOutside(`alter database ${name} allow_connections false`);
  await fromOutside(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  expect((await httpClient(other.url).try.get('/health')).status).toBe(503);
  expect((await admin.try.post('/departments', { name: 'Science' })).status).toBe(503);

  await fromOutside(`alter database ${name} allow_connections true`);
  expect((await admin.try.post('/departments', { name: 'Science' })).status).toBe(201);
});
