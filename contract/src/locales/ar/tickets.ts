import type { ArabicFor } from '../../core/languages';
import type { tickets as english } from '../en/tickets';

export const tickets: ArabicFor<typeof english> = {
  adminsMove: 'بدء التذاكر وحلّها من عمل المسؤولين. سنخبرك حين تتغير حالة تذكرتك.',
  notEditable: 'لا يمكن تعديل تذكرة محلولة أو مغلقة.',
  'wrongMove.open': 'هذه التذكرة مفتوحة، وخطوتها التالية بدء العمل عليها.',
  'wrongMove.in_progress': 'هذه التذكرة قيد التنفيذ، وخطوتها التالية حلّها.',
  'wrongMove.resolved': 'هذه التذكرة محلولة، ويمكن إغلاقها أو إعادة فتحها.',
  'wrongMove.closed': 'هذه التذكرة مغلقة. إن عادت المشكلة فافتح تذكرة جديدة.',
  'priority.low': 'أولوية منخفضة',
  'priority.medium': 'أولوية متوسطة',
  'priority.high': 'أولوية عالية',
  'notice.raised': 'تذكرة جديدة: {{subject}}',
  'notice.raised.detail': '{{number}} · {{author}} · {{priority, message}}',
  'notice.open': 'أُعيد فتح التذكرة: {{subject}}',
  'notice.in_progress': 'بدأ العمل على التذكرة: {{subject}}',
  'notice.resolved': 'حُلّت التذكرة: {{subject}}',
  'notice.closed': 'أُغلقت التذكرة: {{subject}}',
  'notice.mover': '{{number}} · {{mover}}',
  'notice.note': '{{mover}}: {{note}}',
};
