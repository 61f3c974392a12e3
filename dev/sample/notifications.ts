import { plusDays, ROLES } from '@stewardry/contract';
import { notificationsApi } from '@stewardry/contract/notifications';
import type { College } from './college';

/** Leaves only the last two days' notifications unread. */
export function readOldNotifications({ as, on, today }: College): Promise<void> {
  for (const role of ROLES) on(plusDays(today, -2), () => as[role](notificationsApi.markAllRead));
  return Promise.resolve();
}
