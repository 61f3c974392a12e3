import { expect, inject, onTestFinished, test } from 'vitest';
import { runTrial } from '../../../bench/faults/trial';
import { databaseName, queryOnce, siblingDatabase, throwawayDatabase } from '../../../dev/postgres';
import { startSmtpInbox } from '../../../dev/smtp-inbox';
import { httpClient } from '../../support/http-client';
import { createInstitution, signUp } from '../../support/institution';
import { testServer } from '../../support/server';

const server = testServer();
const PATIENTLY = { timeout: 60_000 };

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

test('mail goes on after the connection is lost just as a job is being finished', async () => {
  const delivered = [];
  const inbox = await startSmtpInbox((to) => delivered.push(to));
  const database = await throwawayDatabase(inject('templateDatabase'));
  await queryOnce(
    database.url,
    `
    create sequence finished;
    create function cut_once() returns trigger language plpgsql as $$ begin
      if nextval('finished') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger cut_once before delete on graphile_worker._private_jobs
    for each row execute function cut_once()`,
  );
  const other = await server.startAnother({ DATABASE_URL: database.url, SMTP_URL: inbox.url });
  onTestFinished(() => other.stop().then(inbox.stop).then(database.drop));

  await signUp(other);
  await expect
    .poll(() => queryOnce(database.url, 'select is_called from finished'), PATIENTLY)
    .toEqual([{ is_called: true }]);
  const { email } = await signUp(other);
  await expect.poll(() => delivered, PATIENTLY).toContain(email);
  expect(other.child.exitCode).toBeNull();
});
