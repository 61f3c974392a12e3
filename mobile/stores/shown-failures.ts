import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useShownFailures = create(() => ({ count: 0 }));

function countShown(by: number): void {
  useShownFailures.setState(({ count }) => ({ count: count + by }));
}

/** For a failed read that stands in its reply's place, and so needs no banner as well. */
export function useShowsFailure(shows: boolean): void {
  useLayoutEffect(() => {
    if (!shows) return;
    countShown(1);
    return () => countShown(-1);
  }, [shows]);
}

export function useIsFailureShown(): boolean {
  return useShownFailures(({ count }) => count > 0);
}
