import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { queryOnce, throwawayDatabase } from '../../dev/postgres';
import { startServerProcess } from '../../dev/server-process';
import { createApp } from '../../server/src/app';
import { chores } from '../../server/src/chores';
import { openDatabase, runDueJobs } from '../../server/src/platform';

/** Runs the real app on a database of its own, for the tests of one file. */
export function testServer(options = {}) {
  let app, database, dependencies, fixedTime;
  const processes = [];
  const server = {
    url: '',
    databaseUrl: '',
    mail: [],
    sms: [],
    /** Stops the server's clock until the test ends. Tokens expire by it: set it before signing up. */
    setTime: (instant) => void (fixedTime = new Date(instant)),
    /** SQL as the database's owner. */
    sql: (text, values?) => queryOnce(server.databaseUrl, text, values),
    runJobs: () => runDueJobs(dependencies, chores, app.log),
    /** Sends what is queued, and gives all mail so far to an address. */
    async mailTo(address) {
      await server.runJobs();
      return server.mail.filter(({ to }) => to === address);
    },
    /** A second server on the same database, in a process of its own, on the real clock. */
    async startAnother(settings = {}) {
      const started = await startServerProcess(inject('serverProgram'), {
        DATABASE_URL: server.databaseUrl,
        ...settings,
      });
      processes.push(started);
      return started;
    },
  };

  beforeAll(async () => {
    database = await throwawayDatabase(inject('templateDatabase'));
    dependencies = {
      db: openDatabase(database.url),
      mail: { send: async (mail) => void server.mail.push(mail) },
      sms: { send: async (message) => void server.sms.push(message) },
      clock: { now: () => fixedTime ?? new Date() },
      publicUrl: 'http://stewardry.test',
      ...options,
    };
    app = await createApp({ logger: { level: 'error' }, ...dependencies });
    server.url = await app.listen({ host: '127.0.0.1', port: 0 });
    server.databaseUrl = database.url;
  });
  afterEach(() => {
    fixedTime = undefined;
  });
  afterAll(async () => {
    await Promise.all([app.close(), ...processes.map((started) => started.stop())]);
    await dependencies.db.close();
    await database.drop();
  });
  return server;
}
