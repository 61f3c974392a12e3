import { invitationsApi, type Invitation } from '@stewardry/contract/institution';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiList } from '@/api';
import { Button, Inline } from '@/components';
import { askToConfirm } from '@/stores/overlays';
import { InvitationCard } from './InvitationCard';
import { useEnterInstitution } from './useEnterInstitution';

// Someone who has just signed up may be waiting here to be invited.
const RECHECK_MS = 15_000;

function WaitingInvitation({
  invitation,
  onJoined,
}: {
  invitation: Invitation;
  onJoined: (orgId: string) => void;
}): ReactNode {
  const { t } = useTranslation('institution');
  const params = { id: invitation.id };
  const accept = useAction(invitationsApi.acceptListed, {
    onSaved: ({ orgId }) => onJoined(orgId),
  });
  const decline = useAction(invitationsApi.decline);
  const askToDecline = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('invitation.decline.title'),
      message: t('invitation.decline.message', { name: invitation.orgName }),
      confirmLabel: t('invitation.decline'),
      danger: true,
    });
    if (confirmed) decline.run({ params });
  };
  return (
    <InvitationCard invitation={invitation}>
      <Inline>
        <Button
          writes
          secondary
          label={t('invitation.decline')}
          pending={decline.pending}
          onPress={askToDecline}
        />
        <Button
          writes
          grow
          label={t('invitation.join')}
          pending={accept.pending}
          onPress={() => accept.run({ params })}
        />
      </Inline>
    </InvitationCard>
  );
}

export function WaitingInvitations(): ReactNode {
  const enter = useEnterInstitution();
  const { data } = useApiList(invitationsApi.list, { refetchInterval: RECHECK_MS });
  return data?.items.map((invitation) => (
    <WaitingInvitation key={invitation.id} invitation={invitation} onJoined={enter} />
  ));
}
