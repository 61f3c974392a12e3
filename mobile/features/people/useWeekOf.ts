import { dayToDate, plusDays, type Day, type Language } from '@stewardry/contract';
import { useLanguage } from '@/stores/preferences';

export const DAYS_IN_WEEK = 7;

const MONDAY = 1;
const SATURDAY = 6;
const FIRST_WEEKDAY: Record<Language, number> = { en: MONDAY, ar: SATURDAY };

/** Gives the seven days around a day, starting where the user's language starts a week. */
export function useWeekOf(): (day: Day) => Day[] {
  const firstWeekday = FIRST_WEEKDAY[useLanguage()];
  return (day) => {
    const place = (dayToDate(day).getDay() - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK;
    return Array.from({ length: DAYS_IN_WEEK }, (_, index) => plusDays(day, index - place));
  };
}
