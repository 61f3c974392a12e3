import { expect, test } from 'vitest';
import { readSettings } from '../../../server/src/settings';
import { httpClient } from '../../support/http-client';
import { createInstitution, newAddress, PASSWORD } from '../../support/institution';
import { testServer } from '../../support/server';
import { DAY, times, visitor } from './support';

const closed = testServer({ invitedOnly: true, sms: undefined });
const capped = testServer({ dailyMailCap: 3 });

test('closed sign-up takes the first account, and after it only invited addresses', async () => {
  const { admin } = await createInstitution(closed);
  const email = newAddress();
  const signUp = () => visitor(closed).post('/auth/signup', { email, password: PASSWORD });
  expect((await signUp()).status).toBe(403);
  expect((await visitor(closed).post('/auth/otp/request', { email })).status).toBe(202);
  expect(await closed.mailTo(email)).toEqual([]);
  await admin.post('/members', { email, role: 'employee' });
  expect((await signUp()).status).toBe(201);
});

test('without a gateway, SMS is neither offered nor taken', async () => {
  expect(await httpClient(closed.url).get('/auth/options')).toEqual({
    sms: false,
    invitedOnly: true,
  });
  const reply = await visitor(closed).post('/auth/otp/request', {
    email: newAddress(),
    channel: 'sms',
  });
  expect(reply).toMatchObject({ status: 422, body: { field: 'channel' } });
});

test("a user's mail is capped over 24 hours, and their own codes still go", async () => {
  const { admin } = await createInstitution(capped);
  const invite = () => admin.try.post('/members', { email: newAddress(), role: 'employee' });
  capped.setTime(Date.now() - DAY);
  const replies = await times(5, invite);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 429, 429]);
  expect((await admin.get('/members?status=invited')).items).toHaveLength(3);
  expect((await admin.user.try.post('/auth/email/request')).status).toBe(202);
  capped.setTime(Date.now());
  expect((await invite()).status).toBe(201);
});

test.each([
  ['SIGN_UP', 'closed'],
  ['SMS_URL', 'sms.example.org'],
  ['DAILY_MAIL_CAP', '0'],
])('a wrong %s is named at the start', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Set ${name} to`);
});
