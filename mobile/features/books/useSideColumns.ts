import { decimal } from '@stewardry/contract';
import { useTranslation } from 'react-i18next';
import type { Column } from '@/components';
import { useFormat } from '@/hooks';

const SIDES = ['debit', 'credit'] as const;

/** Debit and Credit as two columns of a table, and as one marked figure on a phone. */
export function useSideColumns<Line extends { debit: string; credit: string }>(): Column<Line>[] {
  const { t } = useTranslation('books');
  const format = useFormat();
  return SIDES.map((side) => {
    const cell = (line: Line): string =>
      decimal(line[side]).eq(0) ? '' : format.amount(line[side]);
    const phoneCell = (line: Line): string =>
      cell(line) && t(`${side}.marked`, { amount: cell(line) });
    return { title: t(side), slot: 'value', cell, phoneCell };
  });
}
