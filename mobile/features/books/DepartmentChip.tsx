import { NO_DEPARTMENT } from '@stewardry/contract/books';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, RecordChip } from '@/components';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';
import { useSay } from '@/hooks';

export function useDepartmentInAddress(): string | undefined {
  return useLocalSearchParams<{ departmentId?: string }>().departmentId || undefined;
}

function choose(department: { id: string } | null): void {
  router.setParams({ departmentId: department?.id });
}

export function DepartmentChip(): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const departments = useDepartmentSource();
  const departmentId = useDepartmentInAddress();
  if (departmentId === NO_DEPARTMENT) {
    return (
      <Chip
        selected
        icon="close"
        label={say('books.column.noDepartment')}
        onPress={() => choose(null)}
      />
    );
  }
  return (
    <RecordChip
      label={t('department')}
      source={departments}
      value={departmentId ?? null}
      onChange={choose}
    />
  );
}
