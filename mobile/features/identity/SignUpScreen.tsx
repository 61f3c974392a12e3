import { signInApi } from '@stewardry/contract/identity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FormButtons,
  goBack,
  Inline,
  TextButton,
  TextField,
  useApiForm,
} from '@/components';
import { startSession } from '@/stores/session';
import { WelcomeFrame } from './WelcomeFrame';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('identity');
  const form = useApiForm(signInApi.signUp, {
    defaults: { name: '', email: '', password: '' },
    onSaved: ({ userId }) => startSession(userId),
  });
  return (
    <WelcomeFrame title={t('signUp')}>
      <TextField form={form} name="name" label={t('yourName')} autoComplete="name" />
      <TextField form={form} name="email" kind="email" label={t('email')} />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
        onSubmitEditing={form.submit}
      />
      <FormButtons form={form} submit={{ label: t('signUp') }} />
      <Inline centered gap="xxs">
        <AppText>{t('haveAccount')}</AppText>
        <TextButton label={t('signIn')} onPress={() => goBack('/sign-in')} />
      </Inline>
    </WelcomeFrame>
  );
}
