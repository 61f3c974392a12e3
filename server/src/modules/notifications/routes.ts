import { notificationsApi } from '@stewardry/contract/notifications';
import { route, type Route } from '#platform';
import { getNotification, listNotifications, markAllRead, markNotification } from './inbox';

export const notificationsRoutes: Route[] = [
  route(notificationsApi.list, (ctx, { query }) => listNotifications(ctx, query)),
  route(notificationsApi.get, (ctx, { params }) => getNotification(ctx, params.id)),
  route(notificationsApi.mark, (ctx, { params, body }) =>
    markNotification(ctx, params.id, body.read),
  ),
  route(notificationsApi.markAllRead, markAllRead),
];
