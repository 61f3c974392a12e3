import { typedOrZero, type Decimal } from '@stewardry/contract';
import { itemsApi, warehouseChange, warehousesApi } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/api';
import {
  AppText,
  GridLine,
  Inline,
  LineGrid,
  NumberField,
  PickerField,
  Stack,
  TextButton,
  type ApiForm,
  type GridColumn,
} from '@/components';
import { space } from '@/constants/theme';
import { ScanButton } from '@/features/barcodes/ScanButton';
import type { Scanned } from '@/features/barcodes/usePhotoScan';
import { OpenOrderWarning } from '@/features/purchases/OpenOrderWarning';
import { useFormat } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { quantityAbove, type MovementValues } from './movement-values';
import { useItemSource } from './useItemSource';

interface BeforeAndAfterProps {
  itemId: string;
  warehouseId: string;
  change: Decimal;
  /** What the lines above do to the same item. */
  earlier: Decimal;
}

function BeforeAndAfter({ itemId, warehouseId, change, earlier }: BeforeAndAfterProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const item = useApiQuery(itemsApi.get, { params: { id: itemId } }).data;
  const warehouse = useApiQuery(warehousesApi.get, { params: { id: warehouseId } }).data;
  if (!item || !warehouse) return null;
  const level = item.stock.find((held) => held.warehouseId === warehouseId);
  const before = earlier.plus(level?.onHand ?? 0);
  const after = change.plus(before);
  const state = after.lt(0) ? 'short' : change.eq(0) ? 'now' : 'nowAndAfter';
  return (
    <AppText variant="caption" ink={state === 'short' ? 'error' : 'quiet'}>
      {t(`movement.${state}`, {
        warehouse: warehouse.name,
        unit: item.unit,
        before: format.quantity(before),
        after: format.quantity(after),
      })}
    </AppText>
  );
}

interface MovementLineProps {
  form: ApiForm<MovementValues>;
  columns: readonly GridColumn[];
  index: number;
  onRemove?: () => void;
}

function MovementLine({ form, index, ...grid }: MovementLineProps): ReactNode {
  const items = useItemSource({ goodsOnly: true });
  const [kind, warehouseId, toWarehouseId, itemId, qty] = useWatch({
    control: form.control,
    name: ['kind', 'warehouseId', 'toWarehouseId', `lines.${index}.itemId`, `lines.${index}.qty`],
  });
  const qtyAbove = useWatch({
    control: form.control,
    compute: ({ lines }: MovementValues) => quantityAbove(lines, index),
  });
  const earlier = warehouseChange(kind, qtyAbove);
  const change = warehouseChange(kind, typedOrZero(qty));
  const note = itemId && warehouseId && (
    <View style={styles.note}>
      <BeforeAndAfter itemId={itemId} warehouseId={warehouseId} change={change} earlier={earlier} />
      {kind === 'transfer' && toWarehouseId !== null && (
        <BeforeAndAfter
          itemId={itemId}
          warehouseId={toWarehouseId}
          change={change.neg()}
          earlier={earlier.neg()}
        />
      )}
    </View>
  );
  return (
    <>
      <GridLine
        {...grid}
        index={index}
        note={note}
        cells={[
          (labels) => (
            <PickerField {...labels} form={form} name={`lines.${index}.itemId`} source={items} />
          ),
          (labels) => (
            <NumberField
              {...labels}
              form={form}
              name={`lines.${index}.qty`}
              signed={kind === 'adjust'}
              autoFocus={Boolean(itemId)}
            />
          ),
        ]}
      />
      {kind === 'receive' && <OpenOrderWarning itemId={itemId} />}
    </>
  );
}

export function MovementLines({ form }: { form: ApiForm<MovementValues> }): ReactNode {
  const { t } = useTranslation(['stock', 'barcodes', 'common']);
  const { fields, append, update, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const columns = [
    { title: t('item'), share: 2.4 },
    { title: t(kind === 'adjust' ? 'movement.change' : 'quantity') },
  ];

  const takeScanned = ({ item }: Scanned): void => {
    if (!item) return showToast(t('barcodes:unknown.title'));
    const lines = form.getValues('lines');
    const listed = lines.findIndex(({ itemId }) => itemId === item.id);
    const blank = lines.findIndex(({ itemId }) => itemId === null);
    if (listed >= 0) form.setFocus(`lines.${listed}.qty`);
    else if (blank >= 0) update(blank, { itemId: item.id, qty: lines[blank]?.qty ?? null });
    else append({ itemId: item.id, qty: null }, { shouldFocus: false });
  };

  return (
    <Stack gap="xs">
      <LineGrid columns={columns}>
        {fields.map(({ id }, index) => (
          <MovementLine
            key={id}
            {...{ form, columns, index }}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </LineGrid>
      <Inline spread>
        <TextButton
          icon="add-circle-outline"
          label={t('common:line.add')}
          onPress={() => append({ itemId: null, qty: null })}
        />
        <ScanButton labelled onScanned={takeScanned} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { flex: 1, gap: space.xxs, paddingVertical: space.sm } });
