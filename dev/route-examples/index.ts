// A valid call to every route of an institution, for the tests and benchmarks that walk them all.
import { fillPath, monthStart, type Endpoint } from '@stewardry/contract';
import { allEndpoints } from '@stewardry/contract/api';
import { EXPORTS } from '@stewardry/contract/imports';
import * as z from 'zod';
import { BOOKS_EXAMPLES } from './books';
import { addAndRead, addReadAndEdit, onNew, type Example, type Examples } from './example';
import { PEOPLE_EXAMPLES } from './people';
import { PURCHASES_EXAMPLES } from './purchases';
import { NEW, unique, type Scene } from './records';
import { STOCK_EXAMPLES } from './stock';

export { setScene, type Scene } from './records';

const INSTITUTION = '/orgs/:orgId';

export const INSTITUTION_ENDPOINTS: Endpoint[] = allEndpoints.filter(({ path }) =>
  path.startsWith(INSTITUTION),
);

async function ownNotification(scene: Scene): Promise<Example> {
  await scene.buyer.post('/tickets', NEW.tickets());
  return { id: (await scene.api.get('/notifications')).items[0]?.id };
}

const EXAMPLES: Examples = {
  'PATCH ': () => ({ body: { address: '1 River Road', timeZone: 'UTC', approvalThreshold: 0 } }),
  ...addReadAndEdit('departments'),
  ...addAndRead('members'),
  'PATCH /members/:id': onNew('members', { role: 'hr', version: 1 }),
  'POST /members/:id/resend': onNew('members'),
  'DELETE /members/:id': onNew('members'),
  'GET /notifications/:id': ownNotification,
  'PATCH /notifications/:id': async (scene) => ({
    ...(await ownNotification(scene)),
    body: { read: true },
  }),
  'POST /imports/:kind': () => ({ file: Buffer.from(`Name,Phone\n${unique()},555\n`) }),
  ...BOOKS_EXAMPLES,
  ...STOCK_EXAMPLES,
  ...PURCHASES_EXAMPLES,
  ...PEOPLE_EXAMPLES,
};

export function routeName({ method, path }: Endpoint): string {
  return `${method} ${path.replace(INSTITUTION, '')}`;
}

export function schemaOf(schema: z.ZodType | undefined): z.core.JSONSchema.JSONSchema {
  return schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {};
}

function requiredQuery({ query }: Endpoint, { today }: Scene): Record<string, string> {
  const valueOf = (name: string): string =>
    name === 'q' ? 'paper' : name === 'month' ? monthStart(today) : today;
  return Object.fromEntries((schemaOf(query).required ?? []).map((name) => [name, valueOf(name)]));
}

/** The list or report behind an export, and otherwise the endpoint itself. */
export function sourceOf(endpoint: Endpoint): Endpoint {
  return [...EXPORTS.values()].find((offer) => offer.endpoint === endpoint)?.source ?? endpoint;
}

export async function exampleFor(endpoint: Endpoint, scene: Scene): Promise<Example> {
  const source = sourceOf(endpoint);
  // A part of a record, such as `/items/:id/history`, is read on the record's own example.
  const make =
    EXAMPLES[routeName(source)] ?? EXAMPLES[routeName(source).replace(/^(GET .*:id)\/.*/, '$1')];
  const example = await make?.(scene);
  return { ...example, query: { ...requiredQuery(endpoint, scene), ...example?.query } };
}

/** The example's address under its institution. */
export function addressOf({ path }: Endpoint, { id, kind = 'suppliers', query }: Example): string {
  return `${fillPath(path.replace(INSTITUTION, ''), { id, kind, format: 'csv' })}?${new URLSearchParams(query).toString()}`;
}
