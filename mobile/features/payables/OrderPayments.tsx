import {
  isPayable,
  mostAllowed,
  outflowOf,
  PAYMENT_KINDS,
  settlementApi,
  type Settlement,
} from '@stewardry/contract/payables';
import type { Order } from '@stewardry/contract/purchases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Button, dotted, Inline, Loaded, Row, RowCard, Section, StatusPill } from '@/components';
import { useCan, useFormat } from '@/hooks';
import { DocumentSheet, useDocumentTitle, type PayablesDocument } from './DocumentSheet';
import { InvoiceSheet } from './InvoiceSheet';
import { PaymentSheet } from './PaymentSheet';
import { SettlementCard } from './SettlementCard';
import { useDifferenceText } from './useDifferenceText';

type DocumentKind = PayablesDocument['kind'];

const ICONS = {
  invoice: 'receipt-outline',
  payment: 'card-outline',
  refund: 'arrow-undo-outline',
} as const;

function DocumentRow({ document }: { document: PayablesDocument }): ReactNode {
  const { t } = useTranslation('payables');
  const format = useFormat();
  const describeDifference = useDifferenceText();
  const title = useDocumentTitle(document);
  const [open, setOpen] = useState(false);
  const isInvoice = document.kind === 'invoice';
  const detail = isInvoice ? describeDifference(document.difference) : document.accountLabel;
  return (
    <>
      <Row
        icon={ICONS[document.kind]}
        title={title}
        subtitle={dotted(format.shortDay(document.date), detail)}
        value={format.amount(isInvoice ? document.amount : outflowOf(document))}
        badge={document.voidedOn !== null && <StatusPill tone="bad" label={t('voided')} />}
        onPress={() => setOpen(true)}
      />
      {open && <DocumentSheet document={document} onClose={() => setOpen(false)} />}
    </>
  );
}

function RecordButtons({
  orderId,
  settlement,
}: {
  orderId: string;
  settlement: Settlement;
}): ReactNode {
  const { invoiced, owed, paid } = settlement;
  const { t } = useTranslation('payables');
  const [recording, setRecording] = useState<DocumentKind>();
  const due = PAYMENT_KINDS.filter((kind) => mostAllowed(kind, owed, paid).gt(0));
  const steps: DocumentKind[] = invoiced === null ? ['invoice', ...due] : due;
  const sheet = { orderId, settlement, onClose: () => setRecording(undefined) };
  return (
    <>
      {steps.length > 0 && (
        <Inline>
          {steps.map((kind, index) => (
            <Button
              key={kind}
              writes
              grow
              secondary={index > 0}
              label={t(`${kind}.record`)}
              onPress={() => setRecording(kind)}
            />
          ))}
        </Inline>
      )}
      {recording === 'invoice' && <InvoiceSheet {...sheet} />}
      {recording && recording !== 'invoice' && <PaymentSheet kind={recording} {...sheet} />}
    </>
  );
}

function SettlementSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('payables');
  const mayRecord = useCan('payables.keep') && isPayable(order);
  const read = useApiQuery(settlementApi.get, { params: { id: order.id } });
  return (
    <Section title={t('section')}>
      <Loaded query={read}>
        {(settlement) => {
          const documents: PayablesDocument[] = [
            ...settlement.invoices.map((invoice) => ({ ...invoice, kind: 'invoice' as const })),
            ...settlement.payments,
          ];
          return (
            <>
              <SettlementCard settlement={settlement} posted={isPayable(order)} />
              {mayRecord && <RecordButtons orderId={order.id} settlement={settlement} />}
              {documents.length > 0 && (
                <RowCard>
                  {documents.map((document) => (
                    <DocumentRow key={document.id} document={document} />
                  ))}
                </RowCard>
              )}
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}

/** A posted order's invoice and payments, for those who may see what suppliers are owed. */
export function OrderPayments({ order }: { order: Order }): ReactNode {
  const mayRead = useCan('suppliers.read');
  return mayRead && order.postedOn !== null && <SettlementSection order={order} />;
}
