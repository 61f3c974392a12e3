import { decimal, type DecimalLike } from '@stewardry/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';

/** Says how an invoice differs from the goods received, if it does. */
export function useDifferenceText(): (difference: DecimalLike) => string | undefined {
  const { t } = useTranslation('payables');
  const format = useFormat();
  return (value) => {
    const difference = decimal(value);
    if (difference.eq(0)) return undefined;
    const amount = format.money(difference.abs());
    return t(difference.gt(0) ? 'invoice.above' : 'invoice.below', { amount });
  };
}
