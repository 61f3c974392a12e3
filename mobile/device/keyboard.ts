import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

export function watchKeyboard(onChange: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

function keyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** How much of the window the keyboard covers. A browser shrinks the page instead. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(watchKeyboard, keyboardHeight);
}
