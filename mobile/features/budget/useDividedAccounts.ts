import { check, field, fiscalYearOf } from '@stewardry/contract';
import { budgetApi } from '@stewardry/contract/budget';
import { useApiQuery } from '@/api';
import { useOrg, useToday } from '@/hooks';

/** The accounts whose budget, in the year of `date`, is divided among departments. */
export function useDividedAccounts(date: string | null): ReadonlySet<string> {
  const today = useToday();
  const fiscalYear = fiscalYearOf(
    date !== null && check(field.day, date).ok ? date : today,
    useOrg().fiscalStartMonth,
  );
  const { data } = useApiQuery(budgetApi.year, { query: { fiscalYear } });
  // An account's lines stand together.
  const accountIds = (data?.lines ?? []).map(({ accountId }) => accountId);
  return new Set(accountIds.filter((id, index) => id === accountIds[index - 1]));
}
