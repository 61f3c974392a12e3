import type { ordersApi, requestsApi } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Sheet, SheetForm, TextField, useApiForm } from '@/components';

type NotedEndpoint =
  (typeof requestsApi)['approve' | 'reject'] | (typeof ordersApi)['approve' | 'reject' | 'cancel'];

interface NoteSheetProps {
  endpoint: NotedEndpoint;
  id: string;
  title: string;
  /** What will happen. */
  message: string;
  submit: { label: string; danger?: boolean };
  /** Sent along with the note. */
  body?: object;
  confirm?: () => Promise<boolean>;
  savedMessage?: string;
  onClose: () => void;
}

/** Confirms a step on a request or an order, and takes a note for its timeline. */
export function NoteSheet({
  endpoint,
  id,
  title,
  message,
  submit,
  body,
  confirm,
  savedMessage,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation('purchases');
  const form = useApiForm(endpoint, {
    params: { id },
    defaults: { ...body, note: '' },
    confirm,
    savedMessage,
    onSaved: onClose,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetForm form={form} submit={submit}>
        <AppText>{message}</AppText>
        <TextField form={form} name="note" label={t('note')} multiline />
      </SheetForm>
    </Sheet>
  );
}
