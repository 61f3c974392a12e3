import { expect, test } from 'vitest';
import { httpClient } from '../../support/http-client';
import { newAddress } from '../../support/institution';
import { testServer } from '../../support/server';
import {
  codeIn,
  confirmedUser,
  isSignedIn,
  mailedCode,
  MINUTE,
  otherThan,
  times,
  unconfirmedUser,
  visitor,
} from './support';

const server = testServer();

test('a code signs a new address up, and works once even when sent twice at once', async () => {
  const email = newAddress();
  const code = await visitor(server).askForCode(email);
  const replies = await times(2, () => visitor(server).verify(email, code));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  const { token } = replies.find(({ status }) => status === 200).body;
  expect(await httpClient(server.url, token).get('/auth/me')).toMatchObject({
    email,
    emailConfirmed: true,
    hasPassword: false,
  });
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
  const email = newAddress();
  const code = await visitor(server).askForCode(email);
  await times(wrongTries, () => visitor(server).verify(email, otherThan(code)));
  expect((await visitor(server).verify(email, code)).status).toBe(status);
});

test.each([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 422],
])('after %i ms a code gets %i', async (age, status) => {
  const [email, start] = [newAddress(), Date.now()];
  server.setTime(start);
  const code = await visitor(server).askForCode(email);
  server.setTime(start + age);
  expect((await visitor(server).verify(email, code)).status).toBe(status);
});

test('a code holds for its own address and purpose, until a new one replaces it', async () => {
  const user = await unconfirmedUser(server);
  const other = await unconfirmedUser(server);
  const first = { code: user.confirmationCode };
  expect((await visitor(server).verify(user.email, first.code)).status).toBe(422);
  expect((await other.try.post('/auth/email/confirm', first)).status).toBe(422);

  await user.post('/auth/email/request');
  expect((await user.try.post('/auth/email/confirm', first)).status).toBe(422);
  const inArabic = (await mailedCode(server, user.email)).replace(
    /\d/g,
    (digit) => '٠١٢٣٤٥٦٧٨٩'[digit],
  );
  expect(await user.post('/auth/email/confirm', { code: inArabic })).toMatchObject({
    emailConfirmed: true,
    hasPassword: true,
  });
});

test("the owner's first code shuts out whoever registered the address", async () => {
  const squatter = await unconfirmedUser(server);
  const { email } = squatter;
  const { body } = await visitor(server).verify(email, await visitor(server).askForCode(email));
  expect(await isSignedIn(server, squatter)).toBe(false);
  expect((await visitor(server).signIn(email)).status).toBe(401);

  await httpClient(server.url, body.token).post('/auth/password', { password: 'chosen anew' });
  expect((await visitor(server).signIn(email, 'chosen anew')).status).toBe(200);
});

test('a code leaves a confirmed account its password and other sign-ins', async () => {
  const user = await confirmedUser(server);
  const reply = await visitor(server).verify(
    user.email,
    await visitor(server).askForCode(user.email),
  );
  expect(reply.body.userId).toBe(user.userId);
  expect(await isSignedIn(server, user)).toBe(true);
  expect((await visitor(server).signIn(user.email)).status).toBe(200);
});

test('a phone needs a confirmed address, and gets sign-in codes only while it is confirmed', async () => {
  const user = await unconfirmedUser(server);
  const addPhone = (phone) => user.try.post('/auth/phone/request', { phone });
  const textsAfterAsking = async () => {
    await visitor(server).post('/auth/otp/request', { email: user.email, channel: 'sms' });
    await server.mailTo(user.email);
    return server.sms.length;
  };
  expect((await addPhone('+447700900123')).status).toBe(409);
  await user.post('/auth/email/confirm', { code: user.confirmationCode });
  expect(await addPhone('07700 900123')).toMatchObject({ status: 422, body: { field: 'phone' } });
  await addPhone('0044 7700 900-123');
  expect(await textsAfterAsking()).toBe(1);

  const confirmed = await user.post('/auth/phone/confirm', { code: codeIn(server.sms[0]) });
  expect(confirmed.phone).toBe('+447700900123');
  expect(await textsAfterAsking()).toBe(2);
  expect((await server.mailTo(user.email)).at(-1).text).toMatch('ending in 0123');
  await user.delete('/auth/phone');
  expect(await textsAfterAsking()).toBe(2);
  expect((await visitor(server).verify(user.email, codeIn(server.sms[1]))).status).toBe(422);
});
