import type { ArabicFor } from '../../core/languages';
import type { institution as english } from '../en/institution';

export const institution: ArabicFor<typeof english> = {
  notACurrency: 'اختر رمز عملة من ثلاثة أحرف، مثل USD.',
  notATimeZone: 'اختر منطقة زمنية باسمها، مثل Asia/Riyadh.',
  departmentNameTaken: 'يوجد قسم آخر بهذا الاسم.',
  alreadyInvited: 'صاحب هذا البريد عضو بالفعل أو سبقت دعوته.',
  badInvitation: 'هذه الدعوة غير صالحة لبريدك. اطلب دعوة جديدة.',
  'invitation.subject': 'انضم إلى {{institution}} على Stewardry',
  'invitation.body': 'دعاك {{inviter}} إلى {{institution}} بدور {{role, message}}.',
  'invitation.action': 'قبول الدعوة',
  'log.created': 'أنشأ {{name}}',
  'log.invited': 'دعا {{email}} بدور {{role, message}}',
  'log.joined': 'انضم بدور {{role, message}}',
  'log.departmentAdded': 'أضاف قسم {{name}}',
  'log.departmentChanged': 'عدّل قسم {{name}}',
};
