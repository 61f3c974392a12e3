import type { Route } from '#platform';

export const barcodesRoutes: Route[] = [];
