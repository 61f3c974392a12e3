import { dayIn, type Day } from '@stewardry/contract';

// Every zone lies a whole number of quarter hours from UTC, and fewer than 64.
const QUARTER_HOUR_MS = 900_000;
const FURTHEST_MS = 64 * QUARTER_HOUR_MS;

/**
 * The instant at which a day begins in a time zone. SQL isn't asked: PostgreSQL may lack some names
 * that devices report, such as Asia/Calcutta, and reads CET as having no summer time.
 */
export function startOfDay(timeZone: string, day: Day): string {
  let start = Date.parse(day) + FURTHEST_MS;
  for (let step = FURTHEST_MS; step >= QUARTER_HOUR_MS; step /= 2) {
    if (dayIn(timeZone, new Date(start - step)) >= day) start -= step;
  }
  return new Date(start).toISOString();
}
