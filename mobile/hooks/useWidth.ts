import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, and the `onLayout` that measures it. */
export function useWidth(guess = 0): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(guess);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen out of view measures 0, and will come back as it was.
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, measure];
}
