import { membersApi, type Member } from '@stewardry/contract/institution';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { FormScreen, goBack, goTo, Loaded, PickerField, Screen, useApiForm } from '@/components';
import { useEmployeeSource } from '@/features/people/useEmployeeSource';
import { useOrg } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { RoleField } from './RoleField';
import { useDepartmentSource } from './useDepartmentSource';

function MemberForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const { id, name, version, role, departmentId, departmentName, employeeId } = member;
  const { me } = useOrg();
  const departments = useDepartmentSource();
  const employees = useEmployeeSource();
  const stepsDown = (edited: Pick<Member, 'role'>): boolean =>
    id === me.memberId && edited.role !== role;
  const form = useApiForm(membersApi.update, {
    params: { id },
    version,
    defaults: { role, departmentId, employeeId },
    confirm: (edited) =>
      !stepsDown(edited) ||
      askToConfirm({
        title: t('member.stepDown.title'),
        message: t('member.stepDown.message'),
        confirmLabel: t('member.stepDown.confirm'),
        danger: true,
      }),
    savedMessage: t('common:saved'),
    onSaved: (saved) => (stepsDown(saved) ? goTo('home') : goBack(`/members/${id}`)),
  });
  return (
    <FormScreen title={name} form={form}>
      <RoleField form={form} name="role" />
      <PickerField
        form={form}
        name="departmentId"
        label={t('common:department')}
        source={departments}
        initialLabel={departmentName}
        clearable
      />
      <PickerField
        form={form}
        name="employeeId"
        label={t('member.employee')}
        hint={t('member.employeeHint')}
        source={employees}
        clearable
      />
    </FormScreen>
  );
}

export function EditMemberScreen(): ReactNode {
  const { t } = useTranslation('institution');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(membersApi.get, { params: { id } });
  return (
    <Loaded
      fresh
      query={query}
      frame={(waiting) => <Screen title={t('member.edit')}>{waiting}</Screen>}
    >
      {(member) => <MemberForm member={member} />}
    </Loaded>
  );
}
