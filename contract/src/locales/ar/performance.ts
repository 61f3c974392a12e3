import type { ArabicFor } from '../../core/languages';
import type { performance as english } from '../en/performance';

export const performance: ArabicFor<typeof english> = {
  periodFrozen: 'لهذا المؤشر تقييمات، فلا تتغير فترته. أرشفه وعرّف مؤشرًا جديدًا.',
  scoredTwice: 'اذكر كل موظف مرة واحدة فقط.',
  ownScore: 'يجب أن يقيّمك شخص آخر.',
  notYourTeam: 'يمكنك تقييم موظفي الأقسام التي تديرها فقط.',
  'log.kpiAdded': 'عرّف المؤشر {{name}}',
  'log.kpiChanged': 'عدّل المؤشر {{name}}',
};
