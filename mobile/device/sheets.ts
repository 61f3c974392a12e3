import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// iOS presents one thing at a time: a sheet, picker or print dialog that is asked for while a
// sheet is leaving never shows, and of two sheets that leave together one stays behind.
const PRESENTS_IN_TURN = Platform.OS === 'ios';
const LEAVING_MS = 100;

/** Runs an action once the sheet that was just closed has left. */
export function afterSheetLeaves(action: () => void): void {
  if (PRESENTS_IN_TURN) setTimeout(action, LEAVING_MS);
  else action();
}

let lastLeftAt = -Infinity;

/** False for as long as the sheet that this one replaces is still leaving. */
export function useSheetsTurn(): boolean {
  const [isTurn, setIsTurn] = useState(!PRESENTS_IN_TURN);
  useEffect(() => {
    if (!PRESENTS_IN_TURN) return;
    const wait = Math.max(0, lastLeftAt + LEAVING_MS - performance.now());
    const timer = setTimeout(() => setIsTurn(true), wait);
    return () => {
      clearTimeout(timer);
      lastLeftAt = performance.now();
    };
  }, []);
  return isTurn;
}
