import {
  TICKET_KINDS,
  TICKET_PRIORITIES,
  ticketsApi,
  type Ticket,
} from '@stewardry/contract/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  ChoiceField,
  choicesOf,
  FormScreen,
  goBack,
  LoadedScreen,
  TextField,
  useApiForm,
} from '@/components';

export function TicketFormScreen({ ticket }: { ticket?: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const form = useApiForm(ticket ? ticketsApi.update : ticketsApi.create, {
    params: { id: ticket?.id },
    version: ticket?.version,
    defaults: {
      kind: ticket?.kind ?? 'maintenance',
      subject: ticket?.subject ?? '',
      asset: ticket?.asset ?? '',
      priority: ticket?.priority ?? 'medium',
      description: ticket?.description ?? '',
    },
    savedMessage: ticket ? undefined : t('raised'),
    onSaved: ({ id }) => (ticket ? goBack(`/tickets/${id}`) : router.replace(`/tickets/${id}`)),
  });
  const kinds = choicesOf(TICKET_KINDS, (kind) => t(`kind.${kind}`));
  const priorities = choicesOf(TICKET_PRIORITIES, (priority) => t(`priority.${priority}`));
  return (
    <FormScreen
      title={t(ticket ? 'edit' : 'raise')}
      form={form}
      submit={ticket ? {} : { label: t('send') }}
    >
      <ChoiceField form={form} name="kind" label={t('kind')} choices={kinds} />
      <TextField form={form} name="subject" label={t('subject')} />
      <TextField form={form} name="asset" label={t('asset')} hint={t('asset.hint')} />
      <ChoiceField form={form} name="priority" label={t('priority')} choices={priorities} />
      <TextField form={form} name="description" label={t('description')} multiline />
    </FormScreen>
  );
}

export function EditTicketScreen(): ReactNode {
  const { t } = useTranslation('tickets');
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useApiQuery(ticketsApi.get, { params: { id } });
  return (
    <LoadedScreen fresh title={t('edit')} query={read}>
      {(ticket) => <TicketFormScreen ticket={ticket} />}
    </LoadedScreen>
  );
}
