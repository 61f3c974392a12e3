import type { Route } from '#platform';

export const budgetRoutes: Route[] = [];
