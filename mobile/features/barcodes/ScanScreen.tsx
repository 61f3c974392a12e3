import { itemsApi } from '@stewardry/contract/stock';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, showFailure, useApiQuery, useCall } from '@/api';
import {
  dotted,
  EmptyState,
  Loaded,
  NoMatches,
  Row,
  RowCard,
  Screen,
  SearchBox,
} from '@/components';
import { useCameraDenied, useDebounced, useFormat, useIsDesk } from '@/hooks';
import { PhotoButtons } from './ScanButton';
import { UnknownBarcode } from './UnknownBarcode';
import type { Scanned } from './usePhotoScan';

const MATCHES_SHOWN = 20;

function Matches({ q }: { q: string }): ReactNode {
  const format = useFormat();
  const matches = useApiQuery(itemsApi.list, {
    query: { q, service: false, limit: MATCHES_SHOWN },
    fleeting: true,
  });
  return (
    <Loaded query={matches}>
      {({ items }) =>
        items.length === 0 ? (
          <NoMatches />
        ) : (
          <RowCard>
            {items.map(({ id, name, sku, barcode, onHand, unit }) => (
              <Row
                key={id}
                title={name}
                subtitle={dotted(sku, barcode)}
                value={format.quantity(onHand)}
                badge={unit}
                href={`/items/${id}`}
              />
            ))}
          </RowCard>
        )
      }
    </Loaded>
  );
}

/** Finds an item from a photo, a hand scanner or typing, and opens it so that it is seen before it moves. */
export function ScanScreen(): ReactNode {
  const { t } = useTranslation(['barcodes', 'common']);
  const call = useCall();
  const isDesk = useIsDesk();
  const cameraDenied = useCameraDenied();
  const [typed, setTyped] = useState('');
  const [unknown, setUnknown] = useState<string>();
  const q = useDebounced(typed.trim());

  const show = ({ code, item }: Scanned): void => {
    setTyped('');
    setUnknown(item ? undefined : code);
    if (item) router.push(`/items/${item.id}`);
  };
  async function find(code: string): Promise<void> {
    try {
      show({ code, item: await call(itemsApi.lookup, { query: { barcode: code } }) });
    } catch (error) {
      if (!isRefusal(error) || error.status !== 404) throw error;
      // Words that match some names are a search, whose results stay.
      const { items } = await call(itemsApi.list, { query: { q: code, service: false, limit: 1 } });
      if (items.length === 0) show({ code, item: null });
    }
  }
  function lookUp(text: string): void {
    const code = text.trim();
    if (code !== '') find(code).catch((error: unknown) => showFailure(error, () => lookUp(code)));
  }

  const photoButtons = !cameraDenied && typed === '' && <PhotoButtons onScanned={show} />;
  const intro = cameraDenied ? 'denied' : 'start';
  return (
    <Screen
      destination="scan"
      title={cameraDenied ? t('common:nav.skuSearch') : undefined}
      width="narrowPage"
      footer={!isDesk && photoButtons}
    >
      <SearchBox
        placeholder={t('search')}
        value={typed}
        onChange={setTyped}
        onSubmit={lookUp}
        autoFocus={isDesk}
      />
      {q !== '' ? (
        <Matches q={q} />
      ) : unknown !== undefined ? (
        <UnknownBarcode barcode={unknown} onDone={() => setUnknown(undefined)} />
      ) : (
        <EmptyState
          icon={cameraDenied ? 'search-outline' : 'barcode-outline'}
          title={t(`${intro}.title`)}
          message={t(`${intro}.message`)}
        />
      )}
      {isDesk && photoButtons}
    </Screen>
  );
}
