import { approvalsApi, booksCheckApi, overviewApi, searchApi } from '@stewardry/contract/home';
import { route, type Route } from '#platform';
import { getApprovals } from './approvals';
import { checkBooks } from './books-check';
import { getOverview } from './overview';
import { searchEverything } from './search';

export const homeRoutes: Route[] = [
  route(overviewApi.get, getOverview),
  route(approvalsApi.get, getApprovals),
  route(searchApi.everything, (ctx, { query }) => searchEverything(ctx, query.q)),
  route(booksCheckApi.run, checkBooks),
];
