import { expect, test } from 'vitest';
import { networkOf } from '../../../server/src/modules/identity/network';
import { newAddress, signUp } from '../../support/institution';
import { testServer } from '../../support/server';
import { confirmedUser, MINUTE, times, visitor } from './support';

// The addresses below are only named in a forwarding header. Every call goes to loopback.
const server = testServer({ trustProxy: '127.0.0.1' });
const from = (host) => visitor(server, `192.0.2.${host}`);
const count = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

test('ten wrong passwords are answered, also in a burst over two processes, and then none for 15 minutes', async () => {
  const second = await server.startAnother({ TRUSTED_PROXIES: '127.0.0.1' });
  const { email } = await signUp(server);
  const burst = await times(16, (at) =>
    visitor(at % 2 ? server : second, '192.0.2.10').signIn(email, `guess ${at}`),
  );
  await second.stop();
  expect([count(burst, 401), count(burst, 429)]).toEqual([10, 6]);
  expect((await from(10).signIn(email)).body.message).toBe(
    'Too many attempts. Try again in 15 min.',
  );
  expect((await from(11).signIn(email)).status).toBe(200);
  server.setTime(Date.now() + 15 * MINUTE);
  expect((await from(10).signIn(email)).status).toBe(200);
});

test('guessing from many networks stops, while the owner gets in from a usual one or by code', async () => {
  const { email } = await confirmedUser(server);
  await from(20).signIn(email);
  await times(30, (at) => from(100 + at).signIn(email, 'a guess'));
  expect((await from(21).signIn(email)).status).toBe(429);
  expect((await from(20).signIn(email)).status).toBe(200);
  expect((await from(21).verify(email, await from(21).askForCode(email))).status).toBe(200);
});

test('guessing at many accounts stops, while colleagues behind the same address still get in', async () => {
  const [colleague, outsider] = await times(2, () => signUp(server));
  await from(30).signIn(colleague.email);
  await times(100, () => from(30).signIn(newAddress(), 'a guess'));
  expect((await from(30).signIn(outsider.email)).status).toBe(429);
  expect((await from(30).signIn(colleague.email)).status).toBe(200);
});

test('right passwords count against no limit', async () => {
  const { email } = await signUp(server);
  expect(count(await times(12, () => from(40).signIn(email)), 200)).toBe(12);
  expect(await server.sql("select key from limit_counts where key like '%192.0.2.40'")).toEqual([]);
});

test("a stranger can't flood an inbox with codes, nor use up the owner's", async () => {
  const email = newAddress();
  const ask = (host) => from(host).post('/auth/otp/request', { email });
  expect(count(await times(7, () => ask(50)), 429)).toBe(2);
  expect(await server.mailTo(email)).toHaveLength(5);
  expect((await ask(51)).status).toBe(202);
});

test('an IPv6 subscriber is one caller', () => {
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:0DB8:0:0:ffff:1:2:3'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf('::ffff:192.0.2.7')).toBe('192.0.2.7');
});
