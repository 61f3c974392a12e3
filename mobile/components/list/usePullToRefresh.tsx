import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';

/** Reads again whatever is on screen. A browser has its own reload. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  if (Platform.OS === 'web') return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.gold}
      colors={[colors.green]}
    />
  );
}
