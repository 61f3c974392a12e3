import type { ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, FieldRow, MomentField, Stack, type ApiForm } from '@/components';

const TIMES = ['checkIn', 'checkOut'] as const;

export function ShiftFields<Values extends Record<(typeof TIMES)[number], string | null>>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { t } = useTranslation('people');
  return (
    <Stack gap="xs">
      <FieldRow>
        {TIMES.map((name) => (
          <MomentField
            key={name}
            form={form}
            name={name as FieldPath<Values>}
            mode="time"
            label={t(`attendance.${name}`)}
            clearable
          />
        ))}
      </FieldRow>
      <AppText variant="caption" ink="quiet">
        {t('attendance.timesHint')}
      </AppText>
    </Stack>
  );
}
