import { check, field } from '@stewardry/contract';
import { signInApi } from '@stewardry/contract/identity';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction, useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  Button,
  FormButtons,
  Inline,
  TextButton,
  TextField,
  useApiForm,
} from '@/components';
import { CAN_CHOOSE_SERVER } from '@/device/server-address';
import { tokenStore } from '@/device/token-store';
import { useOnline } from '@/stores/connection';
import { startSession } from '@/stores/session';
import { ServerChoice } from './ServerChoice';
import { WelcomeFrame } from './WelcomeFrame';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['identity', 'common']);
  const online = useOnline();
  const given = useLocalSearchParams<{ email?: string }>();
  const options = useApiQuery(signInApi.options);
  const form = useApiForm(signInApi.withPassword, {
    defaults: { email: given.email ?? '', password: '' },
    onSaved: startSession,
  });

  const typedEmail = (): string => form.getValues('email').trim();
  const goOn = (pathname: '/sign-in-code' | '/forgot-password' | '/sign-up', more = {}): void =>
    router.push({ pathname, params: { email: typedEmail(), ...more } });
  const requestCode = useAction(signInApi.requestCode, {
    onSaved: () => goOn('/sign-in-code', { sentBy: 'email' }),
  });
  const hasChoice = options.data?.sms === true;
  const askForCode = (): void => {
    if (!hasChoice && check(field.email, typedEmail()).ok)
      requestCode.run({ body: { email: typedEmail() } });
    else goOn('/sign-in-code');
  };

  return (
    <WelcomeFrame title={t('signIn')} heading={t('common:appName')} lead={t('tagline')}>
      {!online && tokenStore.owesSignOut() && (
        <Banner tone="bad" title={t('signOut.owed.title')} message={t('signOut.owed.message')} />
      )}
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <TextField
          form={form}
          name="password"
          kind="password"
          label={t('password')}
          onSubmitEditing={form.submit}
        />
        <View style={styles.end}>
          <TextButton label={t('forgot')} onPress={() => goOn('/forgot-password')} />
        </View>
      </View>
      <FormButtons form={form} submit={{ label: t('signIn') }} />
      <Button
        writes
        secondary
        label={t(hasChoice ? 'code.send' : 'code.byEmail')}
        pending={requestCode.pending}
        onPress={askForCode}
      />
      <Inline centered gap="xxs">
        <AppText>{t(options.data?.invitedOnly ? 'beenInvited' : 'newHere')}</AppText>
        <TextButton label={t('signUp')} onPress={() => goOn('/sign-up')} />
      </Inline>
      {CAN_CHOOSE_SERVER && <ServerChoice />}
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
