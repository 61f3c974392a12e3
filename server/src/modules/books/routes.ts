import type { Route } from '#platform';

export const booksRoutes: Route[] = [];
