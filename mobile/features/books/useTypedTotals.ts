import { useDeferredValue } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { typedTotals, type EntryValues, type TypedTotals } from './entry-values';

/** The totals of an entry being typed. They follow the key by a frame, so as not to hold it up. */
export function useTypedTotals(control: Control<EntryValues>): TypedTotals {
  return typedTotals(useDeferredValue(useWatch({ control, name: 'lines' })));
}
