import '@/locales';
import { LocaleDirContext, ThemeProvider } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { persistOptions, queryClient } from '@/api/cache';
import { useConnectionWatch } from '@/api/reachability';
import { Directed } from '@/components/layout/Directed';
import { Overlays } from '@/components/overlay/Overlays';
import { fontFiles } from '@/constants/fonts';
import { navigationTheme, paperTheme } from '@/constants/library-themes';
import { useRememberOpenedAddress } from '@/features/identity/wanted-address';
import { useStoresReady } from '@/hooks/useStoresReady';
import { useRightToLeft } from '@/stores/preferences';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/features/home/CrashScreen';

void SplashScreen.preventAutoHideAsync();

/** The one guard: sign in, then choose an institution, then work in it. */
function GuardedRoutes(): ReactNode {
  const { userId, orgId } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restoring = useIsRestoring();
  const ready = useStoresReady() && !restoring && (fontsLoaded || fontError !== null);
  useRememberOpenedAddress(ready);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={userId !== null && orgId !== null}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={userId !== null}>
        <Stack.Screen name="institutions/index" />
        <Stack.Screen name="institutions/new" />
      </Stack.Protected>
      <Stack.Protected guard={userId === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Screen name="invite" />
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const rightToLeft = useRightToLeft();
  useConnectionWatch();
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <PaperThemeProvider theme={paperTheme}>
        <ThemeProvider value={navigationTheme}>
          <LocaleDirContext value={rightToLeft ? 'rtl' : 'ltr'}>
            <GestureHandlerRootView>
              <Directed style={styles.root}>
                <StatusBar style="light" />
                <GuardedRoutes />
                <Overlays />
              </Directed>
            </GestureHandlerRootView>
          </LocaleDirContext>
        </ThemeProvider>
      </PaperThemeProvider>
    </PersistQueryClientProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
