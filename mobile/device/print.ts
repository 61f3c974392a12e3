import type { Html } from '@stewardry/contract';
import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export function printDocument({ markup }: Html): void {
  // iOS rejects when the dialog is closed without printing, which is no failure.
  printAsync({ html: markup }).catch(() => undefined);
}
