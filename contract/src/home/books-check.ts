import * as z from 'zod';
import { endpoint, out, type Report } from '../core';

export const BOOKS_TESTS = ['entries', 'numbers', 'totals', 'stock', 'owed'] as const;
export type BooksTest = (typeof BOOKS_TESTS)[number];

export const booksCheck = z.object({
  agrees: z.boolean(),
  checkedAt: out.instant,
  entries: z.int(),
  lines: z.int(),
  tests: z.array(
    z.object({
      name: z.enum(BOOKS_TESTS),
      title: z.string(),
      /** A sentence for each disagreement, up to 100. */
      findings: z.array(z.string()),
    }),
  ),
});
export type BooksCheck = z.output<typeof booksCheck>;

export const booksCheckState = z.object({ running: z.boolean(), latest: booksCheck.nullable() });
export type BooksCheckState = z.output<typeof booksCheckState>;

export const booksCheckApi = {
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/check',
    access: 'books.keep',
    summary: 'The latest check of the books, and whether another is running',
    reply: booksCheckState,
  }),
  start: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/reports/check',
    access: 'books.keep',
    summary: 'Start recomputing every kept total from its lines and movements',
    status: 202,
    reply: booksCheckState,
  }),
};

export const booksCheckReport: Report<typeof booksCheckApi.get> = {
  endpoint: booksCheckApi.get,
  title: 'home.check.title',
  tabulate: ({ latest }, say) => ({
    subtitle: latest
      ? say('home.check.scope', { entries: latest.entries, lines: latest.lines })
      : undefined,
    columns: [
      { title: say('home.check.test'), kind: 'text' },
      { title: say('home.check.result'), kind: 'text' },
      { title: say('home.check.checkedAt'), kind: 'text' },
    ],
    rows: (latest?.tests ?? []).flatMap(({ title, findings }) =>
      (findings.length > 0 ? findings : [say('home.check.agrees')]).map((result) => ({
        cells: [title, result, latest?.checkedAt.slice(0, 16).replace('T', ' ') ?? null],
      })),
    ),
  }),
};
