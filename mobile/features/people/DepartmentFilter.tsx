import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordChip } from '@/components';
import { useCan, useOrg } from '@/hooks';
import { useDepartmentSource } from '../institution/useDepartmentSource';

interface DepartmentFilterProps {
  value: string | null;
  onChange: (departmentId: string | null) => void;
}

/** Shows only to those who see more than one department. */
export function DepartmentFilter({ value, onChange }: DepartmentFilterProps): ReactNode {
  const { t } = useTranslation();
  const departments = useDepartmentSource();
  const { me } = useOrg();
  const seesAll = useCan('people.keep');
  if (!seesAll && me.approvesFor.length < 2) return null;
  return (
    <RecordChip
      label={t('department')}
      source={departments}
      value={value}
      onChange={(department) => onChange(department?.id ?? null)}
    />
  );
}
