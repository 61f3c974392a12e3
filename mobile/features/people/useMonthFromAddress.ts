import { field, monthStart, type Day } from '@stewardry/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useToday } from '@/hooks';

/** The first day of the address's `month`, or of this month, and a way to turn to another. */
export function useMonthFromAddress(): [Day, (month: Day) => void] {
  const today = useToday();
  const asked = field.day.safeParse(useLocalSearchParams().month).data;
  return [monthStart(asked ?? today), (month) => router.setParams({ month })];
}
