import type { Route } from '#platform';

export const peopleRoutes: Route[] = [];
