import { ACCOUNT_TYPES } from '@stewardry/contract/books';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '@/hooks';
import { Ledger } from './Ledger';

export function TypeLedgerScreen(): ReactNode {
  const { t } = useTranslation('books');
  const say = useSay();
  const params = useLocalSearchParams<{ type?: string }>();
  const type = ACCOUNT_TYPES.find((known) => known === params.type);
  if (!type) return <Redirect href="/accounts" />;
  return (
    <Ledger
      type={type}
      card={{ title: say(`books.section.${type}`), subtitle: t('ledger.wholeType') }}
    />
  );
}
