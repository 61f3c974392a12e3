import {
  itemsApi,
  MOVEMENT_KINDS,
  movementsApi,
  warehousesApi,
  type ItemWithStock,
} from '@stewardry/contract/stock';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFailure, useApiQuery } from '@/api';
import {
  ChoiceField,
  choicesOf,
  FieldRow,
  FormScreen,
  goBack,
  LoadedScreen,
  PickerField,
  Section,
  TextField,
  useApiForm,
} from '@/components';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';
import { showToast } from '@/stores/overlays';
import { likelyWarehouseId, movementBody, type MovementValues } from './movement-values';
import { MovementLines } from './MovementLines';
import { useWarehouseSource } from './useWarehouseSource';

function MovementForm({ defaults }: { defaults: MovementValues }): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const warehouses = useWarehouseSource();
  const departments = useDepartmentSource();
  const itemId = defaults.lines[0]?.itemId;
  const form = useApiForm(movementsApi.createBatch, {
    defaults,
    toBody: movementBody,
    savedMessage: t('movement.saved'),
    onSaved: () => goBack(itemId ? `/items/${itemId}` : '/movements'),
    onRefused(refusal) {
      // A line that is short already says so under its quantity.
      if (refusal.status === 409) showToast(describeFailure(refusal));
      return refusal.status === 409;
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormScreen
      title={t('movement.new')}
      form={form}
      submit={{ label: t(`movement.save.${kind}`) }}
    >
      <ChoiceField
        form={form}
        name="kind"
        hideLabel
        label={t('movement.kind')}
        choices={choicesOf(MOVEMENT_KINDS, (value) => t(`movement.do.${value}`))}
      />
      <FieldRow>
        <PickerField
          form={form}
          name="warehouseId"
          label={t(kind === 'transfer' ? 'movement.from' : 'warehouse')}
          source={warehouses}
        />
        {kind === 'transfer' && (
          <PickerField
            form={form}
            name="toWarehouseId"
            label={t('movement.to')}
            source={warehouses}
          />
        )}
        {kind === 'issue' && (
          <PickerField
            form={form}
            name="departmentId"
            label={t('common:department')}
            placeholder={t('optional')}
            source={departments}
            clearable
          />
        )}
      </FieldRow>
      <Section title={t('items')}>
        <MovementLines form={form} />
      </Section>
      <TextField
        form={form}
        name="reason"
        label={t('movement.reason')}
        placeholder={kind === 'adjust' ? undefined : t('optional')}
      />
    </FormScreen>
  );
}

export function MovementFormScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const { kind, itemId, warehouseId } =
    useLocalSearchParams<Partial<Record<'kind' | 'itemId' | 'warehouseId', string>>>();
  const warehouses = useApiQuery(warehousesApi.list, { query: { limit: 2 } });
  const item = useApiQuery(itemsApi.get, {
    params: { id: itemId ?? '' },
    enabled: Boolean(itemId),
  });
  const formFor = (given?: ItemWithStock): ReactNode => (
    <LoadedScreen fresh title={t('movement.new')} query={warehouses}>
      {({ items }) => (
        <MovementForm
          defaults={{
            kind: MOVEMENT_KINDS.find((known) => known === kind) ?? 'issue',
            warehouseId: warehouseId ?? likelyWarehouseId(items, given),
            toWarehouseId: null,
            departmentId: null,
            reason: '',
            lines: [{ itemId: given?.id ?? null, qty: null }],
          }}
        />
      )}
    </LoadedScreen>
  );
  if (!itemId) return formFor();
  return (
    <LoadedScreen fresh title={t('movement.new')} query={item}>
      {formFor}
    </LoadedScreen>
  );
}
