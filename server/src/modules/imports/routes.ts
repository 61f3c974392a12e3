import type { Route } from '#platform';

export const importsRoutes: Route[] = [];
