// A check reads every line and movement, so it runs as a job and no request waits for it.
import { translate, type MessageKey, type MessageParams } from '@stewardry/contract';
import {
  BOOKS_TESTS,
  type BooksCheck,
  type BooksCheckState,
  type BooksTest,
} from '@stewardry/contract/home';
import type { Task } from 'graphile-worker';
import { checkJournal } from '#modules/books';
import { checkPayables } from '#modules/payables';
import { checkStock, checkStockUse } from '#modules/stock';
import { queueJob, type Dependencies, type OrgContext, type OrgRecords } from '#platform';

export const CHECK_BOOKS = 'check_books';
const MAX_TRIES = 3;
const GIVEN_UP_AFTER_MS = 600_000;

type Finding = { key: MessageKey; params: MessageParams };
type Outcome = Pick<BooksCheck, 'checkedAt' | 'entries' | 'lines'> & {
  findings: Record<BooksTest, Finding[]>;
};

async function recompute(records: OrgRecords, now: Date): Promise<Outcome> {
  const [journal, levels, use, owed] = await Promise.all([
    checkJournal(records),
    checkStock(records),
    checkStockUse(records),
    checkPayables(records),
  ]);
  const each = (key: MessageKey, rows: readonly MessageParams[]): Finding[] =>
    rows.map((params) => ({ key, params }));
  const wrongLevels = levels.flatMap((level) =>
    each(level.warehouseName === null ? 'home.wrongStock' : 'home.wrongLevel', [{ ...level }]),
  );
  return {
    checkedAt: now.toISOString(),
    entries: journal.entries,
    lines: journal.lines,
    findings: {
      entries: each('home.unbalanced', journal.unbalancedEntries),
      numbers: each('home.numberGap', journal.numberGaps),
      totals: each('home.wrongTotal', journal.wrongTotals),
      stock: [...wrongLevels, ...each('home.wrongUse', use)],
      owed: each('home.wrongOwed', owed),
    },
  };
}

export function checkBooksTask({ db: database, clock }: Dependencies): Task {
  return async (payload) => {
    const org = payload as OrgRecords['org'];
    const outcome = await database.transact('read', org.id, (db) =>
      recompute({ db, org }, clock.now()),
    );
    await database.transact('write', org.id, (db) =>
      db
        .updateTable('booksChecks')
        .set({ askedAt: null, outcome: JSON.stringify(outcome) })
        .where('orgId', '=', org.id)
        .execute(),
    );
  };
}

function inWords({ language, org }: OrgContext, { findings, ...scope }: Outcome): BooksCheck {
  const tests = BOOKS_TESTS.map((name) => ({
    name,
    title: translate(language, `home.check.${name}`),
    findings: findings[name].map(({ key, params }) =>
      translate(language, key, { currency: org.currency, ...params }),
    ),
  }));
  return { ...scope, tests, agrees: tests.every((test) => test.findings.length === 0) };
}

export async function getBooksCheck(ctx: OrgContext): Promise<BooksCheckState> {
  const stored = await ctx.db
    .selectFrom('booksChecks')
    .select(['askedAt', 'outcome'])
    .where('orgId', '=', ctx.org.id)
    .executeTakeFirst();
  const { askedAt, outcome } = stored ?? {};
  return {
    running: askedAt ? ctx.now.getTime() - Date.parse(askedAt) < GIVEN_UP_AFTER_MS : false,
    latest: outcome ? inWords(ctx, outcome as Outcome) : null,
  };
}

/** Whoever asks while a check is running shares that one. */
export async function startBooksCheck(ctx: OrgContext): Promise<BooksCheckState> {
  const { db, org, now } = ctx;
  // Locks the row, so that of two who ask at once, one starts the job.
  await db
    .insertInto('booksChecks')
    .values({ orgId: org.id })
    .onConflict((row) => row.column('orgId').doUpdateSet({ orgId: org.id }))
    .execute();
  const state = await getBooksCheck(ctx);
  if (state.running) return state;
  await db.updateTable('booksChecks').set({ askedAt: now }).where('orgId', '=', org.id).execute();
  await queueJob(db, CHECK_BOOKS, { id: org.id }, MAX_TRIES);
  return { ...state, running: true };
}
