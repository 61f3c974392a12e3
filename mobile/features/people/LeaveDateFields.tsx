import { check } from '@stewardry/contract';
import { leaveDates, leaveDays } from '@stewardry/contract/people';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type FieldPath, type FieldPathValue } from 'react-hook-form';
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
  const { isSubmitted } = useFormState({ control: form.control });
  const dates = check(leaveDates, { fromDate, toDate });
  // Until a last day is chosen it follows the first: one day takes one pick, and more start from there.
  const [endChosen, setEndChosen] = useState(toDate !== null);
  const follow = (day: string | null): void => {
    if (endChosen) return;
    form.setValue(to, day as FieldPathValue<Values, typeof to>, { shouldValidate: isSubmitted });
  };
  return (
    <>
      <FieldRow>
        <MomentField form={form} name={from} label={t('common:from')} onPicked={follow} />
        <MomentField
          form={form}
          name={to}
          label={t('common:to')}
          onPicked={() => setEndChosen(true)}
        />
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
