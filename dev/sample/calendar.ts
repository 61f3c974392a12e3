import { dayToDate, type Day } from '@stewardry/contract';
import type { Clock } from '../../server/src/platform';
import type { College } from './college';

const MINUTE_MS = 60_000;
const BEFORE_NOON_MS = 210 * MINUTE_MS;
const BETWEEN_EVENTS_MS = 7 * MINUTE_MS;

export interface Calendar extends Clock {
  on: College['on'];
  play: () => Promise<void>;
}

/** A clock that lives through the college's past, so that each record bears its own day. */
export function sampleCalendar(firstDay: Day, today: Day): Calendar {
  const plans = new Map<Day, (() => Promise<unknown>)[]>();
  const morningOf = (day: Day): number => dayToDate(day).getTime() - BEFORE_NOON_MS;
  let time = morningOf(firstDay);
  return {
    now: () => new Date(Math.min((time += 1), Date.now())),
    on: (day, happen) => plans.set(day, [...(plans.get(day) ?? []), happen]),
    async play() {
      // An event may plan later ones, so the next day is looked up each time.
      for (let day = firstDay; day <= today; day = [...plans.keys()].sort()[0] ?? '9999') {
        const events = plans.get(day) ?? [];
        plans.delete(day);
        time = Math.max(time, morningOf(day));
        for (const happen of events) {
          await happen();
          time += BETWEEN_EVENTS_MS;
        }
      }
    },
  };
}
