import { ROLES } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type FieldProps } from '@/components';
import { useRoleName } from './useRoleName';

export function RoleField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): ReactNode {
  const { t } = useTranslation('institution');
  const roleName = useRoleName();
  const chosen: unknown = useWatch({ control: form.control, name });
  const choices = ROLES.map((role) => ({
    value: role,
    label: roleName(role),
    description: t(`role.${role}`),
  }));
  const hint = choices.find(({ value }) => value === chosen)?.description;
  return <ChoiceField label={t('field.role')} {...{ form, name, choices, hint }} />;
}
