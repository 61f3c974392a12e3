import { randomUUID } from 'node:crypto';
import { ROLES } from '@stewardry/contract';
import { allEndpoints } from '@stewardry/contract/api';
import { beforeAll, expect, test } from 'vitest';
import {
  exampleFor,
  INSTITUTION_ENDPOINTS,
  routeName,
  sourceOf,
} from '../../../dev/route-examples';
import { httpClient } from '../../support/http-client';
import { createInstitution } from '../../support/institution';
import { testServer } from '../../support/server';
import { send, stage } from './stage';
import { FOR_ANY_USER, FOR_ANYONE, routesIn, WITHIN_AN_INSTITUTION } from './who-may';

const server = testServer({ dailyMailCap: 10_000 });
const tokens = { nobody: undefined };
let base, scene;

beforeAll(async () => {
  const staged = await stage(server);
  ({ base, scene } = staged);
  for (const role of ROLES)
    tokens[role] = (role === 'admin' ? staged.admin : await staged.addMember(role)).user.token;
  const removed = await staged.addMember('admin');
  await staged.admin.delete(`/members/${removed.memberId}`);
  tokens.removed = removed.user.token;
  tokens.outsider = (await createInstitution(server)).admin.user.token;
});

function outcome(route, caller, status) {
  // The starter chart is for an empty institution, so those who may are told that this one isn't.
  if (status < 300 || (status === 409 && route.includes('starter-chart'))) return 'let in';
  // A member isn't told that someone else's notification exists.
  return status === 404 && ROLES.includes(caller) && route.includes('notifications') ? 403 : status;
}

test.each(INSTITUTION_ENDPOINTS.map((endpoint) => [routeName(endpoint), endpoint]))(
  '%s lets in just those who may',
  async (route, endpoint) => {
    const listed = routeName(sourceOf(endpoint)).trim();
    const rows = Object.entries(WITHIN_AN_INSTITUTION).filter(([, routes]) =>
      routesIn(routes).includes(listed),
    );
    expect(rows, 'its rows in the table').toHaveLength(1);
    const allowed = ['admin', ...rows[0][0].split(' ')];

    const surprises = [];
    let example;
    for (const [caller, token] of Object.entries(tokens)) {
      example ??= await exampleFor(endpoint, scene);
      const { status, body } = await send(httpClient(base, token), endpoint, example);
      if (status < 300 && endpoint.method !== 'GET') example = undefined;
      const expected = allowed.includes(caller) ? 'let in' : caller === 'nobody' ? 401 : 403;
      if (outcome(route, caller, status) !== expected)
        surprises.push(`${caller}: ${status} ${body.code ?? ''}`);
    }
    expect(surprises.join()).toBe('');
  },
);

test('the routes outside an institution ask for a sign-in, except those of signing in', async () => {
  const [open, signedIn] = [routesIn(FOR_ANYONE), routesIn(FOR_ANY_USER)];
  const outside = allEndpoints.filter((endpoint) => !INSTITUTION_ENDPOINTS.includes(endpoint));
  expect(outside.map(routeName).sort()).toEqual([...open, ...signedIn].sort());

  for (const route of [...open, ...signedIn]) {
    const [method, path] = route.replace(':id', randomUUID()).split(' ');
    for (const [caller, token] of Object.entries(tokens)) {
      const { status } = await httpClient(server.url, token).send(
        method,
        path,
        method === 'GET' ? undefined : [],
      );
      expect(status, `${route} as ${caller}`).toBeLessThan(500);
      expect(status === 401, `${route} as ${caller}`).toBe(
        caller === 'nobody' && signedIn.includes(route),
      );
    }
  }
});
