import { allows } from '@stewardry/contract';
import {
  countsApi,
  countTransitions,
  type CountLineFilter,
  type CountWithProgress,
  type Item,
} from '@stewardry/contract/stock';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  anyOr,
  Banner,
  Button,
  Chips,
  goTo,
  ListScreen,
  LoadedScreen,
  offered,
  RecordSheet,
} from '@/components';
import { ScanButton } from '@/features/barcodes/ScanButton';
import { useCan } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { CountEntrySheet, type CountEntry } from './CountEntrySheet';
import { CountLead } from './CountLead';
import { useCodeLookup } from './useCodeLookup';
import { useCountClosing } from './useCountClosing';
import { useCountColumns } from './useCountColumns';
import { useItemSource } from './useItemSource';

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

function CountPage({ count }: { count: CountWithProgress }): ReactNode {
  const { t } = useTranslation(['stock', 'barcodes', 'common']);
  const columns = useCountColumns();
  const [filter, setFilter] = useState<CountLineFilter | null>(null);
  const [entering, setEntering] = useState<CountEntry | null>(null);
  const lookUp = useCodeLookup(setEntering);
  const { post, cancel } = useCountClosing(count);
  const mayEnter = useCan('stock.write') && allows(countTransitions, count.status, 'enter');
  const filters = offered<Exclude<CountLineFilter, 'counted'>>([
    mayEnter && 'uncounted',
    'differences',
    (count.recountLines > 0 || filter === 'recount') && 'recount',
  ]);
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
        width="page"
        endpoint={countsApi.lines}
        params={{ id: count.id }}
        query={{ filter }}
        searchHint={t('item.search')}
        onSearchSubmit={mayEnter ? lookUp : undefined}
        filters={
          <Chips
            label={t('items')}
            choices={anyOr(t('common:all'), filters, (name) => t(`count.filter.${name}`))}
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
        columns={columns}
        href={({ id }) => !mayEnter && `/items/${id}`}
        onPress={({ id, name }) => setEntering({ id, name, inTurn: true })}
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
      {entering && <CountEntrySheet countId={count.id} entry={entering} onChange={setEntering} />}
    </>
  );
}

export function CountScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const { id } = useLocalSearchParams<{ id: string }>();
  const count = useApiQuery(countsApi.get, { params: { id } });
  return (
    <LoadedScreen title={t('count')} query={count}>
      {(loaded) => <CountPage count={loaded} />}
    </LoadedScreen>
  );
}
