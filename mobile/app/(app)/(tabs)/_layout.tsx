import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { TabPage } from '@/components/navigation/TabPage';
import { colors } from '@/constants/theme';
import { useIsDesk } from '@/hooks';

export default function TabsLayout(): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.clear } }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      tabBar={() => !isDesk && <TabBar />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
