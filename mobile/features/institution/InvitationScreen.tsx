import { profileApi } from '@stewardry/contract/identity';
import { invitationsApi, type Invitation } from '@stewardry/contract/institution';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, useAction, useApiQuery } from '@/api';
import { Banner, Button, EmptyState, Inline, Loaded, TextButton } from '@/components';
import { useSignOut } from '@/features/identity/useSignOut';
import { WelcomeFrame } from '@/features/identity/WelcomeFrame';
import { useSession } from '@/stores/session';
import { InvitationCard } from './InvitationCard';
import { useEnterInstitution } from './useEnterInstitution';

interface AnswerProps {
  code: string;
  invitation: Invitation;
}

function SignInFirst({ code, invitation: { email } }: AnswerProps): ReactNode {
  const { t } = useTranslation('identity');
  const goOn = (pathname: '/sign-up' | '/sign-in'): void => {
    useSession.setState({ invitationCode: code });
    router.replace({ pathname, params: { email } });
  };
  return (
    <>
      <Button label={t('signUp')} onPress={() => goOn('/sign-up')} />
      <Button secondary label={t('signIn')} onPress={() => goOn('/sign-in')} />
    </>
  );
}

function Accept({
  code,
  invitation,
  onJoined,
}: AnswerProps & { onJoined: (orgId: string) => void }): ReactNode {
  const { t } = useTranslation(['institution', 'identity']);
  const signOut = useSignOut();
  const { data: profile } = useApiQuery(profileApi.get);
  const accept = useAction(invitationsApi.accept, { onSaved: ({ orgId }) => onJoined(orgId) });
  if (profile && profile.email !== invitation.email) {
    return (
      <>
        <Banner
          tone="warning"
          title={t('signedInAs', { email: profile.email })}
          message={t('invitation.otherAccount')}
        />
        <Button label={t('identity:signOut')} onPress={signOut} />
      </>
    );
  }
  return (
    <Button
      writes
      label={t('invitation.accept')}
      pending={accept.pending}
      onPress={() => accept.run({ body: { code } })}
    />
  );
}

/** Where an invitation's link leads, whether or not its reader is signed in. */
export function InvitationScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'identity']);
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const { userId, orgId } = useSession();
  const enter = useEnterInstitution();
  const query = useApiQuery(invitationsApi.preview, { query: { code }, fleeting: true });
  useEffect(() => {
    if (userId) useSession.setState({ invitationCode: null });
  }, [userId]);

  const inside: Href = orgId ? '/' : '/institutions';
  const leave = (): void => router.replace(userId ? inside : '/sign-in');
  const lead = query.data
    ? t('invitation.lead', { email: query.data.email })
    : t('identity:tagline');
  return (
    <WelcomeFrame title={t('invitation.title')} lead={lead}>
      {isRefusal(query.error) ? (
        <EmptyState
          icon="mail-open-outline"
          title={t('invitation.gone.title')}
          message={t('invitation.gone.message')}
          action={{ label: t('identity:continue'), onPress: leave }}
        />
      ) : (
        <>
          <Loaded query={query}>
            {(invitation) => (
              <>
                <InvitationCard invitation={invitation} />
                {userId ? (
                  <Accept {...{ code, invitation }} onJoined={enter} />
                ) : (
                  <SignInFirst {...{ code, invitation }} />
                )}
              </>
            )}
          </Loaded>
          <Inline centered>
            <TextButton label={t('invitation.notNow')} onPress={leave} />
          </Inline>
        </>
      )}
    </WelcomeFrame>
  );
}
