import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Mark, Screen } from '@/components';
import { size, space } from '@/constants/theme';

/** The mark and name above each screen of signing in. */
export function WelcomeFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['identity', 'common']);
  return (
    <Screen title={title} header={null} width="narrowPage">
      <View style={styles.middle}>
        <View style={styles.brand}>
          <Mark size={size.tile} />
          <AppText role="heading" aria-level={1} variant="display">
            {t('common:appName')}
          </AppText>
          <AppText ink="quiet" align="center">
            {t('tagline')}
          </AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  brand: { alignItems: 'center', gap: space.xs, paddingBottom: space.xl },
});
