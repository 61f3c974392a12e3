import { KPI_PERIODS, kpisApi, type Kpi } from '@stewardry/contract/performance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckField,
  ChoiceField,
  choicesOf,
  FieldRow,
  NumberField,
  PickerField,
  Sheet,
  SheetForm,
  TextField,
  useApiForm,
} from '@/components';
import { useDepartmentSource } from '../institution/useDepartmentSource';

interface KpiSheetProps {
  kpi?: Kpi;
  onSaved: (kpi: Kpi) => void;
  onClose: () => void;
}

export function KpiSheet({ kpi, onSaved, onClose }: KpiSheetProps): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  const departments = useDepartmentSource();
  const form = useApiForm(kpi ? kpisApi.update : kpisApi.create, {
    params: { id: kpi?.id },
    version: kpi?.version,
    defaults: {
      name: kpi?.name ?? '',
      unit: kpi?.unit ?? '',
      target: kpi?.target ?? null,
      period: kpi?.period ?? 'monthly',
      departmentId: kpi?.departmentId ?? null,
      archived: kpi?.archived ?? false,
    },
    onSaved,
  });
  const periods = choicesOf(KPI_PERIODS, (period) => t(`period.${period}`));
  return (
    <Sheet title={t(kpi ? 'kpi.edit' : 'kpi.add')} onClose={onClose}>
      <SheetForm form={form}>
        <TextField form={form} name="name" label={t('common:name')} autoFocus={!kpi} />
        <FieldRow>
          <NumberField
            form={form}
            name="target"
            label={t('kpi.target')}
            hint={t(kpi ? 'kpi.target.kept' : 'kpi.target.hint')}
          />
          <TextField
            form={form}
            name="unit"
            label={t('kpi.unit')}
            hint={t('kpi.unit.hint')}
            autoCapitalize="none"
          />
        </FieldRow>
        <ChoiceField form={form} name="period" label={t('common:period')} choices={periods} />
        <PickerField
          form={form}
          name="departmentId"
          label={t('kpi.appliesTo')}
          placeholder={t('kpi.everyone')}
          source={departments}
          initialLabel={kpi?.departmentName}
          clearable
        />
        {kpi && (
          <CheckField
            form={form}
            name="archived"
            label={t('common:archived')}
            hint={t('kpi.archived.hint')}
          />
        )}
      </SheetForm>
    </Sheet>
  );
}
