import { signInApi } from '@stewardry/contract/identity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormButtons, useApiForm } from '@/components';
import { startSession } from '@/stores/session';
import { CodeSteps } from './CodeSteps';
import { CodeField } from './SecretFields';

function EnterCode({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('identity');
  const form = useApiForm(signInApi.withCode, {
    defaults: { email, code: '' },
    onSaved: startSession,
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <FormButtons form={form} submit={{ label: t('continue') }} />
    </>
  );
}

export function CodeSignInScreen(): ReactNode {
  const { t } = useTranslation('identity');
  return (
    <CodeSteps
      title={t('byCode.title')}
      lead={t('byCode.lead')}
      request={signInApi.requestCode}
      Redeem={EnterCode}
    />
  );
}
