import { profileApi, signInApi, type Profile } from '@stewardry/contract/identity';
import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  AppText,
  Button,
  goTo,
  Inline,
  Loaded,
  Row,
  RowCard,
  Screen,
  Section,
  TextButton,
} from '@/components';
import { InstitutionArchive } from '@/features/imports/InstitutionArchive';
import { useCan, useOrg } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { AccountSheet, type AccountPart } from './AccountSheet';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { LanguageChips } from './LanguageChips';
import { useSignOut } from './useSignOut';

function AccountRows({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['identity', 'common']);
  const options = useApiQuery(signInApi.options);
  const [part, setPart] = useState<AccountPart>();
  const { email, emailConfirmed, hasPassword, phone } = profile;
  const noPhone = t(emailConfirmed ? 'phone.none' : 'phone.confirmEmailFirst');
  return (
    <>
      <RowCard>
        <Row
          icon="person-outline"
          title={t('common:nav.profile')}
          subtitle={email}
          onPress={() => goTo('profile')}
        />
        <Row
          icon="lock-closed-outline"
          title={t('password')}
          subtitle={t(hasPassword ? 'password.edit' : 'password.none')}
          onPress={() => setPart('password')}
        />
        {(options.data?.sms === true || phone !== null) && (
          <Row
            icon="chatbubble-outline"
            title={t('phone')}
            subtitle={phone ? t('phone.current', { phone }) : noPhone}
            onPress={emailConfirmed ? () => setPart('phone') : undefined}
          />
        )}
      </RowCard>
      {part && <AccountSheet part={part} profile={profile} onClose={() => setPart(undefined)} />}
    </>
  );
}

function SignOutButtons(): ReactNode {
  const { t } = useTranslation('identity');
  const signOut = useSignOut();
  const everywhere = useAction(signInApi.signOutEverywhere, { onSaved: signOut });
  const signOutEverywhere = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('signOut.everywhere.title'),
      message: t('signOut.everywhere.message'),
      confirmLabel: t('signOut'),
      danger: true,
    });
    if (confirmed) everywhere.run();
  };
  return (
    <>
      <Button secondary icon="log-out-outline" label={t('signOut')} onPress={signOut} />
      <Inline centered>
        <TextButton
          writes
          label={t('signOut.everywhere')}
          pending={everywhere.pending}
          onPress={signOutEverywhere}
        />
      </Inline>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['identity', 'institution', 'common']);
  const org = useOrg();
  const administers = useCan('administer');
  const profile = useApiQuery(profileApi.get);
  const saveProfile = useAction(profileApi.update);
  return (
    <Screen destination="settings">
      <ConfirmEmailBanner />
      <Section title={t('account')}>
        <Loaded query={profile}>{(loaded) => <AccountRows profile={loaded} />}</Loaded>
      </Section>
      <Section title={t('language')}>
        <LanguageChips onChosen={(language) => saveProfile.run({ body: { language } })} />
      </Section>
      <Section title={t('common:nav.institution')}>
        <RowCard>
          {administers && (
            <Row
              icon="options-outline"
              title={t('institution:settings.title')}
              subtitle={t('institution:settings.summary')}
              href="/settings/institution"
            />
          )}
          <Row
            icon="swap-horizontal-outline"
            title={t('institution:switch')}
            subtitle={org.name}
            href="/institutions"
          />
        </RowCard>
      </Section>
      <InstitutionArchive />
      <Section title={t('devices')}>
        <SignOutButtons />
      </Section>
      <AppText variant="caption" ink="quiet" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
