import { booksApi, type BooksSettings } from '@stewardry/contract/books';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { RecordSheet, Row, RowCard, Section } from '@/components';
import { useAccountSource } from './useAccountSource';

export function PayablesSetting({ settings }: { settings: BooksSettings }): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const liabilities = useAccountSource({ type: 'liability' });
  const [choosing, setChoosing] = useState(false);
  const update = useAction(booksApi.updateSettings, { savedMessage: t('common:saved') });
  const { payablesAccountId: id, payablesAccountLabel } = settings;
  return (
    <Section
      title={t('payables.title')}
      action={{
        label: t('payables.change'),
        writes: true,
        pending: update.pending,
        onPress: () => setChoosing(true),
      }}
    >
      <RowCard>
        <Row
          icon="wallet-outline"
          title={payablesAccountLabel ?? t('payables.unset')}
          subtitle={t(id ? 'payables.about' : 'payables.unsetAbout')}
          href={id !== null && `/accounts/${id}`}
        />
      </RowCard>
      {choosing && (
        <RecordSheet
          label={t('payables.title')}
          source={liabilities}
          value={id}
          onChange={(account) => account && update.run({ body: { payablesAccountId: account.id } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
