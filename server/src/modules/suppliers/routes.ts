import type { Route } from '#platform';

export const suppliersRoutes: Route[] = [];
