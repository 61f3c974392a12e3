import { settlementApi, type Invoice, type Payment } from '@stewardry/contract/payables';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Facts,
  Inline,
  MomentField,
  Sheet,
  SheetForm,
  TextField,
  useApiForm,
  useLinkedRefusal,
} from '@/components';
import { useCan, useFormat } from '@/hooks';
import { useDifferenceText } from './useDifferenceText';

export type PayablesDocument = Payment | (Invoice & { kind: 'invoice' });

interface DocumentSheetProps {
  document: PayablesDocument;
  onClose: () => void;
}

function VoidForm({ document, onClose }: DocumentSheetProps): ReactNode {
  const { id, kind, entryId } = document;
  const { t } = useTranslation('payables');
  const [refusal, onRefused] = useLinkedRefusal(onClose);
  const form = useApiForm(
    kind === 'invoice' ? settlementApi.voidInvoice : settlementApi.voidPayment,
    {
      params: { id },
      defaults: { reason: '', date: null as string | null },
      savedMessage: t('voided'),
      onSaved: onClose,
      onRefused,
    },
  );
  return (
    <SheetForm form={form} submit={{ label: t(`${kind}.void`), danger: true }}>
      <AppText ink="quiet">{t(`${kind}.void.effect`)}</AppText>
      <TextField form={form} name="reason" label={t('reason')} />
      {entryId !== null && (
        <MomentField
          form={form}
          name="date"
          label={t('voidDate')}
          hint={t('voidDate.hint')}
          clearable
        />
      )}
      {refusal}
    </SheetForm>
  );
}

function DocumentFacts({ document }: { document: PayablesDocument }): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const format = useFormat();
  const describeDifference = useDifferenceText();
  const ownFacts =
    document.kind === 'invoice'
      ? [
          { label: t('invoice.dueDate'), value: format.day(document.dueDate) },
          { label: t('invoice.difference'), value: describeDifference(document.difference) },
        ]
      : [
          { label: t(`${document.kind}.account`), value: document.accountLabel },
          { label: t('reference'), value: document.reference },
        ];
  return (
    <Facts
      facts={[
        { label: t('amount'), value: format.money(document.amount), figure: true, strong: true },
        { label: t('common:date'), value: format.day(document.date) },
        ...ownFacts,
        { label: t('recordedBy'), value: document.recordedByName },
        { label: t('voided'), value: document.voidedOn && format.day(document.voidedOn) },
      ]}
    />
  );
}

export function useDocumentTitle(document: PayablesDocument): string {
  const { t } = useTranslation('payables');
  return document.kind === 'invoice'
    ? t('invoice.named', { number: document.number })
    : t(document.kind);
}

/** An invoice, payment or refund in full, with the way to its entry and to voiding it. */
export function DocumentSheet({ document, onClose }: DocumentSheetProps): ReactNode {
  const { kind, entryId, entryNumber, voidedOn } = document;
  const { t } = useTranslation('payables');
  const title = useDocumentTitle(document);
  const mayKeep = useCan('payables.keep');
  const [voiding, setVoiding] = useState(false);
  if (voiding) {
    return (
      <Sheet title={t(`${kind}.void`)} onClose={onClose}>
        <VoidForm document={document} onClose={onClose} />
      </Sheet>
    );
  }
  const openEntry = (): void => {
    onClose();
    router.push(`/journal/${entryId}`);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <DocumentFacts document={document} />
      {mayKeep && (
        <Inline>
          {entryNumber !== null && (
            <Button secondary grow icon="book-outline" label={entryNumber} onPress={openEntry} />
          )}
          {voidedOn === null && (
            <Button
              writes
              secondary
              danger
              grow
              label={t(`${kind}.void`)}
              onPress={() => setVoiding(true)}
            />
          )}
        </Inline>
      )}
    </Sheet>
  );
}
