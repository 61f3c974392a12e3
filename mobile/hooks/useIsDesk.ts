import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= size.desk;
}
