import type { ArabicFor } from '@stewardry/contract';
import type { books as english } from '../en/books';

export const books: ArabicFor<typeof english> = {
  code: 'الرمز',
  type: 'النوع',
  'type.asset': 'أصل',
  'type.liability': 'التزام',
  'type.equity': 'حقوق ملكية',
  'type.income': 'إيراد',
  'type.expense': 'مصروف',
  'account.add': 'إضافة حساب',
  'account.saved': 'تم حفظ الحساب',
  'account.parent': 'الحساب الرئيسي',
  'account.noParent': 'بلا حساب رئيسي',
  'account.typeFixed': 'الحساب المستخدم لا يتغير نوعه.',
  'account.typeOfParent': 'يأخذ الحساب الفرعي نوع حسابه الرئيسي.',
};
