import { randomUUID } from 'node:crypto';
import { prepareDatabase } from '../../../dev/database';
import { queryOnce, throwawayDatabase } from '../../../dev/postgres';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../../dev/sample/logins';
import { startServerProcess } from '../../../dev/server-process';
import { httpClient } from '../../support/http-client';
import { testedServer } from './app';

/** A server of its own, since filling the sample would take the mail of the tests beside it. */
export async function startSampleServer() {
  if (process.env.TEST_AGAINST === 'dev') return { ...testedServer(), stop: async () => {} };
  const database = await throwawayDatabase();
  await (await prepareDatabase(database.url)).close();
  const { url, stop } = await startServerProcess('dist/server/main.js', {
    DATABASE_URL: database.url,
  });
  return { url, appUrl: url, databaseUrl: database.url, stop: () => stop().then(database.drop) };
}

/** The sample's administrator, as a client whose paths start at `/orgs/<id>`. */
export async function sampleAdmin({ url }) {
  const login = { email: SAMPLE_LOGINS.admin.email, password: SAMPLE_PASSWORD };
  const { token } = await httpClient(url).post('/auth/login', login);
  const [{ id }] = (await httpClient(url, token).get('/orgs')).items;
  return { ...httpClient(`${url}/orgs/${id}`, token), ...login, orgId: id };
}

const first =
  (list, idOf = ({ id }) => id) =>
  async (admin) =>
    idOf((await admin.get(list)).items[0], admin);

// Any other `/things/[id]` shows the first of `/things`.
const RECORDS = {
  '/journal/[id]/edit': first('/journal?status=draft'),
  '/orders/[id]': first('/orders?status=received'),
  '/orders/[id]/edit': first('/orders?status=draft'),
  '/orders/[id]/receive': first('/orders?status=sent'),
  '/orders/[id]/return': first('/orders?status=received'),
  '/performance/[id]': first('/kpis'),
  '/performance/trends/[id]': first('/scores', ({ employeeId }) => employeeId),
  '/receipts/[id]': first('/orders?status=received', async ({ id }, admin) => {
    const { trail } = await admin.get(`/orders/${id}`);
    return trail.find(({ type }) => type === 'receipt').id;
  }),
  '/requests/[id]/edit': first('/requests?status=draft'),
};

async function codeOfInvitation(admin, { databaseUrl }) {
  const code = randomUUID();
  await queryOnce(databaseUrl, 'update members set invitation_hash = sha256($1) where id = $2', [
    Buffer.from(code),
    await first('/members?status=invited')(admin),
  ]);
  return code;
}

/** An address at which a route shows something of the sample. */
export async function sampleAddress(pattern, admin, server) {
  if (pattern === '/accounts/ledger') return `${pattern}?type=expense`;
  if (pattern === '/invite') return `${pattern}?code=${await codeOfInvitation(admin, server)}`;
  if (!pattern.includes('[id]')) return pattern.replace('[kind]', 'items');
  const findId = RECORDS[pattern] ?? first(pattern.slice(0, pattern.indexOf('/[id]')));
  return pattern.replace('[id]', await findId(admin));
}
