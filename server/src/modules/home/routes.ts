import type { Route } from '#platform';

export const homeRoutes: Route[] = [];
