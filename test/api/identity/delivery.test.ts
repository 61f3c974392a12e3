import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeAll, expect, test, vi } from 'vitest';
import { startSmtpInbox } from '../../../dev/smtp-inbox';
import { createInstitution, newAddress, signUp } from '../../support/institution';
import { testServer } from '../../support/server';
import { codeIn, visitor } from './support';

const database = testServer();
const delivered = [];
const keepMail = (to, mail) => delivered.push({ ...mail, to });
let server, inbox;
let gatewayFailures = 0;

const gateway = createServer(async (request, response) => {
  const message = await json(request);
  const fails = gatewayFailures-- > 0;
  if (!fails) delivered.push({ ...message, authorization: request.headers.authorization });
  response.writeHead(fails ? 503 : 200).end();
});

const until = (holds) => vi.waitUntil(holds, { timeout: 20_000 });
const arrival = (address, pattern) =>
  until(() => delivered.find(({ to, text }) => to === address && pattern.test(text)));

beforeAll(async () => {
  inbox = await startSmtpInbox(keepMail);
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  server = await database.startAnother({
    SMTP_URL: inbox.url,
    SMS_URL: `http://127.0.0.1:${gateway.address().port}/send`,
    SMS_TOKEN: 'gateway-token',
  });
  return () => Promise.all([inbox.stop(), gateway.close()]);
});

test('an invitation arrives by SMTP as text and escaped HTML, and its link admits a new account', async () => {
  const { admin } = await createInstitution(server, { name: 'Arts & <Crafts>' });
  const email = newAddress();
  await admin.post('/members', { email, role: 'hr' });
  const mail = await arrival(email, /invited you to Arts & <Crafts> as HR officer/);
  const link = new URL(/http\S+/.exec(mail.text)[0]);
  expect(link.origin + link.pathname).toBe(`${server.url}/invite`);
  expect(mail.from.address).toBe('office@stewardry.test');
  expect(mail.html).toContain(`href="${link.href}"`);
  expect(mail.html).not.toContain('<Crafts>');

  const user = await signUp(server, { email });
  const joined = await user.post('/invitations/accept', { code: link.searchParams.get('code') });
  expect(joined).toMatchObject({ role: 'hr', status: 'active' });
});

test("mail is in its reader's language, whoever causes it", async () => {
  const [{ admin }, reader] = await Promise.all([createInstitution(server), signUp(server)]);
  await reader.patch('/auth/me', { language: 'ar' });
  await admin.post('/members', { email: reader.email, role: 'hr' });
  await visitor(server).post('/auth/otp/request', { email: reader.email });
  expect((await arrival(reader.email, /دعاك/)).html).toContain('dir="rtl"');
  expect((await arrival(reader.email, /الرمز/)).subject).toMatch('رمز تسجيل الدخول');
});

test('mail that was queued while the mail server was down arrives later', async () => {
  await inbox.stop();
  const user = await signUp(server);
  const failures = () =>
    database.sql('select from graphile_worker.jobs where last_error is not null');
  await until(async () => (await failures()).length > 0);
  inbox = await startSmtpInbox(keepMail, Number(new URL(inbox.url).port));
  const code = codeIn(await arrival(user.email, /\d{6}/));
  expect((await user.post('/auth/email/confirm', { code })).emailConfirmed).toBe(true);
});

test("codes reach a phone through the operator's gateway, which may fail at first", async () => {
  const [user, phone] = [await signUp(server), '+447700900456'];
  await user.post('/auth/email/confirm', { code: codeIn(await arrival(user.email, /\d{6}/)) });
  gatewayFailures = 1;
  await user.post('/auth/phone/request', { phone });
  const text = await arrival(phone, /confirm this number/);
  expect(text.authorization).toBe('Bearer gateway-token');
  await user.post('/auth/phone/confirm', { code: codeIn(text) });

  await visitor(server).post('/auth/otp/request', { email: user.email, channel: 'sms' });
  const signedIn = await visitor(server).verify(
    user.email,
    codeIn(await arrival(phone, /sign-in/)),
  );
  expect(signedIn.body.userId).toBe(user.userId);
});
