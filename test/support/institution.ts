import { randomUUID } from 'node:crypto';
import { queryOnce } from '../../dev/postgres';
import { httpClient } from './http-client';

export const PASSWORD = 'a long enough password';

export function newAddress(name = 'someone') {
  return `${name}-${randomUUID().slice(0, 8)}@test.example`;
}

/** A new account, as a client whose paths start at the server's root. */
export async function signUp(server, { email = newAddress(), name = undefined } = {}) {
  const tokens = await httpClient(server.url).post('/auth/signup', {
    email,
    name,
    password: PASSWORD,
  });
  return { ...httpClient(server.url, tokens.token), ...tokens, email };
}

/**
 * A new institution on `server`, which is `{ url, databaseUrl }`. Its members are clients whose
 * paths start at `/orgs/<id>`; `member.via(other)` is the same member on another server process.
 */
export async function createInstitution(server, settings = {}) {
  const founder = await signUp(server, { name: 'Test admin' });
  const { id } = await founder.post('/orgs', {
    name: 'Test College',
    currency: 'USD',
    fiscalStartMonth: 1,
    ...settings,
  });

  const asMember = (user, memberId) => {
    const via = ({ url }) => httpClient(`${url}/orgs/${id}`, user.token);
    return { ...via(server), via, user, memberId, orgId: id, email: user.email };
  };
  const admin = asMember(founder, (await founder.get(`/orgs/${id}`)).me.memberId);

  async function addMember(role, { name = `Test ${role}`, ...invitation } = {}) {
    const user = await signUp(server, { email: newAddress(role), name });
    const member = await admin.post('/members', { email: user.email, role, ...invitation });
    // A known code saves waiting for the mail, which has tests of its own.
    const code = randomUUID();
    await queryOnce(
      server.databaseUrl,
      'update members set invitation_hash = sha256($1) where id = $2',
      [Buffer.from(code), member.id],
    );
    await user.post('/invitations/accept', { code });
    return asMember(user, member.id);
  }

  return { id, admin, addMember };
}
