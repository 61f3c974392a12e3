import { membersApi, type Member } from '@stewardry/contract/institution';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { useOrg } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';

type Removed = Pick<Member, 'id' | 'name'> & Partial<Pick<Member, 'status'>>;

/** Removes a member, or revokes their invitation, after asking. For administrators. */
export function useRemoveMember(): {
  remove: (member: Removed) => Promise<void>;
  pending: boolean;
} {
  const { t } = useTranslation('institution');
  const { me } = useOrg();
  const { run, pending } = useAction(membersApi.remove, { savedMessage: t('member.accessEnded') });
  const remove = async ({ id, name, status }: Removed): Promise<void> => {
    const ofAnother = status === 'invited' ? 'revoke' : 'remove';
    const kind = id === me.memberId ? 'leave' : ofAnother;
    const confirmed = await askToConfirm({
      title: t(`member.${kind}.title`, { name }),
      message: t(`member.${kind}.message`),
      confirmLabel: t(`member.${kind}.confirm`),
      danger: true,
    });
    if (confirmed) run({ params: { id } });
  };
  return { remove, pending };
}
