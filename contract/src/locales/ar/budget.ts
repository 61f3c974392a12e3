import type { ArabicFor } from '../../core/languages';
import type { budget as english } from '../en/budget';

export const budget: ArabicFor<typeof english> = {
  lineTaken: 'لهذا الحساب والقسم بند في هذه السنة بالفعل. عدّل ذلك البند.',
  nothingToCopy: 'لا يوجد في السنة المالية {{year}} بند تفتقر إليه هذه السنة.',
  'notice.warning': 'استهلك بند {{name}} 90% من موازنته',
  'notice.over': 'تجاوز بند {{name}} موازنته',
  'notice.detail': '{{used, money}} من {{amount, money}}',
  'log.added': 'خصّص {{amount, money}} لبند {{name}} في {{fiscalYear}}',
  'log.revised': 'عدّل بند {{name}} في {{fiscalYear}} إلى {{amount, money}}',
  'log.deleted': 'حذف بند الموازنة {{name}} لسنة {{fiscalYear}}',
  'log.copied': 'نسخ الموازنة إلى {{fiscalYear}} بتغيير نسبته {{percent}}%',
};
