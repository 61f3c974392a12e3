import { ROLES, translate } from '@stewardry/contract';
import { membersApi } from '@stewardry/contract/institution';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormScreen, PickerField, TextField, useApiForm } from '@/components';
import { useLanguage } from '@/stores/preferences';
import { useDepartmentSource } from './useDepartmentSource';

export function InviteMemberScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'identity', 'common']);
  const language = useLanguage();
  const departments = useDepartmentSource();
  const form = useApiForm(membersApi.invite, {
    defaults: { email: '', role: 'employee', departmentId: null as string | null },
    savedMessage: t('member.invited'),
    onSaved: ({ id }) => router.replace(`/members/${id}`),
  });
  const roles = ROLES.map((role) => ({
    value: role,
    label: translate(language, `common.role.${role}`),
  }));
  return (
    <FormScreen title={t('member.invite')} form={form} submit={{ label: t('member.send') }}>
      <TextField form={form} name="email" kind="email" label={t('identity:email')} />
      <ChoiceField form={form} name="role" label={t('member.role')} choices={roles} />
      <PickerField
        form={form}
        name="departmentId"
        label={t('common:department')}
        source={departments}
        clearable
      />
    </FormScreen>
  );
}
