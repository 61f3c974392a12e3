import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

const LARGE_TEXT = 1.3;

interface Room {
  /** The phone's text size setting, 1 by default. A width that must hold text grows by it. */
  fontScale: number;
  largeText: boolean;
  /** A line holds few words: on a small phone, or in large text. */
  narrow: boolean;
}

export function useRoom(): Room {
  const { width, fontScale } = useWindowDimensions();
  return { fontScale, largeText: fontScale > LARGE_TEXT, narrow: width / fontScale < size.phone };
}
