import type { ArabicFor } from '../../core/languages';
import type { barcodes as english } from '../en/barcodes';

export const barcodes: ArabicFor<typeof english> = {
  notAPicture: 'هذا الملف ليس صورة يمكن قراءتها. استخدم صورة بصيغة JPEG أو PNG أو WebP.',
  tooLarge: 'حجم الصورة أكبر من {{limit}} ميغابايت. استخدم صورة أصغر.',
  tooManyPixels: 'دقة الصورة أعلى من {{limit}} ميغابكسل. استخدم صورة أصغر.',
  tookTooLong: 'تعذّرت قراءة الصورة في الوقت المحدد. أعد المحاولة من مسافة أقرب إلى الباركود.',
};
