import type { ArabicFor } from '@stewardry/contract';
import type { barcodes as english } from '../en/barcodes';

export const barcodes: ArabicFor<typeof english> = {
  scan: 'مسح باركود',
  takePhoto: 'التقاط صورة',
  choosePhoto: 'اختيار صورة',
  reading: 'تجري قراءة الباركود…',
  'start.title': 'اعثر على الصنف بالباركود',
  'start.message': 'املأ الصورة بالباركود وثبّت يدك. يعمل القارئ اليدوي في المربع أعلاه.',
  search: 'رمز الصنف أو الاسم أو الباركود',
  'denied.title': 'الكاميرا غير مسموح بها',
  'denied.message': 'ابحث برمز الصنف هنا، أو اسمح بالكاميرا من إعدادات جهازك للمسح.',
  'noBarcode.title': 'لا يوجد باركود في هذه الصورة',
  'noBarcode.message': 'اقترب أكثر وتجنّب الوهج ثم أعد المحاولة.',
  'unknown.title': 'لا يوجد صنف بهذا الباركود',
  'unknown.add': 'إضافة صنف جديد',
  'unknown.attach': 'ربطه بصنف',
  'attach.replace.title': 'هل تريد استبدال الباركود؟',
  'attach.replace.message': 'للصنف {{name}} الباركود {{barcode}}، ولن يدل عليه بعد الآن.',
  'attach.replace.confirm': 'استبدال',
  'attach.done': 'تم ربط الباركود',
  'labels.title': 'ملصقات الأصناف',
};
