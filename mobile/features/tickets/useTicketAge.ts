import { daysBetween } from '@stewardry/contract';
import type { Ticket } from '@stewardry/contract/tickets';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '@/hooks';

/** How long a ticket has waited, or how long it took. */
export function useTicketAge(): (ticket: Ticket) => string {
  const { t } = useTranslation('tickets');
  const { dayOf } = useFormat();
  const today = useToday();
  return ({ createdAt, resolvedAt }) => {
    const count = daysBetween(dayOf(createdAt), resolvedAt ? dayOf(resolvedAt) : today);
    if (count < 1) return t(resolvedAt ? 'age.sameDay' : 'age.today');
    return t(resolvedAt ? 'age.took' : 'age.open', { count });
  };
}
