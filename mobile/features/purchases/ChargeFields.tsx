import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns, PickerField, type ApiForm } from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';

export interface ChargeNames {
  expenseAccountName?: string | null;
  departmentName?: string | null;
}

interface ChargeFieldsProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  /** Of the account and the department that the form starts with. */
  names?: ChargeNames;
  accountHint?: string;
  disabled?: boolean;
}

/** The account and the department that a purchase is charged to. */
export function ChargeFields<
  Values extends Record<'expenseAccountId' | 'departmentId', string | null>,
>({ form, names, accountHint, disabled }: ChargeFieldsProps<Values>): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const accounts = useAccountSource({ type: 'expense' });
  const departments = useDepartmentSource();
  return (
    <Columns>
      <PickerField
        {...{ form, disabled }}
        name={'expenseAccountId' as FieldPath<Values>}
        label={t('expenseAccount')}
        hint={accountHint}
        source={accounts}
        initialLabel={names?.expenseAccountName}
        clearable
      />
      <PickerField
        {...{ form, disabled }}
        name={'departmentId' as FieldPath<Values>}
        label={t('common:department')}
        source={departments}
        initialLabel={names?.departmentName}
        clearable
      />
    </Columns>
  );
}
