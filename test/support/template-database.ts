import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { databaseName, throwawayDatabase } from '../../dev/postgres';
import { buildServer } from '../../scripts/build-server';

// Migrates once, for each test file to copy, and builds the server for tests that need its process.
export default async function setUp({ provide }) {
  const template = await throwawayDatabase();
  const build = resolve('.cache', databaseName(template.url));
  await buildServer(`${build}/server`);
  provide('templateDatabase', databaseName(template.url));
  provide('serverProgram', `${build}/server/main.js`);
  return () => Promise.all([template.drop(), rm(build, { recursive: true })]);
}
