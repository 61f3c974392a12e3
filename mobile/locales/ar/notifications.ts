import type { ArabicFor } from '@stewardry/contract';
import type { notifications as english } from '../en/notifications';

export const notifications: ArabicFor<typeof english> = {
  bell: 'الإشعارات، غير المقروء: {{unread}}',
  open: 'فتح',
  what: 'الإشعار',
  details: 'التفاصيل',
  when: 'الوقت',
  new: 'جديد',
  marking: 'تغيير حالة القراءة',
  unread: 'غير المقروءة',
  markRead: 'تعليم كمقروء',
  markUnread: 'غير مقروء',
  markAllRead: 'تعليم الكل كمقروء',
  'empty.title': 'لا توجد إشعارات بعد',
  'empty.message': 'ستظهر هنا القرارات والتوريدات والتنبيهات التي تخصك.',
};
