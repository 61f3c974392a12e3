import type { Invitation } from '@stewardry/contract/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeadCard, StatusPill } from '@/components';
import { useRoleName } from './useRoleName';

export function InvitationCard({
  invitation: { orgName, role },
  children,
}: {
  invitation: Invitation;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('institution');
  const roleName = useRoleName();
  return (
    <LeadCard
      tag={roleName(role)}
      status={<StatusPill tone="warning" icon="mail-outline" label={t('invitation.title')} />}
      title={orgName}
      subtitle={t(`role.${role}`)}
    >
      {children}
    </LeadCard>
  );
}
