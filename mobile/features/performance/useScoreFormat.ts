import { periodEnd, type Score } from '@stewardry/contract/performance';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';

interface ScoreFormats {
  /** `March 2027`, or `Mar – May 2027` */
  period: (score: Pick<Score, 'period' | 'periodStart'>) => string;
  /** `15 of 20 lessons` */
  result: (score: Score) => string;
}

export function useScoreFormat(): ScoreFormats {
  const { t } = useTranslation('performance');
  const format = useFormat();
  return {
    period({ period, periodStart: start }) {
      if (period === 'monthly') return format.month(start);
      const end = periodEnd(start, period);
      const sameYear = start.slice(0, 4) === end.slice(0, 4);
      return `${format.day(start, sameYear ? 'MMM' : 'MMM yyyy')} – ${format.day(end, 'MMM yyyy')}`;
    },
    result: ({ value, target, unit }) =>
      t('score.ofTarget', { value: format.quantity(value), target: format.quantity(target), unit }),
  };
}
