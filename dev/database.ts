import pg from 'pg';
import { migrate, NewerDatabaseError } from '../server/src/migrate';
import { openDatabase, type Database } from '../server/src/platform';
import { createDatabase, databaseName, dropDatabase, queryOnce } from './postgres';
import { fillSample } from './sample';
import { StartProblem } from './start-problem';

const NO_SUCH_DATABASE = '3D000';
// Stands on a database that was created here, until its sample is complete.
const UNFINISHED = 'Stewardry is still filling this sample';

async function setComment(url: string, comment: string): Promise<void> {
  const name = pg.escapeIdentifier(databaseName(url));
  await queryOnce(url, `comment on database ${name} is ${pg.escapeLiteral(comment)}`);
}

/** Creates the database if it is missing, or was left half filled. Says whether it did. */
async function createIfNeeded(url: string): Promise<boolean> {
  try {
    const [found] = await queryOnce<{ comment: string | null }>(
      url,
      `select shobj_description(oid, 'pg_database') as comment
       from pg_database where datname = current_database()`,
    );
    if (found?.comment !== UNFINISHED) return false;
    await dropDatabase(url);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
  }
  await createDatabase(url);
  await setComment(url, UNFINISHED);
  return true;
}

/** The development database: created, migrated and, if it has no users, filled with the sample. */
export async function prepareDatabase(url: string): Promise<Database> {
  const created = await createIfNeeded(url).catch((error: NodeJS.ErrnoException) => {
    throw new StartProblem(
      `PostgreSQL can't be used (${error.message || error.code}): start it, or set DATABASE_URL in .env to its address, user and password.`,
    );
  });
  const database = openDatabase(url);
  await migrate(database).catch((error: unknown) => {
    throw error instanceof NewerDatabaseError ? new StartProblem(error.message) : error;
  });
  if (!(await database.owner.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
    console.log('Filling the sample institution. This happens once.');
    await fillSample(database);
  }
  if (created) await setComment(url, '');
  return database;
}
