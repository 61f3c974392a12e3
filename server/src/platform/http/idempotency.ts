import { field } from '@stewardry/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import * as z from 'zod';
import type { UserContext } from '../context';
import { writeAtCommit } from '../db/database';
import { conflict } from '../refusal';
import { sha256 } from '../secrets';
import { checked } from './input';

const keyHeader = z.object({ 'idempotency-key': field.text(200).optional() });

/**
 * Runs a write once for each `Idempotency-Key`, and gives a retry the first reply. The key is
 * stored in the write's own transaction, so the two commit together or not at all.
 */
export async function writeOnce(
  { db, user, now }: UserContext,
  request: FastifyRequest,
  content: unknown,
  write: () => Promise<string>,
): Promise<string> {
  const key = checked(keyHeader, request.headers, undefined, 400)['idempotency-key'];
  if (key === undefined) return write();

  const requestHash = sha256(JSON.stringify([request.method, request.url, content]));
  // A retry that overtakes the first try waits here until that one has ended.
  const turn = sql`select pg_advisory_xact_lock(hashtextextended(${user.id + key}, 0))`.execute(db);
  const stored = db
    .selectFrom('idempotentWrites')
    .select(['requestHash', 'reply'])
    .where('userId', '=', user.id)
    .where('key', '=', key)
    .executeTakeFirst();
  const [, earlier] = await Promise.all([turn, stored]);
  if (earlier) {
    if (!earlier.requestHash.equals(requestHash)) throw conflict('common.keyReused');
    return earlier.reply;
  }

  const reply = await write();
  const record = { userId: user.id, key, requestHash, reply, createdAt: now };
  writeAtCommit(db, db.insertInto('idempotentWrites').values(record));
  return reply;
}
