import { signInApi } from '@stewardry/contract/identity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormButtons, useApiForm } from '@/components';
import { startSession } from '@/stores/session';
import { CodeSteps } from './CodeSteps';
import { CodeField, NewPasswordField } from './SecretFields';

function ChoosePassword({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('identity');
  const form = useApiForm(signInApi.reset, {
    defaults: { email, code: '', password: '' },
    savedMessage: t('password.saved'),
    onSaved: startSession,
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="password" />
      <FormButtons form={form} submit={{ label: t('reset.submit') }} />
    </>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation('identity');
  return (
    <CodeSteps
      title={t('forgot')}
      lead={t('reset.lead')}
      request={signInApi.requestReset}
      Redeem={ChoosePassword}
    />
  );
}
