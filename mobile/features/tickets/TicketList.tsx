import {
  TICKET_KINDS,
  TICKET_PRIORITIES,
  TICKET_STATUSES,
  ticketsApi,
  type Ticket,
} from '@stewardry/contract/tickets';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  anyOr,
  AppText,
  ChoiceChip,
  dotted,
  IconBadge,
  Inline,
  ListScreen,
  Stack,
} from '@/components';
import { PriorityPill, TicketStatusPill } from './TicketPills';
import { useTicketAge } from './useTicketAge';

const KIND_ICONS = { maintenance: 'construct-outline', upgrade: 'rocket-outline' } as const;

export function TicketList(): ReactNode {
  const { t } = useTranslation(['tickets', 'common']);
  const ageOf = useTicketAge();
  const [status, setStatus] = useState<Ticket['status'] | null>(null);
  const [kind, setKind] = useState<Ticket['kind'] | null>(null);
  const [priority, setPriority] = useState<Ticket['priority'] | null>(null);
  const filters = (
    <>
      <ChoiceChip
        label={t('common:status')}
        choices={anyOr(t('status.any'), TICKET_STATUSES, (value) => t(`status.${value}`))}
        value={status}
        onChange={setStatus}
      />
      <ChoiceChip
        label={t('kind')}
        choices={anyOr(t('kind.any'), TICKET_KINDS, (value) => t(`kind.${value}`))}
        value={kind}
        onChange={setKind}
      />
      <ChoiceChip
        label={t('priority')}
        choices={anyOr(t('priority.any'), TICKET_PRIORITIES, (value) => t(`priority.${value}`))}
        value={priority}
        onChange={setPriority}
      />
    </>
  );
  const standing = (ticket: Ticket): ReactNode => (
    <Stack gap="sm">
      <AppText variant="caption" ink="quiet">
        {dotted(ticket.asset ?? t(`kind.${ticket.kind}`), ageOf(ticket))}
      </AppText>
      <Inline gap="xs">
        <TicketStatusPill status={ticket.status} />
        <PriorityPill priority={ticket.priority} />
      </Inline>
    </Stack>
  );
  return (
    <ListScreen
      destination="tickets"
      endpoint={ticketsApi.list}
      query={{
        status: status ?? undefined,
        kind: kind ?? undefined,
        priority: priority ?? undefined,
      }}
      searchHint={t('search')}
      filters={filters}
      filtered={(status ?? kind ?? priority) !== null}
      columns={[
        {
          title: '',
          slot: 'leading',
          cell: (ticket) => <IconBadge name={KIND_ICONS[ticket.kind]} />,
        },
        { title: t('number'), spare: true, share: 1.1, cell: ({ number }) => number },
        { title: t('subject'), slot: 'title', share: 2.4, cell: ({ subject }) => subject },
        {
          title: t('kind'),
          spare: true,
          share: 1.1,
          cell: (ticket) => t(`kind.${ticket.kind}`),
        },
        {
          title: t('asset'),
          spare: true,
          share: 1.2,
          cell: ({ asset }) => asset,
        },
        { title: t('priority'), cell: (ticket) => <PriorityPill priority={ticket.priority} /> },
        {
          title: t('common:status'),
          share: 1.2,
          cell: (ticket) => <TicketStatusPill status={ticket.status} />,
        },
        { title: t('age'), slot: 'subtitle', cell: ageOf, phoneCell: standing },
      ]}
      href={({ id }) => `/tickets/${id}`}
      create={{ label: t('raise'), onPress: () => router.push('/tickets/new') }}
      empty={{ icon: 'construct-outline', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
