import type { ArabicFor } from '../../core/languages';
import type { suppliers as english } from '../en/suppliers';

export const suppliers: ArabicFor<typeof english> = {
  'log.added': 'أضاف المورّد {{name}}',
  'log.changed': 'عدّل المورّد {{name}}',
};
