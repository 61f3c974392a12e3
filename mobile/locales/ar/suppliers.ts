import type { ArabicFor } from '@stewardry/contract';
import type { suppliers as english } from '../en/suppliers';

export const suppliers: ArabicFor<typeof english> = {
  supplier: 'المورّد',
  add: 'إضافة مورّد',
  edit: 'تعديل المورّد',
  contactName: 'مسؤول التواصل',
  email: 'البريد الإلكتروني',
  'email.hint': 'تُرسل أوامر الشراء إلى هذا العنوان.',
  phone: 'الهاتف',
  address: 'العنوان',
  taxNumber: 'الرقم الضريبي',
  terms: 'مهلة السداد بالأيام',
  'terms.hint': 'من تاريخ الفاتورة. تُحسب {{days}} إن تُركت فارغة.',
};
