import { plusDays, ROLES, type Role } from '@stewardry/contract';
import { profileApi, signInApi } from '@stewardry/contract/identity';
import {
  departmentsApi,
  invitationsApi,
  membersApi,
  orgsApi,
} from '@stewardry/contract/institution';
import { apiCaller, type Transport } from '../api-caller';
import { FISCAL_START_MONTH, type College } from './college';
import { DEPARTMENTS, SAMPLE_LOGINS, SAMPLE_PASSWORD } from './logins';

/** An object with a value for each key, made one after the other. */
export async function eachOf<Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key) => Value | Promise<Value>,
): Promise<Record<Key, Value>> {
  const made = {} as Record<Key, Value>;
  for (const key of keys) made[key] = await make(key);
  return made;
}

export function signEveryoneUp(transport: Transport): Promise<Record<Role, string>> {
  return eachOf(ROLES, async (role) => {
    const body = { ...SAMPLE_LOGINS[role], password: SAMPLE_PASSWORD };
    return (await apiCaller(transport)(signInApi.signUp, { body })).token;
  });
}

export async function foundCollege(
  transport: Transport,
  tokens: Record<Role, string>,
  lastCodeOf: (email: string) => Promise<string>,
): Promise<Pick<College, 'as' | 'memberIds' | 'departmentIds'>> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { id: orgId } = await apiCaller(transport, { token: tokens.admin })(orgsApi.create, {
    body: {
      name: 'Riverside College',
      currency: 'USD',
      fiscalStartMonth: FISCAL_START_MONTH,
      timeZone,
    },
  });
  const as = await eachOf(ROLES, (role) => apiCaller(transport, { token: tokens[role], orgId }));
  await as.admin(profileApi.confirmEmail, {
    body: { code: await lastCodeOf(SAMPLE_LOGINS.admin.email) },
  });
  await as.admin(orgsApi.update, { body: { address: '12 Mill Lane\nRiverside, OR 97401' } });
  const departmentIds = await eachOf(DEPARTMENTS, async (name) => {
    return (await as.admin(departmentsApi.create, { body: { name } })).id;
  });
  const memberIds = await eachOf(ROLES, async (role) => {
    if (role === 'admin') return (await as.admin(orgsApi.get)).me.memberId;
    const { email, department } = SAMPLE_LOGINS[role];
    await as.admin(membersApi.invite, {
      body: { email, role, departmentId: departmentIds[department] },
    });
    return (await as[role](invitationsApi.accept, { body: { code: await lastCodeOf(email) } })).id;
  });
  await as.admin(departmentsApi.update, {
    params: { id: departmentIds.Science },
    body: { managerMemberId: memberIds.manager },
  });
  return { as, memberIds, departmentIds };
}

export function addWaitingInvitation({ as, on, today, departmentIds }: College): Promise<void> {
  on(plusDays(today, -1), () =>
    as.admin(membersApi.invite, {
      body: {
        email: 'librarian@riverside.example',
        role: 'manager',
        departmentId: departmentIds.Library,
      },
    }),
  );
  return Promise.resolve();
}
