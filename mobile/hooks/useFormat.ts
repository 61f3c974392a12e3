import {
  dayIn,
  daysBetween,
  fiscalYearRange,
  formatAmount,
  formatDay,
  formatMoney,
  formatPrice,
  formatQuantity,
  isolateFigure,
  type Day,
  type DecimalLike,
} from '@stewardry/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/stores/preferences';
import { useMinute } from './useMinute';
import { useOrg } from './useOrg';

export interface Formats {
  /** `$1,284.00` */
  money: (value: DecimalLike, places?: number) => string;
  /** `1,284.00` */
  amount: (value: DecimalLike) => string;
  price: (value: DecimalLike) => string;
  quantity: (value: DecimalLike) => string;
  percent: (value: DecimalLike) => string;
  /** `11 Mar 2027`, or by a date-fns pattern. */
  day: (day: Day, pattern?: string) => string;
  /** `11 Mar`, with the year where it isn't this one. */
  shortDay: (day: Day) => string;
  /** `March 2027` */
  month: (day: Day) => string;
  /** `Sep 2026 – Aug 2027` */
  fiscalYearRange: (year: number) => string;
  /** The institution's calendar day at an instant. */
  dayOf: (instant: string) => Day;
  /** `today at 09:42` */
  instant: (instant: string) => string;
  /** `5 min`, `3 h`, `2 d`, then the day. */
  ago: (instant: string) => string;
}

const clockFormats = new Map<string, Intl.DateTimeFormat>();

function clockTime(instant: string, timeZone: string): string {
  const parts = { hour: '2-digit', minute: '2-digit' } as const;
  const format =
    clockFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { timeZone, ...parts });
  clockFormats.set(timeZone, format);
  return format.format(new Date(instant));
}

/** Figures and dates in the user's language and the institution's currency and time zone. */
export function useFormat(): Formats {
  const { t } = useTranslation();
  const { currency, timeZone, fiscalStartMonth } = useOrg();
  const language = useLanguage();
  const now = useMinute();
  const today = dayIn(timeZone, now);

  const figure = (text: string): string => isolateFigure(text, language);
  const dayOf = (instant: string): Day => dayIn(timeZone, new Date(instant));
  const shortDay = (day: Day): string =>
    formatDay(day, language, day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : undefined);

  return {
    money: (value, places) => figure(formatMoney(value, currency, places)),
    amount: (value) => figure(formatAmount(value, currency)),
    price: (value) => figure(formatPrice(value, currency)),
    quantity: (value) => figure(formatQuantity(value)),
    percent: (value) => figure(`${formatQuantity(value)}%`),
    day: (day, pattern) => formatDay(day, language, pattern),
    shortDay,
    month: (day) => formatDay(day, language, 'MMMM yyyy'),
    fiscalYearRange(year) {
      const { from, to } = fiscalYearRange(year, fiscalStartMonth);
      return [from, to].map((day) => formatDay(day, language, 'MMM yyyy')).join(' – ');
    },
    dayOf,
    instant(instant) {
      const time = clockTime(instant, timeZone);
      const day = dayOf(instant);
      return day === today
        ? t('time.todayAt', { time })
        : t('time.dayAt', { day: shortDay(day), time });
    },
    ago(instant) {
      const minutes = Math.floor((now.getTime() - Date.parse(instant)) / 60_000);
      if (minutes < 1) return t('time.now');
      if (minutes < 60) return t('time.minutes', { minutes });
      if (minutes < 24 * 60) return t('time.hours', { hours: Math.floor(minutes / 60) });
      const days = daysBetween(dayOf(instant), today);
      return days < 7 ? t('time.days', { days }) : shortDay(dayOf(instant));
    },
  };
}
