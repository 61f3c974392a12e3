import { budgetApi, type BudgetLineDetail } from '@stewardry/contract/budget';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/api';
import { dotted, Pending, Row, RowCard, Section, TextButton } from '@/components';
import { useCan, useFormat } from '@/hooks';

const POSTINGS_AT_A_TIME = 10;

export function Commitments({ commitments }: Pick<BudgetLineDetail, 'commitments'>): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const opensRequests = useCan('requests.readAll');
  const opensOrders = useCan('budget.readAll');
  if (commitments.length === 0) return null;
  return (
    <Section title={t('committed')}>
      <RowCard>
        {commitments.map(({ kind, documentId, number, amount }) => (
          <Row
            key={documentId}
            icon={kind === 'order' ? 'cart-outline' : 'document-text-outline'}
            title={number}
            subtitle={t(kind === 'order' ? 'commitment.order' : 'commitment.request')}
            value={format.amount(amount)}
            href={
              kind === 'order'
                ? opensOrders && `/orders/${documentId}`
                : opensRequests && `/requests/${documentId}`
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function Postings({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const format = useFormat();
  const opensEntries = useCan('books.keep');
  const list = useApiList(budgetApi.postings, {
    params: { id },
    query: { limit: POSTINGS_AT_A_TIME },
  });
  if (!list.data) return <Pending query={list} />;
  if (list.data.items.length === 0) return null;
  return (
    <Section title={t('postings')}>
      <RowCard>
        {list.data.items.map(({ id: lineId, entryId, orderId, number, date, reference, used }) => (
          <Row
            key={lineId}
            title={reference}
            subtitle={dotted(format.shortDay(date), number)}
            value={format.amount(used)}
            href={opensEntries ? `/journal/${entryId}` : orderId !== null && `/orders/${orderId}`}
          />
        ))}
      </RowCard>
      {list.hasNextPage && <TextButton label={t('common:showMore')} onPress={list.fetchNextPage} />}
    </Section>
  );
}
