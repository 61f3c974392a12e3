import { pickLanguage, translate, type ErrorReply } from '@stewardry/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { DatabaseUnavailable } from '../db/database';
import { invalid, notFound, Refusal } from '../refusal';

const NUMERIC_OVERFLOW = '22003';
const FOREIGN_KEY_VIOLATION = '23503';

function fromDatabase({ code, constraint = '' }: pg.DatabaseError): Refusal | undefined {
  if (code === NUMERIC_OVERFLOW) return invalid('body', 'common.totalTooLarge');
  const column = /_org_id_(\w+)_fkey$/.exec(constraint)?.[1];
  if (code !== FOREIGN_KEY_VIOLATION || column === undefined) return undefined;
  const name = column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
  return invalid(name, 'common.unknownRecord');
}

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return new Refusal(503, 'common.unavailable');
  if (error instanceof pg.DatabaseError) return fromDatabase(error);
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return new Refusal(413, 'common.requestTooLarge');
  if (statusCode === 429) return new Refusal(429, 'common.tooFrequent');
  if (statusCode < 500) return new Refusal(statusCode, 'common.malformed', { field: 'body' });
  return undefined;
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, key, details } = asRefusal(error) ?? new Refusal(500, 'common.failed');
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  const language = pickLanguage(request.headers['accept-language']);
  const params = { currency: request.org?.currency ?? null, ...details.params };
  const message = translate(language, key, params);
  const body: ErrorReply = { ...details.extra, code: key, message, field: details.field };
  void reply.code(status).type('application/json; charset=utf-8').send(body);
}
