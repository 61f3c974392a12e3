import { Socket } from 'node:net';
import pg from 'pg';

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const CONNECT_TIMEOUT_MS = 10_000;

const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

// A lost connection also fails its running query, which reports it. Unheard, it ends the process.
function ignoreLostConnection(): void {}

/** Sends the statements of one tick in one write, which wakes the database once. */
class BatchingSocket extends Socket {
  override write(...chunk: [Uint8Array]): boolean {
    this.cork();
    process.nextTick(() => this.uncork());
    return super.write(...chunk);
  }
}

export function createPool(url: string, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'stewardry',
    keepAlive: true,
    stream: () => new BatchingSocket(),
    types,
    ...options,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  return pool;
}
