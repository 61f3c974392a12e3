import { fiscalYearRange, type Role } from '@stewardry/contract';
import type { Activity } from '@stewardry/contract/institution';
import { useTranslation } from 'react-i18next';
import type { Fact } from '@/components';
import { useFormat } from '@/hooks';
import { useRoleName } from './useRoleName';

/** The fields of a logged record that mean something to a reader, and how each is written. */
const KINDS = {
  name: 'text',
  fullName: 'text',
  code: 'text',
  sku: 'text',
  barcode: 'text',
  unit: 'text',
  email: 'text',
  phone: 'text',
  taxNumber: 'text',
  address: 'text',
  currency: 'text',
  timeZone: 'text',
  jobTitle: 'text',
  departmentName: 'text',
  managerName: 'text',
  role: 'role',
  fiscalStartMonth: 'month',
  date: 'day',
  hireDate: 'day',
  fromDate: 'day',
  toDate: 'day',
  lockedThrough: 'day',
  reorderLevel: 'quantity',
  qty: 'quantity',
  amount: 'money',
  total: 'money',
  monthlySalary: 'money',
  approvalThreshold: 'money',
  reason: 'text',
} as const;
type FieldName = keyof typeof KINDS;

function valueIn(record: unknown, field: FieldName): string | undefined {
  const value = (record as Record<string, unknown> | null)?.[field];
  return typeof value === 'string' || typeof value === 'number' ? String(value) : undefined;
}

/** What differs between an entry's before and after. */
export function useChangedFacts({ before, after }: Activity): Fact[] {
  const { t } = useTranslation(['institution', 'common']);
  const { day, quantity, money } = useFormat();
  const roleName = useRoleName();
  const writers: Record<(typeof KINDS)[FieldName], (value: string) => string> = {
    day,
    quantity,
    money,
    text: (value) => value,
    role: (value) => roleName(value as Role),
    month: (value) => day(fiscalYearRange(2000, Number(value)).from, 'MMMM'),
  };
  return (Object.keys(KINDS) as FieldName[]).flatMap((field) => {
    const [was, now] = [before, after].map((record) => {
      const value = valueIn(record, field);
      return value ? writers[KINDS[field]](value) : t('common:none');
    });
    if (was === now) return [];
    const only = after ? now : was;
    return {
      label: t(`field.${field}`),
      value: before && after ? t('activity.change', { was, now }) : only,
    };
  });
}
