import type { LeaveDetail } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, Timeline, type TimelineStep } from '@/components';
import { useFormat } from '@/hooks';
import { LEAVE_LOOKS } from './statuses';
import { usePeopleFormat } from './usePeopleFormat';

export function LeaveTimeline({ leave }: { leave: LeaveDetail }): ReactNode {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { dates } = usePeopleFormat();
  const stamp = (name: string | null, at: string | null): string =>
    dotted(name, at && format.instant(at));

  const requested: TimelineStep = {
    tone: 'brand',
    icon: 'paper-plane-outline',
    title: t('history.requested'),
    subtitle: stamp(leave.requestedByName, leave.requestedAt),
  };
  const outcome =
    leave.status === 'pending'
      ? { title: t('history.waitingFor', { names: leave.waitingFor.join(t('history.or')) }) }
      : {
          title: t(leave.selfApproved ? 'history.selfApproved' : `leave.status.${leave.status}`),
          subtitle: stamp(leave.decidedByName, leave.decidedAt),
          note: leave.note,
        };
  const corrections = leave.corrections.map(
    ({ earlierFromDate: fromDate, earlierToDate: toDate, ...correction }): TimelineStep => ({
      tone: 'neutral',
      icon: 'create-outline',
      title: t('history.corrected', { dates: dates({ fromDate, toDate }) }),
      subtitle: stamp(correction.correctedByName, correction.at),
      note: correction.reason,
    }),
  );
  return (
    <Timeline steps={[requested, { ...LEAVE_LOOKS[leave.status], ...outcome }, ...corrections]} />
  );
}
