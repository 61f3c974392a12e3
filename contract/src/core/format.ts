import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { minorUnitOf } from './currencies';
import { dayToDate, type Day } from './dates';
import { decimal, fixed, priceText, type DecimalLike } from './decimal';
import type { Language } from './languages';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, ar };

// Grouped as text: Intl.NumberFormat on phones would pass the value through a float.
function grouped(plain: string): string {
  const [whole = '', fraction] = plain.split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',').replace('-', '−');
  return fraction === undefined ? digits : `${digits}.${fraction}`;
}

const currencySigns = new Map<string, string>();

function currencySign(currency: string): string {
  let sign = currencySigns.get(currency);
  if (sign === undefined) {
    const zero = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
    sign = zero.replace(/[\d.]/g, '');
    currencySigns.set(currency, sign);
  }
  return sign;
}

/** For columns of figures: `1,284.00`. */
export function formatAmount(value: DecimalLike, currency: string): string {
  return grouped(fixed(value, minorUnitOf(currency)));
}

/** With the currency's sign: `$1,284.00`. */
export function formatMoney(
  value: DecimalLike,
  currency: string,
  places: number = minorUnitOf(currency),
): string {
  return grouped(fixed(value, places)).replace(/^−?/, (minus) => minus + currencySign(currency));
}

export function formatPrice(value: DecimalLike, currency: string): string {
  return grouped(priceText(value, minorUnitOf(currency)));
}

export function formatQuantity(value: DecimalLike): string {
  return grouped(decimal(value).toFixed());
}

/** `pattern` is a date-fns pattern. */
export function formatDay(day: Day, language: Language, pattern = 'd MMM yyyy'): string {
  // Arabic has no customary short month names.
  const spelled = language === 'ar' ? pattern.replace(/\bMMM\b/, 'MMMM') : pattern;
  return format(dayToDate(day), spelled, { locale: DATE_LOCALES[language] });
}

/** Keeps a sign or symbol on its side of the digits within Arabic text. */
export function isolateFigure(figure: string, language: Language): string {
  return language === 'ar' ? `\u2066${figure}\u2069` : figure;
}
