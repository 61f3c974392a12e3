import { decimal } from '@stewardry/contract';
import { periodText, type BalanceSummary } from '@stewardry/contract/books';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadCard } from '@/components';
import { useFormat, useSay } from '@/hooks';
import { FigureStrip } from './FigureStrip';

type Result = Partial<Pick<BalanceSummary, 'from' | 'to' | 'income' | 'spending' | 'surplus'>>;

export function ResultCard({
  from,
  to,
  income = '0',
  spending = '0',
  surplus = '0',
}: Result): ReactNode {
  const { t } = useTranslation('books');
  const say = useSay();
  const format = useFormat();
  return (
    <LeadCard
      title={t(decimal(surplus).lt(0) ? 'deficit' : 'surplus')}
      subtitle={periodText({ from, to }, say)}
      figure={format.money(decimal(surplus).abs())}
      action={
        <FigureStrip
          figures={[
            [say('books.section.income'), income],
            [say('books.column.spending'), spending],
          ]}
        />
      }
    />
  );
}
