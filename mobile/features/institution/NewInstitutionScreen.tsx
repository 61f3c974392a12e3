import { CURRENCIES, fiscalYearRange, formatDay } from '@stewardry/contract';
import { orgsApi } from '@stewardry/contract/institution';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormScreen, TextField, useApiForm } from '@/components';
import { useLanguage } from '@/stores/preferences';
import { useEnterInstitution } from './useEnterInstitution';

export function NewInstitutionScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const language = useLanguage();
  const enter = useEnterInstitution();
  const form = useApiForm(orgsApi.create, {
    defaults: {
      name: '',
      currency: getLocales()[0]?.currencyCode ?? 'USD',
      fiscalStartMonth: 1,
      timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    },
    onSaved: ({ id }) => enter(id),
  });
  const months = Array.from({ length: 12 }, (_unused, index) => ({
    value: index + 1,
    label: formatDay(fiscalYearRange(2000, index + 1).from, language, 'MMMM'),
  }));
  return (
    <FormScreen title={t('create')} width="narrowPage" form={form} submit={{ label: t('create') }}>
      <TextField form={form} name="name" label={t('common:name')} />
      <ChoiceField
        form={form}
        name="currency"
        label={t('currency')}
        choices={CURRENCIES.map((code) => ({ value: code, label: code }))}
      />
      <ChoiceField
        form={form}
        name="fiscalStartMonth"
        label={t('fiscalStartMonth')}
        choices={months}
      />
    </FormScreen>
  );
}
