import { monthStart } from '@stewardry/contract';
import type { Attendance, LeaveDates } from '@stewardry/contract/people';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';

const MINUTES_IN_HOUR = 60;

interface PeopleFormats {
  /** `3 – 5 Mar` */
  dates: (dates: LeaveDates) => string;
  /** `22:00 – 06:00 next day`, or blank without times. */
  shift: (times: Pick<Attendance, 'checkIn' | 'checkOut'>) => string;
  /** `7 h 30 min` */
  hours: (hours: string) => string;
}

export function usePeopleFormat(): PeopleFormats {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  return {
    dates({ fromDate, toDate }) {
      if (fromDate === toDate) return format.shortDay(toDate);
      const sameMonth = monthStart(fromDate) === monthStart(toDate);
      return fromDate.slice(0, 4) === toDate.slice(0, 4)
        ? `${format.day(fromDate, sameMonth ? 'd' : 'd MMM')} – ${format.shortDay(toDate)}`
        : `${format.day(fromDate)} – ${format.day(toDate)}`;
    },
    shift({ checkIn, checkOut }) {
      if (checkIn && checkOut) {
        return t(checkOut < checkIn ? 'shift.overnight' : 'shift.whole', { checkIn, checkOut });
      }
      if (checkIn) return t('shift.in', { checkIn });
      return checkOut ? t('shift.out', { checkOut }) : '';
    },
    hours(hours) {
      const all = Math.round(Number(hours) * MINUTES_IN_HOUR);
      const minutes = all % MINUTES_IN_HOUR;
      const whole = t('common:time.hours', {
        hours: format.quantity((all - minutes) / MINUTES_IN_HOUR),
      });
      return minutes === 0 ? whole : `${whole} ${t('common:time.minutes', { minutes })}`;
    },
  };
}
