import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SideBar } from '@/components/navigation/SideBar';
import { ActiveInstitution } from '@/features/institution/ActiveInstitution';
import { NotificationAlerts } from '@/features/notifications/NotificationAlerts';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useIsDesk } from '@/hooks';

export default function InstitutionLayout(): ReactNode {
  const isDesk = useIsDesk();
  return (
    <ActiveInstitution>
      <View style={styles.frame}>
        {isDesk && <SideBar tools={<NotificationBell />} />}
        <View style={styles.screens}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
        </View>
      </View>
      <NotificationAlerts />
    </ActiveInstitution>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
