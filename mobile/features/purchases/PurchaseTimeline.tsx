import type { PurchaseEvent } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, Section, Timeline, type StatusLook, type TimelineStep } from '@/components';
import { useFormat } from '@/hooks';

const DONE: StatusLook = { tone: 'good' };
const DRAFTED: StatusLook = { tone: 'neutral', icon: 'create-outline' };
const TAKEN_BACK: StatusLook = { tone: 'neutral', icon: 'arrow-undo' };
const STOPPED: StatusLook = { tone: 'bad', icon: 'close' };

const LOOKS: Partial<Record<PurchaseEvent['kind'], StatusLook>> = {
  drafted: DRAFTED,
  order_drafted: DRAFTED,
  withdrawn: TAKEN_BACK,
  order_withdrawn: TAKEN_BACK,
  returned: TAKEN_BACK,
  rejected: STOPPED,
  order_rejected: STOPPED,
  cancelled: STOPPED,
  closed_short: { tone: 'neutral', icon: 'stop' },
};

interface PurchaseTimelineProps {
  events: readonly PurchaseEvent[];
  /** What it waits for now. */
  next?: string | false;
}

export function PurchaseTimeline({ events, next }: PurchaseTimelineProps): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const past = events.map(({ kind, byName, at, note }): TimelineStep => ({
    title: t(`event.${kind}`),
    subtitle: dotted(kind !== 'auto_approved' && byName, format.instant(at)),
    note,
    ...(LOOKS[kind] ?? DONE),
  }));
  const coming: TimelineStep[] = next
    ? [{ title: next, tone: 'warning', icon: 'time-outline' }]
    : [];
  return (
    <Section title={t('timeline')}>
      <Timeline steps={[...past, ...coming]} />
    </Section>
  );
}
