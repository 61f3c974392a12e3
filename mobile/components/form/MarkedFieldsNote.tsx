import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../text/AppText';
import { UNPLACED, type ApiForm } from './useApiForm';

/** A field's own error may be scrolled out of view, and Save would then seem to do nothing. */
export function MarkedFieldsNote<Values extends FieldValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).every((name) => name === UNPLACED)) return null;
  return (
    <AppText variant="label" ink="error" align="center">
      {t('markedFields')}
    </AppText>
  );
}
