import { allEndpoints } from '@stewardry/contract/api';
import { beforeAll, expect, test } from 'vitest';
import { seededRandom } from '../../../dev/random';
import {
  exampleFor,
  INSTITUTION_ENDPOINTS,
  routeName,
  schemaOf,
} from '../../../dev/route-examples';
import { signUp } from '../../support/institution';
import { testServer } from '../../support/server';
import { fingerprint, send, stage, valuesIn, withValue } from './stage';

const server = testServer({ dailyMailCap: 10_000 });
let staged;
beforeAll(async () => {
  staged = await stage(server);
});

const nested = (depth) => (depth === 0 ? [] : [nested(depth - 1)]);
const cursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** No field takes any of these. */
const NEVER_VALID = [
  { a: { b: 1 } },
  nested(1000),
  1e308,
  -1e308,
  5e-324,
  'a\0b',
  '\uD800',
  'x'.repeat(20_000),
];
/** Text that a date, a number or an id can't be. */
const IMPOSSIBLE = [
  '2027-02-30',
  '0000-01-01',
  '99999-01-01',
  'NaN',
  'Infinity',
  '1e400',
  '9'.repeat(40),
  '25:61',
];
const ODD_IN_A_QUERY = [
  ...IMPOSSIBLE,
  ...['\0', '%', "'", '\\', '-1', '0', '1900-01-01', '2199-12-31', 'x'.repeat(3000)],
  ...[
    [],
    [null],
    ['\0'],
    [1e30],
    ['2027-02-30', 1],
    ['0000-01-01', 1],
    ['2027-01-01', 1e30],
    ['a', 'b', 'c'],
    {},
  ].map(cursor),
];
const TRIES_PER_FIELD = 4;

const fieldsOf = (schema) => Object.keys(schemaOf(schema).properties ?? {});

test.each(allEndpoints.map((endpoint) => [routeName(endpoint), endpoint]))(
  '%s refuses bad input and changes nothing',
  async (route, endpoint) => {
    const random = seededRandom(route);
    const some = (values) => Array.from({ length: TRIES_PER_FIELD }, () => random.pick(values));
    const inInstitution = INSTITUTION_ENDPOINTS.includes(endpoint);
    const client = inInstitution ? staged.admin : await signUp(server);
    const example = inInstitution ? await exampleFor(endpoint, staged.scene) : { id: staged.id };
    const isRead = endpoint.method === 'GET';
    const before = !isRead && (await fingerprint(server));

    async function attempt(changes, mustRefuse) {
      const { status, body } = await send(client, endpoint, { ...example, ...changes });
      const sent = JSON.stringify(changes).slice(0, 300);
      expect(status, sent).toBeLessThan(500);
      if (mustRefuse) expect(status, sent).toBeGreaterThanOrEqual(400);
      if (status === 400 || status === 422) expect(body.field, sent).toEqual(expect.any(String));
    }

    if (endpoint.path.includes(':id'))
      for (const id of ['\0', '1', 'x'.repeat(500)]) await attempt({ id }, true);
    if (endpoint.body) for (const body of ['text', 7, nested(1000)]) await attempt({ body }, true);
    const unsent = fieldsOf(endpoint.body).filter((field) => example.body?.[field] === undefined);
    for (const [path, valid] of [...valuesIn(example.body), ...unsent.map((field) => [[field]])]) {
      const isFreeText =
        valid === undefined ||
        (typeof valid === 'string' && !/^(\d{4}-\d\d-\d\d|[\da-f-]{36})$/.test(valid));
      for (const bad of some(isFreeText ? NEVER_VALID : [...NEVER_VALID, ...IMPOSSIBLE])) {
        await attempt({ body: withValue(example.body, path, bad) }, true);
      }
    }
    for (const field of fieldsOf(endpoint.query)) {
      const odd = field === 'cursor' && !endpoint.download ? ODD_IN_A_QUERY : some(ODD_IN_A_QUERY);
      for (const value of odd)
        await attempt(
          { query: { ...example.query, [field]: value, ...(!isRead && { dryRun: 'true' }) } },
          false,
        );
    }
    if (!endpoint.body && !endpoint.query && isRead)
      await attempt({ query: { unknown: '\0' } }, false);
    if (before) expect(await fingerprint(server)).toBe(before);
  },
);
