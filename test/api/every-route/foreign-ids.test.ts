import { beforeAll, expect, test } from 'vitest';
import {
  exampleFor,
  INSTITUTION_ENDPOINTS,
  routeName,
  schemaOf,
} from '../../../dev/route-examples';
import { testServer } from '../../support/server';
import { fingerprint, send, stage, valuesIn, withValue } from './stage';

const server = testServer({ dailyMailCap: 10_000 });
let ours, theirs;
beforeAll(async () => {
  [ours, theirs] = [await stage(server), await stage(server)];
});

const idFields = (schema) =>
  Object.keys(schemaOf(schema).properties ?? {}).filter((name) => name.endsWith('Id'));
const takesAnId = ({ path, body, query }) =>
  /:id|Id"/.test(path + JSON.stringify([schemaOf(body), schemaOf(query)]));

/** Their record of the kind that a field such as `toWarehouseId` names. */
function theirRecord(field) {
  const kind = Object.keys(theirs.scene).find((name) =>
    field.toLowerCase().endsWith(name.toLowerCase()),
  );
  return theirs.scene[kind] ?? theirs.admin.memberId;
}

test.each(
  INSTITUTION_ENDPOINTS.filter(takesAnId).map((endpoint) => [routeName(endpoint), endpoint]),
)("%s reads and changes nothing by another institution's id", async (_route, endpoint) => {
  const [example, foreign] = [
    await exampleFor(endpoint, ours.scene),
    await exampleFor(endpoint, theirs.scene),
  ];
  const before = endpoint.method !== 'GET' && (await fingerprint(server));
  const sendWith = (changes) => send(ours.admin, endpoint, { ...example, ...changes });

  if (foreign.id) expect((await sendWith({ id: foreign.id })).status, 'in the path').toBe(404);

  const inBody = [
    ...idFields(endpoint.body).map((field) => [[field], theirRecord(field)]),
    ...valuesIn(foreign.body).filter(([path]) => path.length > 1 && path.at(-1).endsWith('Id')),
  ];
  for (const [path, id] of inBody) {
    expect(
      (await sendWith({ body: withValue(example.body, path, id) })).status,
      path.join('.'),
    ).toBe(422);
  }

  for (const field of idFields(endpoint.query)) {
    const [real, madeUp] = [
      foreign.query[field] ?? theirRecord(field),
      '00000000-0000-4000-8000-000000000000',
    ];
    const replyTo = async (id) => {
      const { status, body } = await sendWith({ query: { ...example.query, [field]: id } });
      return `${status} ${JSON.stringify(body).replaceAll(id, '')}`;
    };
    expect(await replyTo(real), field).toBe(await replyTo(madeUp));
  }
  if (before) expect(await fingerprint(server)).toBe(before);
});
