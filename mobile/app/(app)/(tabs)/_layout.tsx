import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { useIsDesk } from '@/hooks';

export default function TabsLayout(): ReactNode {
  const isDesk = useIsDesk();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={() => !isDesk && <TabBar />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
