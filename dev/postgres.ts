import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { migrate } from '../server/src/migrate';
import { openDatabase } from '../server/src/platform';

const ENV_FILE = new URL('../.env', import.meta.url);
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

export const DATABASE_URL: string =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/stewardry_dev';

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same server. */
export function siblingDatabase(name: string, url: string = DATABASE_URL): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(url: string, template = 'template0'): Promise<void> {
  const [name, source] = [databaseName(url), template].map(pg.escapeIdentifier);
  await queryOnce(
    siblingDatabase('postgres', url),
    `create database ${name} template ${source} encoding 'UTF8'`,
  );
}

export async function dropDatabase(url: string): Promise<void> {
  const name = pg.escapeIdentifier(databaseName(url));
  await queryOnce(siblingDatabase('postgres', url), `drop database if exists ${name} with (force)`);
}

export interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** A new database beside the development one: a copy of `template`, or else freshly migrated. */
export async function throwawayDatabase(template?: string): Promise<ThrowawayDatabase> {
  const url = siblingDatabase(`stewardry_throwaway_${randomBytes(6).toString('hex')}`);
  const drop = (): Promise<void> => dropDatabase(url);
  await createDatabase(url, template);
  if (template !== undefined) return { url, drop };

  const database = openDatabase(url);
  await migrate(database)
    .finally(() => database.close())
    .catch(async (error: unknown) => {
      await drop();
      throw error;
    });
  return { url, drop };
}
