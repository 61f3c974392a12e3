import { decimal, type DecimalLike } from '@stewardry/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';
import { isolateArabic } from '@/locales/direction';
import { useRightToLeft } from '@/stores/preferences';

interface LineText {
  /** `40 box × 12.60` */
  times: (qty: DecimalLike, unit: string, price: DecimalLike) => string;
  inStock: (onHand: string) => string;
}

export function useLineText(): LineText {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const rightToLeft = useRightToLeft();
  return {
    times: (qty, unit, price) =>
      t('line.times', {
        qty: format.quantity(qty),
        unit: rightToLeft ? unit : isolateArabic(unit),
        price: format.price(price),
      }),
    inStock: (onHand) =>
      decimal(onHand).eq(0)
        ? t('line.noneInStock')
        : t('line.inStock', { qty: format.quantity(onHand) }),
  };
}
