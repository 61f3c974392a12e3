import type { TrailDocument } from '@stewardry/contract/purchases';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, Row, RowCard, Section, type IconName } from '@/components';
import { useFormat } from '@/hooks';

const DOCUMENTS: Record<TrailDocument['type'], { icon: IconName; href: (id: string) => Href }> = {
  request: { icon: 'document-text-outline', href: (id) => `/requests/${id}` },
  order: { icon: 'cart-outline', href: (id) => `/orders/${id}` },
  receipt: { icon: 'download-outline', href: (id) => `/receipts/${id}` },
  return: { icon: 'arrow-undo-outline', href: (id) => `/receipts/${id}` },
  entry: { icon: 'book-outline', href: (id) => `/journal/${id}` },
};

interface PaperTrailProps {
  trail: readonly TrailDocument[];
  /** A row to stand before the documents. */
  children?: ReactNode;
}

export function PaperTrail({ trail, children }: PaperTrailProps): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  if (trail.length === 0) return null;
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
      </RowCard>
    </Section>
  );
}
