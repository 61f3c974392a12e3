import { profileApi } from '@stewardry/contract/identity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import { AppText, Banner, Inline, Sheet, SheetForm, TextButton, useApiForm } from '@/components';
import { CodeField } from './SecretFields';

function ConfirmEmailForm({ email, onSaved }: { email: string; onSaved: () => void }): ReactNode {
  const { t } = useTranslation('identity');
  const resend = useAction(profileApi.requestEmailCode, { savedMessage: t('code.resent') });
  const form = useApiForm(profileApi.confirmEmail, {
    defaults: { code: '' },
    savedMessage: t('confirmEmail.done'),
    onSaved,
  });
  return (
    <SheetForm form={form} submit={{ label: t('confirm') }}>
      <AppText>{t('code.sentByEmail', { email })}</AppText>
      <CodeField form={form} name="code" />
      <Inline>
        <TextButton
          writes
          label={t('code.again')}
          pending={resend.pending}
          onPress={() => resend.run()}
        />
      </Inline>
    </SheetForm>
  );
}

/** Shows until the user's address is confirmed. */
export function ConfirmEmailBanner(): ReactNode {
  const { t } = useTranslation('identity');
  const { data: profile } = useApiQuery(profileApi.get);
  const [open, setOpen] = useState(false);
  if (!profile || profile.emailConfirmed) return null;
  const close = (): void => setOpen(false);
  return (
    <>
      <Banner
        tone="warning"
        icon="mail-unread"
        title={t('confirmEmail.title')}
        message={t('confirmEmail.message', { email: profile.email })}
        action={{ writes: true, label: t('confirmEmail.enter'), onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet title={t('confirmEmail.title')} onClose={close}>
          <ConfirmEmailForm email={profile.email} onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
