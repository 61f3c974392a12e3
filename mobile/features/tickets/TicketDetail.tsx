import { allows } from '@stewardry/contract';
import {
  TICKET_TRANSITIONS,
  ticketMoves,
  ticketsApi,
  type Ticket,
  type TicketStatus,
} from '@stewardry/contract/tickets';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Button,
  dotted,
  editCommand,
  Facts,
  Inline,
  LeadCard,
  Loaded,
  Row,
  RowCard,
  Screen,
  Section,
  TextOrNode,
  Timeline,
} from '@/components';
import { useFormat, useOrg } from '@/hooks';
import { MoveTicketSheet } from './MoveTicketSheet';
import { PriorityPill, STATUS_LOOKS, TicketStatusPill } from './TicketPills';
import { useTicketAge } from './useTicketAge';

function TicketRecord({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const format = useFormat();
  const ageOf = useTicketAge();
  const steps = ticket.history.map(({ status, byName, at, note }) => ({
    ...STATUS_LOOKS[status],
    title: t(`step.${status}`),
    subtitle: dotted(byName, format.instant(at)),
    note,
  }));
  return (
    <>
      <LeadCard
        tag={ticket.number}
        status={<TicketStatusPill status={ticket.status} />}
        title={ticket.subject}
        subtitle={dotted(ticket.createdByName, format.instant(ticket.createdAt))}
      >
        <TextOrNode selectable>{ticket.description}</TextOrNode>
      </LeadCard>
      <Facts
        facts={[
          { label: t('kind'), value: t(`kind.${ticket.kind}`) },
          { label: t('asset'), value: ticket.asset },
          { label: t('priority'), value: <PriorityPill priority={ticket.priority} /> },
          { label: t('age'), value: ageOf(ticket) },
        ]}
      />
      <Section title={t('timeline')}>
        {steps.length > 0 ? (
          <Timeline steps={steps} />
        ) : (
          <RowCard>
            <Row
              icon="time-outline"
              title={t('timeline.waiting')}
              subtitle={t('timeline.waiting.detail')}
            />
          </RowCard>
        )}
      </Section>
    </>
  );
}

export function TicketDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('tickets');
  const { role, me } = useOrg();
  const [movingTo, setMovingTo] = useState<TicketStatus>();
  const read = useApiQuery(ticketsApi.get, { params: { id } });
  const moves = read.data ? ticketMoves(read.data, { id: me.memberId, role }) : [];
  const editable = read.data && allows(TICKET_TRANSITIONS, read.data.status, 'edit');
  const buttons = moves.map((to) => (
    <Button
      key={to}
      writes
      secondary={to === 'open'}
      grow={to !== 'open'}
      label={t(`move.${to}`)}
      onPress={() => setMovingTo(to)}
    />
  ));
  return (
    <Screen
      title={t('ticket')}
      actions={[editable && editCommand(t('edit'), () => router.push(`/tickets/${id}/edit`))]}
      footer={moves.length > 0 && <Inline>{buttons}</Inline>}
    >
      <Loaded query={read}>{(ticket) => <TicketRecord ticket={ticket} />}</Loaded>
      {movingTo && <MoveTicketSheet id={id} to={movingTo} onClose={() => setMovingTo(undefined)} />}
    </Screen>
  );
}
