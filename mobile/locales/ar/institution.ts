import type { ArabicFor } from '@stewardry/contract';
import type { institution as english } from '../en/institution';

export const institution: ArabicFor<typeof english> = {
  'picker.title': 'مؤسساتك',
  'picker.empty.title': 'لا توجد مؤسسة بعد',
  'picker.empty.message': 'أنشئ مؤسستك، أو اطلب من مسؤولها أن يدعوك.',
  create: 'إنشاء مؤسسة',
  currency: 'العملة',
  fiscalStartMonth: 'تبدأ السنة المالية في',
  'department.add': 'إضافة قسم',
  'department.edit': 'تعديل القسم',
  'department.manager': 'المدير',
  'department.noManager': 'لم يُعيَّن مدير',
  'department.search': 'ابحث في الأقسام',
  'department.empty.title': 'لا توجد أقسام بعد',
  'department.empty.message': 'للأقسام موازناتها، ويوافق مديروها على الطلبات والإجازات.',
  'member.title': 'عضو',
  'member.role': 'الدور',
  'member.search': 'الاسم أو البريد',
  'member.invite': 'دعوة عضو',
  'member.send': 'إرسال الدعوة',
  'member.invited': 'أُرسلت الدعوة',
  'member.status.invited': 'مدعو',
  'member.status.active': 'نشط',
  'member.status.removed': 'مُزال',
  'member.empty.title': 'لا يوجد أعضاء بعد',
  'member.empty.message': 'ادعُ زملاءك وحدّد دور كل منهم.',
};
