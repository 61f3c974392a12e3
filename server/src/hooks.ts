import type { Hooks } from '#platform';

const postingListeners: Hooks['afterPosting'][] = [];

export const hooks: Hooks = {
  async afterPosting(ctx, postings) {
    for (const listener of postingListeners) await listener(ctx, postings);
  },
};
