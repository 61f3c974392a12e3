import { membersApi } from '@stewardry/contract/institution';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, PickerField, TextField, useApiForm } from '@/components';
import { RoleField } from './RoleField';
import { useDepartmentSource } from './useDepartmentSource';

export function InviteMemberScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'identity', 'common']);
  const { email = '', role = 'employee' } = useLocalSearchParams<{
    email?: string;
    role?: string;
  }>();
  const departments = useDepartmentSource();
  const form = useApiForm(membersApi.invite, {
    defaults: { email, role, departmentId: null as string | null },
    savedMessage: t('member.invited'),
    onSaved: ({ id }) => router.dismissTo(`/members/${id}`),
  });
  return (
    <FormScreen title={t('member.invite')} form={form} submit={{ label: t('member.send') }}>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('identity:email')}
        hint={t('member.emailHint')}
      />
      <RoleField form={form} name="role" />
      <PickerField
        form={form}
        name="departmentId"
        label={t('common:department')}
        placeholder={t('common:none')}
        hint={t('member.departmentHint')}
        source={departments}
        clearable
      />
    </FormScreen>
  );
}
