import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { watchKeyboard } from '@/device/keyboard';

// Android reports a closed keyboard as if it were as tall as the system's bars, which leaves a gap.
function shouldMakeRoom(): boolean {
  return Platform.OS !== 'android' || Keyboard.isVisible();
}

/** Keeps its content clear of the keyboard. It must start at the top of the window. */
export function AboveKeyboard(view: ViewProps): ReactNode {
  const enabled = useSyncExternalStore(watchKeyboard, shouldMakeRoom);
  return <KeyboardAvoidingView {...view} behavior="padding" enabled={enabled} />;
}
