import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** The open sheets, topmost last. */
  sheetIds: string[];
}

export const useOverlays = create<Overlays>()(() => ({
  toast: null,
  question: null,
  sheetIds: [],
}));

export function showToast(text: string, action?: Toast['action']): void {
  useOverlays.setState({ toast: { text, action } });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

/** Asks in a sheet before something that can't be undone. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
