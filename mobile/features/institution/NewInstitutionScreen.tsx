import { CURRENCIES } from '@stewardry/contract';
import { orgsApi } from '@stewardry/contract/institution';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FormScreen, TextField, useApiForm } from '@/components';
import { RegionFields } from './RegionFields';
import { useEnterInstitution } from './useEnterInstitution';

export function NewInstitutionScreen(): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const enter = useEnterInstitution();
  const form = useApiForm(orgsApi.create, {
    defaults: {
      name: '',
      currency: CURRENCIES.find((code) => code === getLocales()[0]?.currencyCode) ?? 'USD',
      fiscalStartMonth: 1,
      timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    },
    onSaved: ({ id }) => enter(id),
  });
  return (
    <FormScreen title={t('create')} width="narrowPage" form={form} submit={{ label: t('create') }}>
      <AppText ink="quiet">{t('create.lead')}</AppText>
      <TextField form={form} name="name" label={t('common:name')} autoCapitalize="words" />
      <RegionFields form={form} />
    </FormScreen>
  );
}
