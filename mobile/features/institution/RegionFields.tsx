import { CURRENCIES, fiscalYearRange, formatDay } from '@stewardry/contract';
import { orgsApi, type OrgInput } from '@stewardry/contract/institution';
import type { ReactNode } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { ChoiceField, dotted, type ApiForm } from '@/components';
import { useLanguage } from '@/stores/preferences';

/** An institution's currency, fiscal year and time zone. */
export function RegionFields<Values extends OrgInput>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { t } = useTranslation('institution');
  const language = useLanguage();
  const { data } = useApiQuery(orgsApi.choices);
  const path = (name: keyof OrgInput): FieldPath<Values> => name as FieldPath<Values>;
  const timeZone = String(useWatch({ control: form.control, name: path('timeZone') }));

  const currencies = CURRENCIES.map((code) => ({
    value: code,
    label: dotted(code, data?.currencyNames[code]),
  }));
  const months = Array.from({ length: 12 }, (_unused, index) => ({
    value: index + 1,
    label: formatDay(fiscalYearRange(2000, index + 1).from, language, 'MMMM'),
  }));
  // A device may know its zone by another name than the server lists.
  const zones = [...new Set([timeZone, ...(data?.timeZones ?? [])])].map((zone) => ({
    value: zone,
    label: dotted(...zone.replace(/_/g, ' ').split('/').reverse()),
  }));
  return (
    <>
      <ChoiceField
        form={form}
        name={path('currency')}
        label={t('field.currency')}
        choices={currencies}
      />
      <ChoiceField
        form={form}
        name={path('fiscalStartMonth')}
        label={t('field.fiscalStartMonth')}
        hint={t('freezeHint')}
        choices={months}
      />
      <ChoiceField
        form={form}
        name={path('timeZone')}
        label={t('field.timeZone')}
        hint={t('timeZoneHint')}
        choices={zones}
      />
    </>
  );
}
