import { ordersApi, receiptsApi, type TrailDocument } from '@stewardry/contract/purchases';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, goTo, Row, RowCard, Section, type IconName } from '@/components';
import { useCan, useFormat } from '@/hooks';

const DOCUMENTS: Record<TrailDocument['type'], { icon: IconName; href: (id: string) => Href }> = {
  request: { icon: 'document-text-outline', href: (id) => `/requests/${id}` },
  order: { icon: 'cart-outline', href: (id) => `/orders/${id}` },
  receipt: { icon: 'download-outline', href: (id) => `/receipts/${id}` },
  return: { icon: 'arrow-undo-outline', href: (id) => `/receipts/${id}` },
  entry: { icon: 'book-outline', href: (id) => `/journal/${id}` },
};

export function MovementsRow({
  receiptId,
  subtitle,
}: {
  receiptId: string;
  subtitle: string;
}): ReactNode {
  const { t } = useTranslation('purchases');
  return (
    <Row
      icon="swap-horizontal-outline"
      title={t('trail.movements')}
      subtitle={subtitle}
      onPress={() => goTo('movements', { refId: receiptId })}
    />
  );
}

interface PaperTrailProps {
  trail: readonly TrailDocument[];
  /** A row to stand before the documents. */
  children?: ReactNode;
}

export function PaperTrail({ trail, children }: PaperTrailProps): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const readsStock = useCan('stock.read');
  if (trail.length === 0) return null;
  const deliveries = trail.filter(({ type }) => type === 'receipt' || type === 'return');
  return (
    <Section title={t('trail')}>
      <RowCard>
        {children}
        {trail.map(({ type, id, number, date, amount, entryKind, reversed, mayOpen }) => (
          <Row
            key={id}
            icon={DOCUMENTS[type].icon}
            title={t(`trail.${type}`, { number })}
            subtitle={dotted(
              format.shortDay(date),
              t(entryKind ? `trail.posted.${entryKind}` : `trail.amount.${type}`, {
                amount: format.money(amount),
              }),
              reversed && t('trail.reversed'),
            )}
            href={mayOpen && DOCUMENTS[type].href(id)}
          />
        ))}
        {readsStock &&
          deliveries.map(({ id, number }) => (
            <MovementsRow key={id} receiptId={id} subtitle={number} />
          ))}
      </RowCard>
    </Section>
  );
}

/** For the page of an entry that an order made. */
export function EntryTrail({ entryId, orderId }: { entryId: string; orderId: string }): ReactNode {
  const { data } = useApiQuery(ordersApi.get, { params: { id: orderId } });
  return data && <PaperTrail trail={data.trail.filter(({ id }) => id !== entryId)} />;
}

/** For the page of a movement that a receipt or a return made. */
export function MovementTrail({ receiptId }: { receiptId: string }): ReactNode {
  const { data } = useApiQuery(receiptsApi.get, { params: { id: receiptId } });
  return data && <PaperTrail trail={data.trail} />;
}
