import { itemsApi, type Item } from '@stewardry/contract/stock';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { FormScreen, goBack, LoadedScreen } from '@/components';
import { ItemFields, useItemForm } from './ItemForm';

export function NewItemScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  const form = useItemForm({ barcode }, ({ id }) => router.replace(`/items/${id}`));
  return (
    <FormScreen title={t('item.add')} form={form}>
      <ItemFields form={form} />
    </FormScreen>
  );
}

function ItemEditor({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('stock');
  const form = useItemForm(item, ({ id }) => goBack(`/items/${id}`));
  return (
    <FormScreen title={t('item.edit')} form={form}>
      <ItemFields form={form} hasMoved={item.lastMovedAt !== null} />
    </FormScreen>
  );
}

export function EditItemScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useApiQuery(itemsApi.get, { params: { id } });
  return (
    <LoadedScreen fresh title={t('item.edit')} query={item}>
      {(loaded) => <ItemEditor item={loaded} />}
    </LoadedScreen>
  );
}
