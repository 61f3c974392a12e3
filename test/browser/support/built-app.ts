import { execSync } from 'node:child_process';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { DATABASE_URL, throwawayDatabase } from '../../../dev/postgres';
import { startServerProcess } from '../../../dev/server-process';
import { startSmtpInbox } from '../../../dev/smtp-inbox';
import { MAILBOX } from './mailbox';

/**
 * Builds the product and runs it on a throwaway database, with mail going to a real SMTP server.
 * TEST_AGAINST=build reuses dist/, and TEST_AGAINST=dev uses a running `npm run dev`.
 */
export default async function setUp() {
  const { TEST_AGAINST, PORT = 3000, APP_PORT = 8081 } = process.env;
  const announce = (server) => (process.env.TEST_SERVER = JSON.stringify(server));
  if (TEST_AGAINST === 'dev') {
    announce({
      url: `http://localhost:${PORT}`,
      appUrl: `http://localhost:${APP_PORT}`,
      databaseUrl: DATABASE_URL,
    });
    return undefined;
  }
  if (TEST_AGAINST !== 'build') execSync('npm run build', { stdio: 'inherit' });

  mkdirSync('.cache', { recursive: true });
  writeFileSync(MAILBOX, '');
  const inbox = await startSmtpInbox((to, { subject, text, html }) => {
    appendFileSync(MAILBOX, `${JSON.stringify({ to, subject, text, html })}\n`);
  });
  const database = await throwawayDatabase();
  const server = await startServerProcess('dist/server/main.js', {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
  });
  announce({ url: server.url, appUrl: server.url, databaseUrl: database.url });

  return async () => {
    await server.stop();
    await Promise.all([inbox.stop(), database.drop()]);
  };
}
