import * as z from 'zod';
import { endpoint, out } from '../core';

export const booksCheck = z.object({
  agrees: z.boolean(),
  checkedAt: out.instant,
  entries: z.int(),
  lines: z.int(),
  tests: z.array(
    z.object({
      name: z.enum(['entries', 'numbers', 'totals', 'stock', 'owed']),
      /** A sentence for each disagreement, up to 100. */
      findings: z.array(z.string()),
    }),
  ),
});
export type BooksCheck = z.output<typeof booksCheck>;

export const booksCheckApi = {
  run: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/reports/check',
    access: 'books.keep',
    summary: 'Recompute every kept total from its lines and movements',
    reply: booksCheck,
  }),
};
