import { plusDays, toLatinDigits, type Day } from '@stewardry/contract';
import type { DateOrder } from '@stewardry/contract/imports';
import * as z from 'zod';
import { plainName, type Cell } from './header';
import type { Readings } from './numbers';

const MONTH_NAMES = [
  'January|Jan|يناير|كانون الثاني',
  'February|Feb|فبراير|شباط',
  'March|Mar|مارس|آذار',
  'April|Apr|أبريل|نيسان',
  'May|مايو|أيار',
  'June|Jun|يونيو|حزيران',
  'July|Jul|يوليو|تموز',
  'August|Aug|أغسطس|آب',
  'September|Sep|Sept|سبتمبر|أيلول',
  'October|Oct|أكتوبر|تشرين الأول',
  'November|Nov|نوفمبر|تشرين الثاني',
  'December|Dec|ديسمبر|كانون الأول',
].map((names) => names.split('|').map(plainName));

const EXCEL_DAY_ZERO = '1899-12-30';
const SHORT_YEARS_AHEAD = 10;
const MAX_LENGTH = 60;
const TIME_OF_DAY = /(?:T|,? +)\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[AP]M|[صم]|Z|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const calendarDay = z.iso.date();

function dayOf(today: Day, year = '', month = '', dayOfMonth = ''): Day | undefined {
  const latest = Number(today.slice(0, 4)) + SHORT_YEARS_AHEAD;
  const fullYear = year.length === 2 ? latest - ((latest - Number(year)) % 100) : year;
  const monthNumber = /^\d+$/.test(month)
    ? month
    : String(MONTH_NAMES.findIndex((names) => names.includes(plainName(month))) + 1);
  const day = `${fullYear}-${monthNumber.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return calendarDay.safeParse(day).data;
}

const PLAIN_FORMS = [
  /^(?<year>\d{4})[-/. ]+(?<month>\d\d?|\p{L}+)[-/. ]+(?<day>\d\d?)\.?$/u,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>\p{L}[\p{L} ]+?)[-/., ]*(?<year>\d{4}|\d\d)$/u,
  /^(?<month>\p{L}+)[-/. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+(?<year>\d{4}|\d\d)$/u,
];

function readPlainDay(text: string, today: Day): Day | undefined {
  const serial = /^(\d{5})(?:[.,]\d+)?$/.exec(text)?.[1];
  if (serial !== undefined) return plusDays(EXCEL_DAY_ZERO, Number(serial));
  const parts = PLAIN_FORMS.map((form) => form.exec(text)?.groups).find(Boolean);
  return parts && dayOf(today, parts.year, parts.month, parts.day);
}

/** `03/04/2027` has two readings that differ, `31/01/2027` has one, and `2027-01-31` two that agree. */
export function readDay(cell: Cell, today: Day): Readings<DateOrder> {
  if (String(cell).length > MAX_LENGTH) return {};
  const text = toLatinDigits(String(cell).normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '');
  const [, first, second, year] = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)$/.exec(text) ?? [];
  if (year !== undefined) {
    return {
      dayFirst: dayOf(today, year, second, first),
      monthFirst: dayOf(today, year, first, second),
    };
  }
  const day = readPlainDay(text, today);
  return { dayFirst: day, monthFirst: day };
}
