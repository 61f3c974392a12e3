import { beforeEach, expect, test } from 'vitest';
import { forgetExpired } from '../../../server/src/modules/identity';
import { openDatabase } from '../../../server/src/platform';
import { PASSWORD, signUp } from '../../support/institution';
import { testServer } from '../../support/server';
import { DAY, isSignedIn, MINUTE, times, visitor } from './support';

const server = testServer();
let now;
const wait = (ms) => server.setTime((now += ms));
const refresh = (tokens) => visitor(server).refresh(tokens);
beforeEach(() => server.setTime((now = Date.now())));

test('an access token lasts 15 minutes, and an unused refresh token 60 days', async () => {
  const first = await signUp(server);
  wait(15 * MINUTE);
  const second = (await refresh(first)).body;
  expect([await isSignedIn(server, first), await isSignedIn(server, second)]).toEqual([
    false,
    true,
  ]);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  wait(60 * DAY);
  expect((await refresh(second)).status).toBe(401);
});

test('reusing a replaced refresh token ends that sign-in, and no other', async () => {
  const first = await signUp(server);
  const elsewhere = (await visitor(server).signIn(first.email)).body;
  const third = (await refresh((await refresh(first)).body)).body;
  wait(MINUTE);
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect([await isSignedIn(server, third), await isSignedIn(server, elsewhere)]).toEqual([
    false,
    true,
  ]);
});

test('two holders of one sign-in are found out once both go on with it', async () => {
  const copied = await signUp(server);
  const [one, other] = await times(2, () => refresh(copied));
  wait(15 * MINUTE);
  const next = await refresh(one.body);
  wait(MINUTE);
  expect([next.status, (await refresh(other.body)).status]).toEqual([200, 401]);
  expect(await isSignedIn(server, next.body)).toBe(false);
});

test('a lost reply signs nobody out, however late the retry', async () => {
  const first = await signUp(server);
  await refresh(first);
  wait(3 * DAY);
  const retried = await refresh(first);
  wait(DAY);
  expect((await refresh(retried.body)).status).toBe(200);
});

test.each([0, 1, 2])(
  'tabs refresh together, and reply %i may be the one that is kept',
  async (kept) => {
    const shared = await signUp(server);
    wait(DAY);
    const [quick, slow] = await times(2, () => refresh(shared));
    const replies = [slow, await refresh(quick.body), await refresh(shared)];
    wait(15 * MINUTE);
    expect((await refresh(replies[kept].body)).status).toBe(200);
  },
);

test('signing out ends one sign-in, and signing out everywhere the rest', async () => {
  const user = await signUp(server);
  const stranger = await signUp(server);
  const [phone, laptop] = await times(
    2,
    async () => (await visitor(server).signIn(user.email)).body,
  );
  const signedIn = () =>
    Promise.all([user, phone, laptop, stranger].map((tokens) => isSignedIn(server, tokens)));
  await visitor(server).post('/auth/logout', { refreshToken: phone.refreshToken });
  expect(await signedIn()).toEqual([true, false, true, true]);
  await user.post('/auth/logout-all');
  expect(await signedIn()).toEqual([false, false, false, true]);
  expect((await refresh(laptop)).status).toBe(401);
});

test("a browser's refresh token is an HttpOnly cookie, which counts only with the app's header", async () => {
  const { email } = await signUp(server);
  const { post } = visitor(server);
  const asApp = { 'x-refresh-cookie': '1' };
  const { body, headers } = await post('/auth/login', { email, password: PASSWORD }, asApp);
  expect(body.refreshToken).toBeNull();
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  const [cookie] = headers.get('set-cookie').split(';');
  expect((await post('/auth/refresh', {}, { cookie })).status).toBe(401);
  expect((await post('/auth/refresh', {}, { cookie, ...asApp })).status).toBe(200);
});

test('the clean-up forgets what has expired, and keeps the rest', async () => {
  await signUp(server);
  wait(200 * DAY);
  const recent = await signUp(server);
  const database = openDatabase(server.databaseUrl);
  await forgetExpired(database.owner, new Date(now)).finally(() => database.close());
  for (const table of [
    'sign_ins',
    'access_tokens',
    'refresh_tokens',
    'one_time_codes',
    'known_callers',
  ]) {
    expect(await server.sql(`select 1 from ${table}`), table).toHaveLength(1);
  }
  expect(await isSignedIn(server, recent)).toBe(true);
});
