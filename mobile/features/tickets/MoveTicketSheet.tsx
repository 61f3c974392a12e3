import { ticketsApi, type TicketStatus } from '@stewardry/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Sheet, SheetForm, TextField, useApiForm } from '@/components';

interface MoveTicketSheetProps {
  id: string;
  to: TicketStatus;
  onClose: () => void;
}

export function MoveTicketSheet({ id, to, onClose }: MoveTicketSheetProps): ReactNode {
  const { t } = useTranslation('tickets');
  const form = useApiForm(ticketsApi.move, {
    params: { id },
    defaults: { status: to, note: '' },
    onSaved: onClose,
  });
  const label = t(`move.${to}`);
  return (
    <Sheet title={label} onClose={onClose}>
      <SheetForm form={form} submit={{ label }}>
        <AppText ink="quiet">{t(`effect.${to}`)}</AppText>
        <TextField form={form} name="note" label={t('note')} multiline />
      </SheetForm>
    </Sheet>
  );
}
