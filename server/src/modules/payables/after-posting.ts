import type { Hooks } from '#platform';

export const voidReversedPayables: Hooks['afterPosting'] = () => Promise.resolve();
