import type { Route } from '#platform';

export const purchasesRoutes: Route[] = [];
