import type { Ref } from 'react';
import type { View } from 'react-native';

export function tooltip(text: string): Ref<View> {
  return (view) => {
    if (view instanceof HTMLElement) view.title = text;
  };
}
