import type { Hooks } from '#platform';

export const markReversedPostings: Hooks['afterPosting'] = () => Promise.resolve();
