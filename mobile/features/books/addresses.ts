import { check, field, plusDays, plusMonths, type Day, type DayRange } from '@stewardry/contract';
import type { AccountType, PeriodQuery } from '@stewardry/contract/books';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { goTo } from '@/components';

const ALL_TIME = { from: 'start', to: 'end' };

export interface LedgerScope extends PeriodQuery {
  departmentId?: string | null;
}

function paramsFor({ from, to, departmentId }: LedgerScope): Record<string, string> {
  return { ...(from && to ? { from, to } : ALL_TIME), ...(departmentId && { departmentId }) };
}

export function ledgerAddress(accountId: string, scope: LedgerScope): Href {
  return { pathname: '/accounts/[id]', params: { id: accountId, ...paramsFor(scope) } };
}

export function typeLedgerAddress(type: AccountType, scope: LedgerScope): Href {
  return { pathname: '/accounts/ledger', params: { type, ...paramsFor(scope) } };
}

export function incomeStatementAddress(scope: LedgerScope): Href {
  return { pathname: '/reports/income-statement', params: paramsFor(scope) };
}

export function openJournal(period: PeriodQuery): void {
  goTo('journal', paramsFor(period));
}

export function trialBalanceAddress(period: PeriodQuery): Href {
  return { pathname: '/reports/trial-balance', params: paramsFor(period) };
}

/** The ledger of these days closes with the balance at `to`. */
export function yearEnding(to: Day): DayRange {
  return { from: plusMonths(plusDays(to, 1), -12), to };
}

/** A screen's period, kept in its address so that links, back and reload work. Null is all time. */
export function usePeriodInAddress(
  usual: DayRange | null,
): [DayRange | null, (period: DayRange | null) => void] {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  const choose = (period: DayRange | null): void => router.setParams(paramsFor(period ?? {}));
  if (!from || !to) return [usual && { from: usual.from, to: usual.to }, choose];
  return [[from, to].every((day) => check(field.day, day).ok) ? { from, to } : null, choose];
}
