import type { Route } from '#platform';

export const ticketsRoutes: Route[] = [];
