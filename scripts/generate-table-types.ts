// Writes the tables' TypeScript types from the migrations. With --verify, only compares them.
import { fileURLToPath } from 'node:url';
import { generate, PostgresDialect } from 'kysely-codegen';
import { throwawayDatabase } from '../dev/postgres';
import { openDatabase } from '../server/src/platform';

const { url, drop } = await throwawayDatabase();
const database = openDatabase(url);
try {
  await generate({
    db: database.owner.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    outFile: fileURLToPath(new URL('../server/src/platform/db/tables.ts', import.meta.url)),
    includePattern: 'public.*',
    camelCase: true,
    typeMapping: { timestamptz: 'Instant' },
    customImports: { Instant: './column-types' },
    verify: process.argv.includes('--verify'),
  });
} finally {
  await database.close();
  await drop();
}
