import type { Hooks } from '#platform';

export const alertOnSpending: Hooks['afterPosting'] = () => Promise.resolve();
