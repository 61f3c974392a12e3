import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components';
import { Ground } from '@/components/layout/Ground';
import { space } from '@/constants/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Ground>
      <View style={styles.middle}>
        <EmptyState
          icon="alert-outline"
          title={t('failure.title')}
          message={t('failure.unexpected')}
          action={{ label: t('retry'), onPress: retry }}
        />
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', padding: space.xl },
});
