import { CODE_MINUTES } from '@stewardry/contract/identity';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type ApiForm } from '@/components';

interface SecretFieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
  label?: string;
}

export function CodeField<Values extends FieldValues>(props: SecretFieldProps<Values>): ReactNode {
  const { t } = useTranslation('identity');
  return (
    <TextField
      autoFocus
      kind="oneTimeCode"
      label={t('code')}
      hint={t('code.hint', { minutes: CODE_MINUTES })}
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: SecretFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('identity');
  return (
    <TextField
      kind="newPassword"
      label={t('password.new')}
      hint={t('password.hint')}
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}
