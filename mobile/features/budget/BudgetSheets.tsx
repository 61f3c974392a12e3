import { budgetApi, type BudgetLine } from '@stewardry/contract/budget';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  dotted,
  NumberField,
  PickerField,
  Sheet,
  SheetForm,
  TextField,
  useApiForm,
} from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';

interface YearSheetProps {
  fiscalYear: number;
  onClose: () => void;
}

export function BudgetLineSheet({
  line,
  fiscalYear,
  onClose,
}: YearSheetProps & { line?: BudgetLine }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const accounts = useAccountSource();
  const departments = useDepartmentSource();
  const form = useApiForm(line ? budgetApi.update : budgetApi.create, {
    params: { id: line?.id },
    version: line?.version,
    defaults: {
      fiscalYear,
      accountId: line?.accountId ?? null,
      departmentId: line?.departmentId ?? null,
      amount: line?.amount ?? null,
      note: '',
    },
    onSaved: onClose,
  });
  return (
    <Sheet
      title={dotted(t(line ? 'revise' : 'add'), t('common:fiscalYear.named', { year: fiscalYear }))}
      onClose={onClose}
    >
      <SheetForm form={form}>
        <PickerField form={form} name="accountId" label={t('account')} source={accounts} />
        <PickerField
          form={form}
          name="departmentId"
          label={t('common:department')}
          source={departments}
          initialLabel={line?.departmentName}
          placeholder={t('wholeInstitution')}
          clearable
        />
        <NumberField form={form} name="amount" label={t('amount')} onSubmitEditing={form.submit} />
        {line && <TextField form={form} name="note" label={t('reason')} />}
      </SheetForm>
    </Sheet>
  );
}

export function CopyYearSheet({ fiscalYear, onClose }: YearSheetProps): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const form = useApiForm(budgetApi.copy, {
    defaults: { fiscalYear, percentChange: '0' },
    savedMessage: t('copy.done'),
    onSaved: onClose,
  });
  return (
    <Sheet title={t('copy.title')} onClose={onClose}>
      <SheetForm form={form} submit={{ label: t('common:copy') }}>
        <AppText>{t('copy.message', { from: fiscalYear - 1, to: fiscalYear })}</AppText>
        <NumberField
          signed
          form={form}
          name="percentChange"
          label={t('copy.percent')}
          hint={t('copy.hint')}
        />
      </SheetForm>
    </Sheet>
  );
}
