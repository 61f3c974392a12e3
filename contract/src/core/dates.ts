import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A business date, `YYYY-MM-DD`. It has no time zone, and sorts and compares as text. */
export type Day = string;

export interface DayRange {
  from: Day;
  to: Day;
}

/** Local noon, so that no clock change moves the day. */
export function dayToDate(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function dateToDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function plusDays(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

export function plusMonths(day: Day, months: number): Day {
  return dateToDay(addMonths(dayToDate(day), months));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function monthEnd(day: Day): Day {
  return plusDays(plusMonths(monthStart(day), 1), -1);
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day in a time zone at an instant. */
export function dayIn(timeZone: string, instant: Date): Day {
  let format = dayFormats.get(timeZone);
  if (!format) {
    const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    format = new Intl.DateTimeFormat('en-US', { timeZone, ...parts });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  // PostgreSQL reads a bare offset such as +03:00 with the opposite sign, so only names pass.
  if (!/^[A-Za-z][\w+/-]*$/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** A fiscal year is named by the calendar year in which it starts. */
export function fiscalYearOf(day: Day, startMonth: number): number {
  const year = Number(day.slice(0, 4));
  return Number(day.slice(5, 7)) >= startMonth ? year : year - 1;
}

export function fiscalYearRange(year: number, startMonth: number): DayRange {
  const from = `${year}-${String(startMonth).padStart(2, '0')}-01`;
  return { from, to: plusDays(plusMonths(from, 12), -1) };
}
