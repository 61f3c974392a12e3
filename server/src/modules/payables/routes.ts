import type { Route } from '#platform';

export const payablesRoutes: Route[] = [];
