import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from '#platform';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 7_411_001;

export class NewerDatabaseError extends Error {}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(FOLDER)) {
    if (!file.endsWith('.sql')) continue;
    migrations[file.replace(/\.sql$/, '')] = {
      up: async (db) => {
        await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

async function refuseNewerDatabase({ owner }: Database): Promise<void> {
  const history = await sql`select from pg_tables where tablename = 'kysely_migration'`.execute(
    owner,
  );
  if (history.rows.length === 0) return;
  const known = await getMigrations();
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(owner);
  if (applied.rows.some(({ name }) => !(name in known))) {
    throw new NewerDatabaseError(
      'This database was upgraded by a newer Stewardry: run that version, or restore a backup.',
    );
  }
}

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  await database.owner.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(turn);
    await refuseNewerDatabase(database);
    await migrateJobQueue({ pgPool: database.ownerPool });
    const db = database.owner.withoutPlugins();
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error as Error;
  });
}
