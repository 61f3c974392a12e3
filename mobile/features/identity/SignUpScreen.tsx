import { signInApi } from '@stewardry/contract/identity';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormButtons, TextField, useApiForm } from '@/components';
import { startSession } from '@/stores/session';
import { BackToSignIn } from './BackToSignIn';
import { NewPasswordField } from './SecretFields';
import { WelcomeFrame } from './WelcomeFrame';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('identity');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useApiForm(signInApi.signUp, {
    defaults: { name: '', email, password: '' },
    onSaved: startSession,
  });
  return (
    <WelcomeFrame title={t('signUp')} heading={t('signUp.heading')} lead={t('signUp.lead')}>
      <TextField
        form={form}
        name="name"
        label={t('yourName')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField form={form} name="password" label={t('password')} />
      <FormButtons form={form} submit={{ label: t('signUp') }} />
      <BackToSignIn question={t('haveAccount')} />
    </WelcomeFrame>
  );
}
