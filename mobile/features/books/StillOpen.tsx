import type { Day } from '@stewardry/contract';
import { journalApi } from '@stewardry/contract/books';
import { receiptsApi } from '@stewardry/contract/purchases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Banner, dotted, goTo, Loaded, Row, RowCard, Section } from '@/components';
import { useFormat } from '@/hooks';

const MOST_SHOWN = 5;

/** What a lock through this day would leave out of the period. */
export function StillOpen({ through }: { through: Day }): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const format = useFormat();
  const drafts = useApiQuery(journalApi.list, {
    query: { status: 'draft', to: through, limit: MOST_SHOWN },
  });
  const receipts = useApiQuery(receiptsApi.unposted, { query: { to: through } });
  const label = t('common:seeAll');
  return (
    <>
      <Section
        title={t('closing.drafts')}
        action={
          Boolean(drafts.data?.nextCursor) && {
            label,
            onPress: () => goTo('journal', { status: 'draft' }),
          }
        }
      >
        <Loaded query={drafts}>
          {({ items }) =>
            items.length === 0 ? (
              <Banner tone="good" title={t('closing.noDrafts')} />
            ) : (
              <RowCard>
                {items.map(({ id, reference, date, total }) => (
                  <Row
                    key={id}
                    icon="create-outline"
                    title={reference}
                    subtitle={format.day(date)}
                    value={format.amount(total)}
                    href={`/journal/${id}`}
                  />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      </Section>
      <Section
        title={t('reports.unposted')}
        action={
          (receipts.data?.rows.length ?? 0) > MOST_SHOWN && {
            label,
            onPress: () => router.push(`/reports/unposted-receipts?to=${through}`),
          }
        }
      >
        <Loaded query={receipts}>
          {({ rows }) =>
            rows.length === 0 ? (
              <Banner tone="good" title={t('closing.noReceipts')} />
            ) : (
              <RowCard>
                {rows.slice(0, MOST_SHOWN).map((order) => (
                  <Row
                    key={order.orderId}
                    icon="hourglass-outline"
                    title={order.supplierName}
                    subtitle={dotted(order.number, format.day(order.lastReceivedOn))}
                    value={format.amount(order.value)}
                    href={`/orders/${order.orderId}`}
                  />
                ))}
              </RowCard>
            )
          }
        </Loaded>
      </Section>
    </>
  );
}
