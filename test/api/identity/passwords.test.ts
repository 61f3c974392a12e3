import { expect, test } from 'vitest';
import { newAddress, PASSWORD, signUp } from '../../support/institution';
import { testServer } from '../../support/server';
import { confirmedUser, isSignedIn, unconfirmedUser, visitor } from './support';

const server = testServer();
const NEW_PASSWORD = 'another long password';

test('sign-up signs in at once, and addresses compare without case', async () => {
  const user = await signUp(server, { email: ' Ada@Test.Example ' });
  expect(await user.get('/auth/me')).toMatchObject({
    email: 'ada@test.example',
    emailConfirmed: false,
  });
  expect((await visitor(server).signIn('ADA@test.example')).body.userId).toBe(user.userId);
  const again = await visitor(server).post('/auth/signup', {
    email: 'ada@TEST.example',
    password: PASSWORD,
  });
  expect(again).toMatchObject({ status: 422, body: { field: 'email' } });
});

test('a sign-up that is retried makes one account, and still needs its password', async () => {
  const email = newAddress();
  const send = (password, key = 'first try') =>
    visitor(server).post('/auth/signup', { email, password }, { 'idempotency-key': key });
  const [first, retry] = await Promise.all([send(PASSWORD), send(PASSWORD)]);
  expect([first.status, retry.status]).toEqual([201, 201]);
  expect(retry.body.userId).toBe(first.body.userId);
  expect(await server.mailTo(email)).toHaveLength(1);
  expect((await send(NEW_PASSWORD)).status).toBe(401);
  expect((await send(PASSWORD, 'another request')).status).toBe(422);
});

test.each([
  ['/auth/login', { password: 'not the password' }, 401],
  ['/auth/otp/request', {}, 202],
  ['/auth/otp/request', { channel: 'sms' }, 202],
  ['/auth/otp/verify', { code: '123456' }, 422],
  ['/auth/password/forgot', {}, 202],
  ['/auth/password/reset', { code: '123456', password: NEW_PASSWORD }, 422],
])('%s %j answers alike with and without an account', async (path, fields, status) => {
  const { email } = await signUp(server);
  const known = await visitor(server).post(path, { email, ...fields });
  const unknown = await visitor(server).post(path, { email: newAddress(), ...fields });
  expect([known.status, unknown.status]).toEqual([status, status]);
  expect(unknown.body).toEqual(known.body);
});

test('changing the password needs the current one, ends other sign-ins and tells the owner', async () => {
  const user = await confirmedUser(server);
  const elsewhere = (await visitor(server).signIn(user.email)).body;
  for (const currentPassword of [undefined, 'a guess']) {
    const refused = await user.try.post('/auth/password', {
      currentPassword,
      password: NEW_PASSWORD,
    });
    expect(refused).toMatchObject({ status: 422, body: { field: 'currentPassword' } });
  }
  await user.post('/auth/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });

  expect([await isSignedIn(server, user), await isSignedIn(server, elsewhere)]).toEqual([
    true,
    false,
  ]);
  expect((await visitor(server).signIn(user.email)).status).toBe(401);
  expect((await visitor(server).signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  expect((await server.mailTo(user.email)).at(-1).subject).toMatch('password was changed');
});

test('a reset by code sets the password, confirms the address and ends every other sign-in', async () => {
  const { email, ...earlier } = await unconfirmedUser(server);
  const code = await visitor(server).askForCode(email, '/auth/password/forgot');
  const reset = await visitor(server).post('/auth/password/reset', {
    email,
    code,
    password: NEW_PASSWORD,
  });

  expect([await isSignedIn(server, reset.body), await isSignedIn(server, earlier)]).toEqual([
    true,
    false,
  ]);
  expect((await visitor(server).refresh(earlier)).status).toBe(401);
  expect((await visitor(server).signIn(email)).status).toBe(401);
  expect((await visitor(server).signIn(email, NEW_PASSWORD)).status).toBe(200);
  const profile = await earlier.get('/auth/me', { authorization: `Bearer ${reset.body.token}` });
  expect(profile.emailConfirmed).toBe(true);
});

test('no reset code goes to an address without an account', async () => {
  const email = newAddress();
  await visitor(server).post('/auth/password/forgot', { email });
  expect(await server.mailTo(email)).toEqual([]);
});

test('passwords and codes are stored by Argon2id alone', async () => {
  const user = await unconfirmedUser(server);
  const [stored] = await server.sql(
    'select password_hash, hash from users join one_time_codes using (email) where email = $1',
    [user.email],
  );
  expect(Object.values(stored).map((hash) => hash.split('$')[1])).toEqual(['argon2id', 'argon2id']);

  await user.post(
    '/auth/email/confirm',
    { code: user.confirmationCode },
    { 'idempotency-key': 'a' },
  );
  await user.post(
    '/auth/password',
    { currentPassword: PASSWORD, password: NEW_PASSWORD },
    { 'idempotency-key': 'b' },
  );
  expect(await server.sql('select key from idempotent_writes')).toEqual([]);
});
