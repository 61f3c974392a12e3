import type { ImportKind } from '@stewardry/contract/imports';
import type { Db, OrgContext } from '#platform';

const REPORT_EVERY_MS = 500;

export interface Progress {
  done: number;
  total: number;
}

export async function readProgress(
  { db, org, member }: OrgContext,
  kind: ImportKind,
): Promise<Progress> {
  const progress = await db
    .selectFrom('importProgress')
    .select(['done', 'total'])
    .where((eb) => eb.and({ orgId: org.id, memberId: member.id, kind }))
    .executeTakeFirst();
  return progress ?? { done: 0, total: 0 };
}

/** Publishes how far `work` has come, outside its transaction, for as long as it runs. */
export async function withProgress<Result>(
  { services, org, member }: OrgContext,
  kind: ImportKind,
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  const key = { orgId: org.id, memberId: member.id, kind };
  const progress = { done: 0, total: 0 };
  let lastWrite: Promise<unknown> | undefined;
  const write = (query: (db: Db) => Promise<unknown>): void => {
    // A lost report only leaves the progress bar standing, and must not fail the import.
    lastWrite = Promise.resolve(lastWrite)
      .then(() => services.db.transact('write', org.id, query))
      .catch(() => undefined);
  };
  const timer = setInterval(() => {
    write((db) =>
      db
        .insertInto('importProgress')
        .values({ ...key, ...progress })
        .onConflict((taken) => taken.columns(['orgId', 'memberId', 'kind']).doUpdateSet(progress))
        .execute(),
    );
  }, REPORT_EVERY_MS);
  try {
    return await work(progress);
  } finally {
    clearInterval(timer);
    if (lastWrite)
      write((db) =>
        db
          .deleteFrom('importProgress')
          .where((eb) => eb.and(key))
          .execute(),
      );
    await lastWrite;
  }
}
