import { check, field, paramNames, type Endpoint, type InputOf } from '@stewardry/contract';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { notFound, Refusal } from '../refusal';

function readParams(endpoint: Endpoint, given: Record<string, string>): Record<string, string> {
  const params: Record<string, string> = {};
  for (const name of paramNames(endpoint.path)) {
    const result = (endpoint.params?.[name] ?? field.id).safeParse(given[name]);
    if (!result.success) throw notFound();
    params[name] = result.data;
  }
  return params;
}

/** The checked value, or a refusal that names the first wrong field. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  given: unknown,
  minorUnit: number | undefined,
  status: 400 | 422,
): z.output<Schema> {
  const result = check(schema, given, minorUnit);
  if (result.ok) return result.value;
  const [{ key, params, field: path }] = result.problems;
  throw new Refusal(status, key, { field: path || 'body', params });
}

/** A blank parameter is an absent one. */
function filledIn(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

export function readInput<E extends Endpoint>(
  endpoint: E,
  request: FastifyRequest,
  minorUnit: number | undefined,
): InputOf<E> {
  return {
    params: readParams(endpoint, request.params as Record<string, string>),
    query: endpoint.query && checked(endpoint.query, filledIn(request.query), minorUnit, 400),
    body: endpoint.body && checked(endpoint.body, request.body ?? {}, minorUnit, 422),
  } as InputOf<E>;
}
