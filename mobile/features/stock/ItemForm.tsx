import { itemsApi, type Item } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  FieldRow,
  NumberField,
  SheetForm,
  TextField,
  useApiForm,
  type AddFormProps,
  type ApiForm,
} from '@/components';
import { ScanButton } from '@/features/barcodes/ScanButton';

interface ItemValues extends Pick<Item, 'name' | 'sku' | 'unit' | 'lastPrice' | 'service'> {
  barcode: string;
  reorderLevel: string | null;
}

/** Edits `item` if it has an id, and otherwise starts a new one from it. */
export function useItemForm(
  item: Partial<Item>,
  onSaved: (item: Item) => void,
): ApiForm<ItemValues> {
  return useApiForm(item.id ? itemsApi.update : itemsApi.create, {
    params: { id: item.id },
    version: item.version,
    defaults: {
      name: item.name ?? '',
      sku: item.sku ?? '',
      unit: item.unit ?? '',
      barcode: item.barcode ?? '',
      reorderLevel: item.reorderLevel ?? null,
      lastPrice: item.lastPrice ?? null,
      service: item.service ?? false,
    },
    onSaved,
  });
}

interface ItemFieldsProps {
  form: ApiForm<ItemValues>;
  hasMoved?: boolean;
}

export function ItemFields({ form, hasMoved = false }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const service = useWatch({ control: form.control, name: 'service' });
  const scan = (
    <ScanButton onScanned={({ code }) => form.setValue('barcode', code, { shouldDirty: true })} />
  );
  return (
    <>
      <TextField form={form} name="name" label={t('common:name')} />
      <FieldRow>
        <TextField form={form} name="sku" kind="code" label={t('sku')} hint={t('item.skuHint')} />
        <TextField
          form={form}
          name="unit"
          label={t('unit')}
          autoCapitalize="none"
          readOnly={hasMoved}
          hint={t(hasMoved ? 'item.unitFrozen' : 'item.unitHint')}
        />
      </FieldRow>
      {!service && (
        <TextField
          form={form}
          name="barcode"
          kind="code"
          label={t('barcode')}
          placeholder={t('optional')}
          trailing={scan}
        />
      )}
      <FieldRow>
        {!service && (
          <NumberField
            form={form}
            name="reorderLevel"
            label={t('reorderLevel')}
            placeholder={t('optional')}
            hint={t('item.reorderHint')}
          />
        )}
        <NumberField
          form={form}
          name="lastPrice"
          label={t('lastPrice')}
          placeholder={t('optional')}
          hint={t('item.priceHint')}
        />
      </FieldRow>
      {!hasMoved && <CheckField form={form} name="service" label={t('item.isService')} />}
    </>
  );
}

export function AddItemForm({ typed, onSaved }: AddFormProps<Item>): ReactNode {
  const form = useItemForm({ name: typed }, onSaved);
  return (
    <SheetForm form={form}>
      <ItemFields form={form} />
    </SheetForm>
  );
}

export function ProposeItemForm({ typed, onSaved }: AddFormProps<Item>): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const form = useApiForm(itemsApi.propose, {
    defaults: { name: typed, unit: '', service: false },
    onSaved,
  });
  return (
    <SheetForm form={form}>
      <TextField form={form} name="name" label={t('common:name')} hint={t('item.proposeHint')} />
      <TextField
        form={form}
        name="unit"
        label={t('unit')}
        autoCapitalize="none"
        hint={t('item.unitHint')}
      />
      <CheckField form={form} name="service" label={t('item.isService')} />
    </SheetForm>
  );
}
