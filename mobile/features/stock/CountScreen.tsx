import { allows } from '@stewardry/contract';
import {
  countsApi,
  countTransitions,
  type CountLine,
  type CountLineFilter,
  type CountWithProgress,
  type Item,
} from '@stewardry/contract/stock';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  Button,
  Chips,
  dotted,
  goTo,
  Inline,
  LeadCard,
  ListScreen,
  Loaded,
  Meter,
  offered,
  RecordSheet,
  Screen,
  StatusPill,
} from '@/components';
import { ScanButton } from '@/features/barcodes/ScanButton';
import { useCan, useFormat } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { CountEntrySheet } from './CountEntrySheet';
import { CountStatusPill } from './CountStatusPill';
import { useCodeLookup } from './useCodeLookup';
import { useCountClosing } from './useCountClosing';
import { useItemSource } from './useItemSource';
import { signedQuantity } from './useMovementWords';

interface CountProps {
  count: CountWithProgress;
}

function CountLead({ count }: CountProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { countedLines, differingLines } = count;
  const all = countedLines + count.uncountedLines;
  return (
    <LeadCard
      tag={count.number}
      status={<CountStatusPill status={count.status} />}
      title={count.warehouseName}
      subtitle={t(`count.by.${count.status}`, {
        name: count.closedByName ?? count.startedByName,
        when: format.instant(count.closedAt ?? count.startedAt),
      })}
    >
      <Meter parts={[{ share: countedLines / all, tone: 'good' }]} />
      <Inline spread>
        <AppText variant="label">
          {t('count.progress', {
            counted: format.quantity(countedLines),
            all: format.quantity(all),
          })}
        </AppText>
        <AppText variant="label">
          {dotted(
            t('count.differing', { lines: format.quantity(differingLines) }),
            differingLines > 0 && format.money(count.differenceValue),
          )}
        </AppText>
      </Inline>
    </LeadCard>
  );
}

function LineStatus({ difference, recount }: CountLine): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  if (difference === null) return <StatusPill tone="neutral" label={t('count.filter.uncounted')} />;
  if (recount) return <StatusPill tone="bad" icon="refresh" label={t('count.filter.recount')} />;
  if (difference === '0')
    return <StatusPill tone="good" icon="checkmark" label={t('count.agrees')} />;
  return <StatusPill tone="warning" icon="warning" label={signedQuantity(format, difference)} />;
}

/** An empty list has no search box, and a new warehouse's first count starts empty. */
function FindItemButton({ onFound }: { onFound: (item: Item | null) => void }): ReactNode {
  const { t } = useTranslation('stock');
  const items = useItemSource({ goodsOnly: true });
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button writes icon="search-outline" label={t('count.find')} onPress={() => setOpen(true)} />
      {open && (
        <RecordSheet
          label={t('item')}
          source={items}
          value={null}
          onChange={onFound}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function CountPage({ count }: CountProps): ReactNode {
  const { t } = useTranslation(['stock', 'barcodes', 'common']);
  const format = useFormat();
  const [filter, setFilter] = useState<CountLineFilter | null>(null);
  const [entering, setEntering] = useState<{ id: string; name: string } | null>(null);
  const lookUp = useCodeLookup(setEntering);
  const { post, cancel } = useCountClosing(count);
  const mayEnter = useCan('stock.write') && allows(countTransitions, count.status, 'enter');
  const filters = offered<CountLineFilter>([
    mayEnter && 'uncounted',
    'differences',
    (count.recountLines > 0 || filter === 'recount') && 'recount',
  ]).map((value) => ({ value, label: t(`count.filter.${value}`) }));
  const unreviewed = count.differingLines > 0 && filter !== 'differences';
  // A review starts the list afresh, so that no earlier search hides a difference.
  const [reviews, setReviews] = useState(0);
  const review = {
    label: t('count.review'),
    onPress: (): void => {
      setFilter('differences');
      setReviews(reviews + 1);
    },
  };

  return (
    <>
      <ListScreen
        key={reviews}
        title={t('count')}
        endpoint={countsApi.lines}
        params={{ id: count.id }}
        query={{ filter }}
        searchHint={t('item.search')}
        onSearchSubmit={mayEnter ? lookUp : undefined}
        filters={
          <Chips
            label={t('items')}
            choices={[{ value: null, label: t('common:all') }, ...filters]}
            value={filter}
            onChange={setFilter}
          />
        }
        filtered={filter !== null}
        lead={() => (
          <>
            <CountLead count={count} />
            {count.recountLines > 0 && (
              <Banner
                tone="warning"
                title={t('count.recountTitle')}
                message={t('count.recountMessage')}
                action={{ label: t('count.showThem'), onPress: () => setFilter('recount') }}
              />
            )}
          </>
        )}
        columns={[
          { title: t('item'), slot: 'title', share: 2, cell: ({ name }) => name },
          { title: t('sku'), cell: ({ sku }) => sku },
          {
            title: t('count.book'),
            slot: 'subtitle',
            figure: true,
            cell: ({ bookQty, unit }) => `${format.quantity(bookQty)} ${unit}`,
            phoneCell: ({ bookQty, unit, sku }) =>
              dotted(t('count.bookQty', { qty: format.quantity(bookQty), unit }), sku),
          },
          {
            title: t('count.counted'),
            slot: 'value',
            cell: ({ countedQty }) => countedQty && format.quantity(countedQty),
          },
          {
            title: t('count.difference'),
            slot: 'badge',
            figure: true,
            cell: (line) => <LineStatus {...line} />,
          },
        ]}
        href={({ id }) => !mayEnter && `/items/${id}`}
        onPress={setEntering}
        accessory={
          mayEnter && (
            <ScanButton
              onScanned={({ item }) =>
                item ? setEntering(item) : showToast(t('barcodes:unknown.title'))
              }
            />
          )
        }
        menu={[
          cancel,
          count.status === 'posted' &&
            count.differingLines > 0 && {
              icon: 'swap-horizontal-outline',
              label: t('common:nav.movements'),
              onPress: () => goTo('movements', { refId: count.id }),
            },
        ]}
        footer={post && <Button {...(unreviewed ? review : post)} />}
        empty={{
          icon: 'clipboard-outline',
          title: t('count.bare.title'),
          message: t('count.bare.message'),
          children: mayEnter && <FindItemButton onFound={setEntering} />,
        }}
      />
      {entering && (
        <CountEntrySheet countId={count.id} item={entering} onClose={() => setEntering(null)} />
      )}
    </>
  );
}

export function CountScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const { id } = useLocalSearchParams<{ id: string }>();
  const count = useApiQuery(countsApi.get, { params: { id } });
  return (
    <Loaded query={count} frame={(waiting) => <Screen title={t('count')}>{waiting}</Screen>}>
      {(loaded) => <CountPage count={loaded} />}
    </Loaded>
  );
}
