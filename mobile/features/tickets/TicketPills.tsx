import type { Ticket, TicketStatus } from '@stewardry/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type StatusLook } from '@/components';

export const STATUS_LOOKS: Record<TicketStatus, StatusLook> = {
  open: { tone: 'warning', icon: 'time-outline' },
  in_progress: { tone: 'brand', icon: 'hammer-outline' },
  resolved: { tone: 'good', icon: 'checkmark' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline' },
};

const PRIORITY_LOOKS: Record<Ticket['priority'], StatusLook> = {
  low: { tone: 'neutral', icon: 'arrow-down' },
  medium: { tone: 'neutral', icon: 'reorder-two' },
  high: { tone: 'bad', icon: 'arrow-up' },
};

export function TicketStatusPill({ status }: Pick<Ticket, 'status'>): ReactNode {
  const { t } = useTranslation('tickets');
  return <StatusPill label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
}

export function PriorityPill({ priority }: Pick<Ticket, 'priority'>): ReactNode {
  const { t } = useTranslation('tickets');
  return <StatusPill label={t(`priority.${priority}`)} {...PRIORITY_LOOKS[priority]} />;
}
