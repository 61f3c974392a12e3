// Code names things in camel case, and the database in snake case. Kysely's own plugin for that
// copies every query's tree and every row, which costs a page of a list a tenth of its time.
import {
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PostgresPoolClient,
  type QueryCompiler,
} from 'kysely';
import type pg from 'pg';
import type { DB } from './tables';

export type Db = Kysely<DB>;
export type Send = (text: string, values: unknown[]) => Promise<pg.QueryArrayResult>;

function remembering(rename: (name: string) => string): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => {
    const renamed = known.get(name) ?? rename(name);
    known.set(name, renamed);
    return renamed;
  };
}

const snakeCase = remembering((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
const camelCase = remembering((name) =>
  name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(snakeCase(identifier));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

function withNamedColumns({ command, rowCount, fields, rows }: pg.QueryArrayResult): object {
  const names = fields.map(({ name }) => camelCase(name));
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  const named = rows.map((values: unknown[]) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
  return { command, rowCount, rows: named };
}

/** Queries on one connection, which all may be under way at once. */
export function queryBuilderOver(send: Send): Db {
  const query = (text: string, values: unknown[]): Promise<object> =>
    send(text, values).then(withNamedColumns);
  const connection = { query, release: () => undefined } as unknown as PostgresPoolClient;
  const pool = { connect: () => Promise.resolve(connection), end: () => Promise.resolve() };
  return new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool }) });
}
