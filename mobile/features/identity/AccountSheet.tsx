import { profileApi, type Profile } from '@stewardry/contract/identity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { AppText, Inline, Sheet, SheetForm, TextButton, TextField, useApiForm } from '@/components';
import { CodeField, NewPasswordField } from './SecretFields';

interface AccountFormProps {
  profile: Profile;
  onClose: () => void;
}

function NameForm({ profile, onClose }: AccountFormProps): ReactNode {
  const { t } = useTranslation('identity');
  const form = useApiForm(profileApi.update, {
    defaults: { name: profile.name ?? '' },
    onSaved: onClose,
  });
  return (
    <SheetForm form={form}>
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t('yourName')}
        hint={t('name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}

function PasswordForm({ profile, onClose }: AccountFormProps): ReactNode {
  const { t } = useTranslation('identity');
  const form = useApiForm(profileApi.changePassword, {
    defaults: { currentPassword: profile.hasPassword ? '' : undefined, password: '' },
    savedMessage: t('password.saved'),
    onSaved: onClose,
  });
  return (
    <SheetForm form={form}>
      <AppText ink="quiet">{t('password.endsOthers')}</AppText>
      {profile.hasPassword && (
        <TextField
          form={form}
          name="currentPassword"
          kind="password"
          label={t('password.current')}
        />
      )}
      <NewPasswordField form={form} name="password" />
    </SheetForm>
  );
}

function PhoneForm({ profile, onClose }: AccountFormProps): ReactNode {
  const { t } = useTranslation('identity');
  const [sentTo, setSentTo] = useState<string>();
  const remove = useAction(profileApi.removePhone, {
    savedMessage: t('phone.removed'),
    onSaved: onClose,
  });
  const number = useApiForm(profileApi.requestPhoneCode, {
    defaults: { phone: profile.phone ?? '' },
    onSaved: (): void => setSentTo(number.getValues('phone')),
  });
  const code = useApiForm(profileApi.confirmPhone, {
    defaults: { code: '' },
    savedMessage: t('phone.confirmed'),
    onSaved: onClose,
  });

  if (sentTo !== undefined) {
    return (
      <SheetForm key="code" form={code} submit={{ label: t('confirm') }}>
        <AppText>{t('phone.sent', { phone: sentTo })}</AppText>
        <CodeField form={code} name="code" />
        <Inline>
          <TextButton label={t('code.again')} onPress={() => setSentTo(undefined)} />
        </Inline>
      </SheetForm>
    );
  }
  const removal = {
    danger: true,
    label: t('phone.remove'),
    pending: remove.pending,
    onPress: () => remove.run(),
  };
  return (
    <SheetForm
      key="number"
      form={number}
      submit={{ label: t('code.bySms') }}
      secondary={profile.phone !== null && removal}
    >
      <TextField
        autoFocus
        form={number}
        name="phone"
        kind="phone"
        label={t('phone.number')}
        hint={t('phone.hint')}
        onSubmitEditing={number.submit}
      />
    </SheetForm>
  );
}

const FORMS = { name: NameForm, password: PasswordForm, phone: PhoneForm };
export type AccountPart = keyof typeof FORMS;

/** Edits one part of the user's account. */
export function AccountSheet({
  part,
  ...props
}: AccountFormProps & { part: AccountPart }): ReactNode {
  const { t } = useTranslation('identity');
  const Form = FORMS[part];
  return (
    <Sheet title={t(`${part}.edit`)} onClose={props.onClose}>
      <Form {...props} />
    </Sheet>
  );
}
