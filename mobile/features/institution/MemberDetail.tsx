import { allows } from '@stewardry/contract';
import {
  MEMBER_TRANSITIONS,
  membersApi,
  type Member,
  type MemberAction,
} from '@stewardry/contract/institution';
import { employeesApi } from '@stewardry/contract/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import { AppText, Button, Facts, goTo, LeadCard, Loaded, Row, RowCard, Screen } from '@/components';
import { useFormat } from '@/hooks';
import { MemberStatusPill } from './MemberStatusPill';
import { useRemoveMember } from './useRemoveMember';
import { useRoleName } from './useRoleName';

function MemberButtons({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('institution');
  const { id, email, role, status } = member;
  const removal = useRemoveMember();
  const resend = useAction(membersApi.resend, { savedMessage: t('member.invited') });
  const may = (action: MemberAction): boolean => allows(MEMBER_TRANSITIONS, status, action);
  return (
    <>
      {may('resend') && (
        <Button
          writes
          label={t('member.resend')}
          pending={resend.pending}
          onPress={() => resend.run({ params: { id } })}
        />
      )}
      {may('inviteAgain') && (
        <Button
          writes
          label={t('member.inviteAgain')}
          onPress={() => router.push({ pathname: '/members/new', params: { email, role } })}
        />
      )}
      {may('remove') && (
        <Button
          writes
          secondary
          danger
          label={t(status === 'invited' ? 'member.revoke' : 'member.remove')}
          pending={removal.pending}
          onPress={() => removal.remove(member)}
        />
      )}
    </>
  );
}

function MemberFacts({ member, onEdit }: { member: Member; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const format = useFormat();
  const roleName = useRoleName();
  const { id, name, email, role, departmentName, employeeId, invitationExpiresAt } = member;
  const employee = useApiQuery(employeesApi.get, {
    params: { id: employeeId ?? '' },
    enabled: employeeId !== null,
  });
  return (
    <>
      <LeadCard
        tag={roleName(role)}
        status={<MemberStatusPill member={member} />}
        title={name}
        subtitle={name === email ? null : email}
      >
        <AppText>{t(`role.${role}`)}</AppText>
      </LeadCard>
      <Facts
        facts={[
          { label: t('common:department'), value: departmentName ?? t('common:none') },
          {
            label: t('member.employee'),
            value: employeeId ? employee.data?.fullName : t('member.notLinked'),
            href: employeeId !== null && `/employees/${employeeId}`,
          },
          {
            label: t('member.validUntil'),
            value: invitationExpiresAt && format.instant(invitationExpiresAt),
          },
        ]}
      />
      <RowCard>
        {onEdit && (
          <Row
            icon="key-outline"
            title={t('member.edit')}
            subtitle={t('member.edit.summary')}
            onPress={onEdit}
          />
        )}
        <Row
          icon="footsteps-outline"
          title={t('common:nav.activity')}
          subtitle={t('member.activity')}
          onPress={() => goTo('activity', { memberId: id })}
        />
      </RowCard>
    </>
  );
}

export function MemberDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('institution');
  const query = useApiQuery(membersApi.get, { params: { id } });
  const edit = (): void => router.push(`/members/${id}/edit`);
  return (
    <Screen title={t('member.title')} footer={query.data && <MemberButtons member={query.data} />}>
      <Loaded query={query}>
        {(member) => (
          <MemberFacts
            member={member}
            onEdit={allows(MEMBER_TRANSITIONS, member.status, 'edit') ? edit : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}
