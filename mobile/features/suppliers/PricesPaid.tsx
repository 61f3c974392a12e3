import { payablesApi, type PricePaid } from '@stewardry/contract/payables';
import { suppliersApi } from '@stewardry/contract/suppliers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  LeadCard,
  ListScreen,
  Loaded,
  RecordTable,
  Row,
  RowCard,
  Section,
  type RecordsProps,
} from '@/components';
import { useFormat } from '@/hooks';

const SHOWN_ON_PAGE = 5;

function usePriceRows(): Pick<RecordsProps<PricePaid>, 'columns' | 'href'> {
  const { t } = useTranslation('suppliers');
  const format = useFormat();
  const range = ({ lowestPrice, highestPrice }: PricePaid): string | false =>
    lowestPrice !== highestPrice && `${format.price(lowestPrice)} – ${format.price(highestPrice)}`;
  return {
    columns: [
      { title: t('price.item'), slot: 'title', share: 2, cell: (price) => price.itemName },
      { title: t('price.sku'), cell: ({ sku }) => sku },
      { title: t('price.unit'), slot: 'subtitle', share: 0.6, cell: ({ unit }) => unit },
      { title: t('price.order'), cell: (price) => price.lastOrderNumber },
      {
        title: t('price.received'),
        slot: 'subtitle',
        cell: (price) => format.shortDay(price.lastReceivedOn),
      },
      { title: t('price.range'), slot: 'badge', figure: true, cell: range },
      {
        title: t('price.last'),
        slot: 'value',
        share: 0.8,
        cell: (price) => format.price(price.lastPrice),
      },
    ],
    href: ({ lastOrderId }) => `/orders/${lastOrderId}`,
  };
}

export function LatestPrices({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['suppliers', 'common']);
  const rows = usePriceRows();
  const prices = useApiQuery(payablesApi.prices, {
    params: { id },
    query: { limit: SHOWN_ON_PAGE },
  });
  const seeAll = {
    label: t('common:seeAll'),
    onPress: () => router.push(`/suppliers/${id}/prices`),
  };
  return (
    <Section title={t('prices')} action={Boolean(prices.data?.nextCursor) && seeAll}>
      <Loaded query={prices}>
        {({ items }) =>
          items.length > 0 ? (
            <RecordTable items={items} {...rows} />
          ) : (
            <RowCard>
              <Row
                icon="pricetags-outline"
                title={t('prices.none')}
                subtitle={t('prices.none.detail')}
              />
            </RowCard>
          )
        }
      </Loaded>
    </Section>
  );
}

export function PricesPaidScreen(): ReactNode {
  const { t } = useTranslation('suppliers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const supplier = useApiQuery(suppliersApi.get, { params: { id } });
  const rows = usePriceRows();
  return (
    <ListScreen
      title={t('prices')}
      lead={() => supplier.data && <LeadCard title={supplier.data.name} />}
      endpoint={payablesApi.prices}
      params={{ id }}
      searchHint={t('prices.search')}
      {...rows}
      empty={{
        icon: 'pricetags-outline',
        title: t('prices.none'),
        message: t('prices.none.detail'),
      }}
    />
  );
}
