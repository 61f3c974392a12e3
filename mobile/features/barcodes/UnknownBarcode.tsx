import { itemsApi, type Item } from '@stewardry/contract/stock';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { Button, EmptyState, RecordSheet } from '@/components';
import { useItemSource } from '@/features/stock/useItemSource';
import { askToConfirm } from '@/stores/overlays';

interface UnknownBarcodeProps {
  barcode: string;
  /** Called once the user has done something about it. */
  onDone: () => void;
}

export function UnknownBarcode({ barcode, onDone }: UnknownBarcodeProps): ReactNode {
  const { t } = useTranslation('barcodes');
  const items = useItemSource();
  const [choosing, setChoosing] = useState(false);
  const update = useAction(itemsApi.update, {
    savedMessage: t('attach.done'),
    onSaved({ id }) {
      onDone();
      router.push(`/items/${id}`);
    },
  });

  const addItem = (): void => {
    onDone();
    router.push({ pathname: '/items/new', params: { barcode } });
  };
  const attachTo = async (item: Item): Promise<void> => {
    const question = {
      title: t('attach.replace.title'),
      message: t('attach.replace.message', { name: item.name, barcode: item.barcode }),
      confirmLabel: t('attach.replace.confirm'),
    };
    if (item.barcode !== null && !(await askToConfirm(question))) return;
    update.run({ params: { id: item.id }, body: { barcode, version: item.version } });
  };

  return (
    <EmptyState
      icon="help-outline"
      title={t('unknown.title')}
      message={barcode}
      action={{ writes: true, icon: 'add', label: t('unknown.add'), onPress: addItem }}
    >
      <Button
        writes
        secondary
        label={t('unknown.attach')}
        pending={update.pending}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <RecordSheet
          label={t('unknown.attach')}
          source={items}
          value={null}
          onChange={(item) => item && void attachTo(item)}
          onClose={() => setChoosing(false)}
        />
      )}
    </EmptyState>
  );
}
