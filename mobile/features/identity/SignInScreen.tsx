import { signInApi } from '@stewardry/contract/identity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FormButtons, Inline, TextButton, TextField, useApiForm } from '@/components';
import { startSession } from '@/stores/session';
import { WelcomeFrame } from './WelcomeFrame';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('identity');
  const form = useApiForm(signInApi.withPassword, {
    defaults: { email: '', password: '' },
    onSaved: ({ userId }) => startSession(userId),
  });
  return (
    <WelcomeFrame title={t('signIn')}>
      <TextField form={form} name="email" kind="email" label={t('email')} />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      <FormButtons form={form} submit={{ label: t('signIn') }} />
      <Inline centered gap="xxs">
        <AppText>{t('newHere')}</AppText>
        <TextButton label={t('signUp')} onPress={() => router.push('/sign-up')} />
      </Inline>
    </WelcomeFrame>
  );
}
