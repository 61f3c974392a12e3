import { decimal, type DecimalLike } from '@stewardry/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';

interface LineText {
  /** `40 box × 12.60` */
  times: (qty: DecimalLike, unit: string, price: DecimalLike) => string;
  inStock: (onHand: string) => string;
}

export function useLineText(): LineText {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return {
    times: (qty, unit, price) =>
      t('line.times', { qty: format.quantity(qty), unit, price: format.price(price) }),
    inStock: (onHand) =>
      decimal(onHand).eq(0)
        ? t('line.noneInStock')
        : t('line.inStock', { qty: format.quantity(onHand) }),
  };
}
