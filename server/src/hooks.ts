import { alertOnSpending } from '#modules/budget';
import { voidReversedPayables } from '#modules/payables';
import { markReversedPostings } from '#modules/purchases';
import type { Hooks } from '#platform';

export const hooks: Hooks = {
  async afterPosting(ctx, postings) {
    await markReversedPostings(ctx, postings);
    await voidReversedPayables(ctx, postings);
    await alertOnSpending(ctx, postings);
  },
};
