import { approvalsApi, booksCheckApi, overviewApi, searchApi } from '@stewardry/contract/home';
import { route, type Route } from '#platform';
import { getApprovals } from './approvals';
import { getBooksCheck, startBooksCheck } from './books-check';
import { getOverview } from './overview';
import { searchEverything } from './search';

export const homeRoutes: Route[] = [
  route(overviewApi.get, getOverview),
  route(approvalsApi.get, getApprovals),
  route(searchApi.everything, (ctx, { query }) => searchEverything(ctx, query.q)),
  route(booksCheckApi.get, getBooksCheck),
  route(booksCheckApi.start, startBooksCheck),
];
