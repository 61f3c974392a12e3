import { check } from '@stewardry/contract';
import { leaveDates, leaveDays } from '@stewardry/contract/people';
import type { ReactNode } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FieldRow, MomentField, type ApiForm } from '@/components';

type DateValues = Record<'fromDate' | 'toDate', string | null>;

/** The first and last day, and their count as they are picked. */
export function LeaveDateFields<Values extends DateValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const [from, to] = ['fromDate', 'toDate'] as [FieldPath<Values>, FieldPath<Values>];
  const [fromDate, toDate] = useWatch({ control: form.control, name: [from, to] });
  const dates = check(leaveDates, { fromDate, toDate });
  return (
    <>
      <FieldRow>
        <MomentField form={form} name={from} label={t('common:from')} />
        <MomentField form={form} name={to} label={t('common:to')} />
      </FieldRow>
      {dates.ok && (
        <Banner
          tone="neutral"
          icon="calendar-outline"
          title={t('days', { count: leaveDays(dates.value) })}
          message={t('leave.howCounted')}
        />
      )}
    </>
  );
}
