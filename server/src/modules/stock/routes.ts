import type { Route } from '#platform';

export const stockRoutes: Route[] = [];
