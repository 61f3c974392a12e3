import type { Member, MemberStatus } from '@stewardry/contract/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type StatusLook } from '@/components';
import { useMinute } from '@/hooks';

const LOOKS: Record<MemberStatus | 'expired', StatusLook> = {
  invited: { tone: 'warning', icon: 'mail-outline' },
  expired: { tone: 'bad', icon: 'time-outline' },
  active: { tone: 'good' },
  removed: { tone: 'neutral' },
};

export function MemberStatusPill({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('institution');
  const now = useMinute().toISOString();
  const expired = member.invitationExpiresAt !== null && member.invitationExpiresAt < now;
  const state = expired ? 'expired' : member.status;
  return <StatusPill label={t(`member.status.${state}`)} {...LOOKS[state]} />;
}
