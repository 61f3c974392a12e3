import { randomUUID } from 'node:crypto';
import { fillPath } from '@stewardry/contract';
import { ApiError } from '@/api/client';
import { fillerFor } from './filler';

export const ORG = {
  id: 'org',
  name: 'Test College',
  address: null,
  currency: 'USD',
  fiscalStartMonth: 1,
  timeZone: 'UTC',
  approvalThreshold: '0.00',
  version: 1,
  role: 'admin',
  me: {
    memberId: 'me',
    name: 'Test user',
    departmentId: null,
    departmentName: null,
    employeeId: null,
    approvesFor: [],
  },
};

/**
 * The API client over an in-memory store. It keeps rows and knows no rule of the business.
 * `given` maps a path, without `/orgs/<id>`, to an array (a collection) or to any other reply.
 * Whatever isn't stored is answered with filler. `fields` sets each field of a name in any reply.
 */
export function memoryApi(given = {}, fields = {}) {
  const stored = { '/': ORG, '/notifications': [], ...given };
  const held = [];
  let isToHold = null;
  const calls = [];
  const plans = [];
  let reachable = true;

  function answer(endpoint, path, body) {
    const { method } = endpoint;
    const exact = stored[path];
    if (Array.isArray(exact) && method === 'GET') return { items: exact, nextCursor: null };
    if (Array.isArray(exact))
      return exact[exact.push({ id: randomUUID(), version: 1, ...body }) - 1];
    if (exact) return exact;
    const [, collection, id] = /^(.*)\/([^/]*)$/.exec(path) ?? [];
    const rows = Array.isArray(stored[collection]) ? stored[collection] : [];
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) return fillerFor(endpoint);
    if (method === 'DELETE') rows.splice(rows.indexOf(row), 1);
    return method === 'PATCH' ? Object.assign(row, body, { version: row.version + 1 }) : row;
  }

  async function call(endpoint, request) {
    const { method, path: pattern } = endpoint;
    const path = fillPath(pattern.replace('/orgs/:orgId', ''), request.params ?? {}) || '/';
    calls.push({ method, path, ...request });
    if (!reachable) throw new ApiError('unreachable');
    if (isToHold?.(calls.at(-1)))
      await new Promise((resolve, reject) => held.push({ resolve, reject }));
    const planned = plans.findIndex(({ only }) => !only || only === `${method} ${path}`);
    if (planned >= 0) await plans.splice(planned, 1)[0].happen();
    const withFields = (name, value) => (name in fields ? fields[name] : value);
    return JSON.parse(JSON.stringify(answer(endpoint, path, request.body), withFields));
  }

  // `only`, such as 'POST /departments', makes a plan wait for that call.
  const plan = (only, happen) => void plans.push({ only, happen });
  return {
    call,
    download: async () => new ArrayBuffer(0),
    isReachable: async () => reachable,
    signOut: async () => {},
    calls,
    setReachable: (value) => void (reachable = value),
    /** Calls that match wait for `endHeld`, which answers them or fails them with an error. */
    hold: (matches) => void (isToHold = matches),
    isHolding: () => held.length > 0,
    endHeld: (error?) =>
      held.splice(0).forEach(({ resolve, reject }) => (error ? reject(error) : resolve())),
    delayNext: (ms, only?) => plan(only, () => new Promise((resolve) => setTimeout(resolve, ms))),
    failNext: (kind, only?) => plan(only, () => Promise.reject(new ApiError(kind))),
    refuseNext: (status, reply, only?) =>
      plan(only, () => Promise.reject(new ApiError('refused', status, reply))),
  };
}
