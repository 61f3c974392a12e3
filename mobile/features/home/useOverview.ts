import { overviewApi, type Overview } from '@stewardry/contract/home';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/api';

const LIVE_MS = 30_000;

export function useOverview(): UseQueryResult<Overview> {
  return useApiQuery(overviewApi.get, { refetchInterval: LIVE_MS });
}
