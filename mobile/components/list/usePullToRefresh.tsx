import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useOnline } from '@/stores/connection';

/** Reads again whatever is on screen. A browser has its own reload. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const queryClient = useQueryClient();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  if (Platform.OS === 'web') return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      // Reads wait while the server can't be reached, and the spinner would wait with them.
      refreshing={refreshing && online}
      onRefresh={refresh}
      tintColor={colors.gold}
      colors={[colors.green]}
    />
  );
}
