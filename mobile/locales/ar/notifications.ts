import type { ArabicFor } from '@stewardry/contract';
import type { notifications as english } from '../en/notifications';

export const notifications: ArabicFor<typeof english> = {
  bell: 'الإشعارات، غير المقروء: {{unread}}',
  open: 'فتح',
  unread: 'غير المقروءة',
  markRead: 'تحديد كمقروء',
  markUnread: 'تحديد كغير مقروء',
  markAllRead: 'تحديد الكل كمقروء',
  allRead: 'لا جديد لديك',
  'empty.title': 'لا توجد إشعارات بعد',
  'empty.message': 'ستظهر هنا القرارات والتوريدات والتنبيهات التي تخصك.',
};
