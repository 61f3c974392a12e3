import { expect, test } from 'vitest';
import { httpClient } from '../../support/http-client';
import { createInstitution, signUp } from '../../support/institution';
import { testServer } from '../../support/server';
import { confirmedUser, DAY, unconfirmedUser } from '../identity/support';

const server = testServer();

const linkedCode = async (email) => /code=(\S+)/.exec((await server.mailTo(email)).at(-1).text)[1];
const accept = (user, code, headers?) => user.try.post('/invitations/accept', { code }, headers);
const preview = (code) => httpClient(server.url).try.get(`/invitations/preview?code=${code}`);

async function invited(makeUser = unconfirmedUser) {
  const { admin } = await createInstitution(server);
  const user = await makeUser(server);
  const member = await admin.post('/members', { email: user.email.toUpperCase(), role: 'hr' });
  return { admin, user, member, code: await linkedCode(user.email) };
}

test('the mailed code admits the invited address alone, once, and confirms it', async () => {
  const { admin, user, code } = await invited();
  expect((await preview(code)).body).toMatchObject({ orgName: 'Test College', role: 'hr' });
  expect((await user.try.get(`/orgs/${admin.orgId}`)).status).toBe(403);
  expect((await accept(await signUp(server), code)).body.code).toBe(
    'institution.invitationForAnother',
  );

  const retried = { 'idempotency-key': 'accepting' };
  expect((await accept(user, code, retried)).body).toMatchObject({
    status: 'active',
    userId: user.userId,
  });
  expect((await accept(user, code, retried)).status).toBe(200);
  expect((await accept(user, code)).status).toBe(422);
  expect((await user.get('/orgs')).items).toMatchObject([{ id: admin.orgId, role: 'hr' }]);
  expect((await user.get('/auth/me')).emailConfirmed).toBe(true);
});

test('without the code, only the confirmed address sees and accepts its invitation', async () => {
  const { user, member } = await invited();
  const path = `/invitations/${member.id}/accept`;
  for (const someone of [user, await confirmedUser(server)]) {
    expect((await someone.get('/invitations')).items).toEqual([]);
    expect((await someone.try.post(path)).status).toBe(404);
  }
  await user.post('/auth/email/confirm', { code: user.confirmationCode });
  expect((await user.get('/invitations')).items).toMatchObject([{ id: member.id, role: 'hr' }]);
  expect((await user.post(path)).status).toBe('active');
  expect((await user.get('/invitations')).items).toEqual([]);
});

test('an invitation lasts 14 days, and resending it replaces its link', async () => {
  const { admin, user, member, code } = await invited();
  await admin.post(`/members/${member.id}/resend`);
  const newCode = await linkedCode(user.email);
  expect((await accept(user, code)).status).toBe(422);
  server.setTime(Date.now() + 13 * DAY);
  expect((await preview(newCode)).status).toBe(200);
  server.setTime(Date.now() + 14 * DAY);
  expect((await preview(newCode)).status).toBe(422);
});

test.each([
  ['revoked', ({ admin, member }) => admin.delete(`/members/${member.id}`)],
  ['declined', ({ user, member }) => user.post(`/invitations/${member.id}/decline`)],
])("a %s invitation can't be accepted or resent", async (_how, end) => {
  const { admin, user, member, code } = await invited(confirmedUser);
  await end({ admin, user, member });
  expect((await accept(user, code)).status).toBe(422);
  expect((await user.try.post(`/invitations/${member.id}/accept`)).status).toBe(404);
  expect((await admin.try.post(`/members/${member.id}/resend`)).status).toBe(409);
});

test("a member or an invited address can't be invited twice", async () => {
  const { admin, user } = await invited();
  for (const { email } of [admin, user]) {
    const reply = await admin.try.post('/members', { email, role: 'employee' });
    expect(reply).toMatchObject({ status: 422, body: { field: 'email' } });
  }
  expect((await admin.get('/members')).items.map(({ role }) => role).sort()).toEqual([
    'admin',
    'hr',
  ]);
});
