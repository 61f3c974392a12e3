import type { Route } from '#platform';

export const performanceRoutes: Route[] = [];
