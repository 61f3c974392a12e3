import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

export const notification = z.object({
  id: out.id,
  memberId: out.id,
  /** The key of its text, such as `stock.notice.low`. */
  kind: z.string(),
  text: z.string(),
  detail: z.string().nullable(),
  /** The app's address of the record. */
  link: z.string(),
  read: z.boolean(),
  at: out.instant,
});
export type Notification = z.output<typeof notification>;

export const notificationQuery = listQuery.extend({ read: field.flag.optional() });
export type NotificationQuery = z.output<typeof notificationQuery>;

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/notifications',
    access: 'member',
    summary: 'List your notifications, newest first',
    query: notificationQuery,
    reply: pageOf(notification),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/notifications/:id',
    access: 'member',
    summary: 'Read one of your notifications',
    reply: notification,
  }),
  mark: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/notifications/:id',
    access: 'member',
    summary: 'Mark a notification read or unread',
    body: z.object({ read: z.boolean() }),
    reply: notification,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/notifications/read-all',
    access: 'member',
    summary: 'Mark all your notifications read',
    reply: out.nothing,
  }),
};
