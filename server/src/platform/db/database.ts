import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type Compilable,
  type CompiledQuery,
} from 'kysely';
import pg from 'pg';
import { createPool } from './pool';
import { statementName } from './prepared-statements';
import { queryBuilderOver, type Db, type Send } from './query-builder';
import type { DB } from './tables';

export type { Db };

/** A `read` sees one snapshot throughout, so that the parts of a report agree. */
export type Mode = 'read' | 'write';

export interface Database {
  /** Runs `work` in one transaction that sees the rows of `orgId` alone. */
  transact<Result>(
    mode: Mode,
    orgId: string | null,
    work: (db: Db) => Promise<Result>,
  ): Promise<Result>;
  /** Not bound by row-level security: for migrations and jobs. */
  owner: Db;
  ownerPool: pg.Pool;
  close(): Promise<void>;
}

export class DatabaseUnavailable extends Error {}

const BEGIN: Record<Mode, string> = {
  read: 'begin isolation level repeatable read read only',
  write: 'begin isolation level read committed',
};
const DEADLOCK = '40P01';
const LOST_CONNECTION = /^(08|57P)/;
const MAX_TRIES = 3;
const IDLE_TIMEOUT_MS = 300_000;

const lastWrites = new WeakMap<Db, CompiledQuery[]>();

function reportFailure(error: unknown): never {
  if (error instanceof pg.DatabaseError && !LOST_CONNECTION.test(error.code ?? '')) throw error;
  return reportUnavailable(error);
}

function reportUnavailable(cause: unknown): never {
  throw new DatabaseUnavailable('The database is not answering', { cause });
}

function senderOn(client: pg.PoolClient, isOpen: () => boolean): Send {
  // Statements behind a failed one fail too, and must not hide why.
  let firstFailure: unknown;
  return (text, values) => {
    // By then the connection may be serving another institution.
    if (!isOpen()) throw new Error('A query was sent after its transaction ended');
    const name = statementName(text, values.length);
    return client
      .query({ name, text, values, rowMode: 'array' })
      .catch((error: unknown) => reportFailure((firstFailure ??= error)));
  };
}

async function transactOnce<Result>(
  pool: pg.Pool,
  mode: Mode,
  orgId: string | null,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(reportUnavailable);
  const opening = `${BEGIN[mode]}; set local app.org = ${pg.escapeLiteral(orgId ?? '')}`;
  let open = true;
  let broken = false;
  const send = senderOn(client, () => open);
  const db = queryBuilderOver(send);
  try {
    // The connection is pipelined, so the opening travels with the first query.
    const [, result] = await Promise.all([client.query(opening).catch(reportFailure), work(db)]);
    const written = (lastWrites.get(db) ?? []).map((last) => send(last.sql, [...last.parameters]));
    open = false;
    const committed = client.query('commit').catch(reportFailure);
    // A read has its answer already, and whatever follows on the connection queues behind this.
    if (mode === 'read') committed.catch(() => undefined);
    else if ((await Promise.all([committed, ...written]))[0].command !== 'COMMIT')
      throw new Error('A failed statement went unnoticed');
    return result;
  } catch (error) {
    open = false;
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export function openDatabase(url: string, poolSize = 10): Database {
  const ownerPool = createPool(url, { max: 4 });
  const pool = createPool(url, {
    max: poolSize,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    pipeline: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it
    onConnect: (client) =>
      client.query('set role pg_database_owner; set jit = off; set datestyle = iso'),
  });
  return {
    owner: new Kysely<DB>({
      dialect: new PostgresDialect({ pool: ownerPool }),
      plugins: [new CamelCasePlugin()],
    }),
    ownerPool,
    async transact(mode, orgId, work) {
      for (let tries = 1; ; tries += 1) {
        try {
          return await transactOnce(pool, mode, orgId, work);
        } catch (error) {
          const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!deadlocked || tries === MAX_TRIES) throw error;
        }
      }
    },
    async close() {
      await Promise.all([pool.end(), ownerPool.end()]);
    },
  };
}

/** Sends a write together with the commit, so that locks aren't held for another round trip. */
export function writeAtCommit(db: Db, write: Compilable): void {
  lastWrites.set(db, [...(lastWrites.get(db) ?? []), write.compile()]);
}

/** For a transaction that learns its institution on the way, such as creating or joining one. */
export async function enterOrg(db: Db, orgId: string): Promise<void> {
  await sql`select set_config('app.org', ${orgId}, true)`.execute(db);
}
