import { membersApi, type Member } from '@stewardry/contract/institution';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Avatar,
  FormScreen,
  goBack,
  goTo,
  LoadedScreen,
  PickerField,
  Row,
  RowCard,
  useApiForm,
} from '@/components';
import { useEmployeeSource } from '@/features/people/useEmployeeSource';
import { useOrg } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { RoleField } from './RoleField';
import { useDepartmentSource } from './useDepartmentSource';

function MemberForm({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const { id, name, email, version, role, departmentId, departmentName, employeeId } = member;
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
    <FormScreen title={t('member.edit')} form={form}>
      <RowCard>
        <Row leading={<Avatar name={name} />} title={name} subtitle={email !== name && email} />
      </RowCard>
      <RoleField form={form} name="role" />
      <PickerField
        form={form}
        name="departmentId"
        label={t('common:department')}
        placeholder={t('common:none')}
        source={departments}
        initialLabel={departmentName}
        clearable
      />
      <PickerField
        form={form}
        name="employeeId"
        label={t('member.employee')}
        hint={t('member.employeeHint')}
        placeholder={t('member.notLinked')}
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
    <LoadedScreen fresh title={t('member.edit')} query={query}>
      {(member) => <MemberForm member={member} />}
    </LoadedScreen>
  );
}
