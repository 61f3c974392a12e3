import { DEFAULT_PAGE_SIZE } from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../controls/TextButton';
import { RecordTable, type RecordsProps } from './RecordTable';

/** A `RecordTable` for a report that may run to thousands of rows: it mounts them page by page. */
export function LongTable<Item>({ items, ...table }: RecordsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(DEFAULT_PAGE_SIZE);
  return (
    <>
      <RecordTable items={items.slice(0, shown)} {...table} />
      {items.length > shown && (
        <TextButton label={t('showMore')} onPress={() => setShown(shown + DEFAULT_PAGE_SIZE)} />
      )}
    </>
  );
}
