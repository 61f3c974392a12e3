import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { mayOpen } from '@/constants/destinations';
import { colors, size, space } from '@/constants/theme';
import { useCameraDenied, useOrg } from '@/hooks';
import { Mark } from '../brand/Mark';
import { Ground } from '../layout/Ground';
import { Inline } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { DestinationButton } from './DestinationButton';
import { InstitutionSwitch } from './InstitutionSwitch';
import { SideBarEntries } from './SideBarEntries';

/** `tools` are icon buttons that stand beside Settings. */
export function SideBar({ tools }: { tools?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const org = useOrg();
  const asSearch =
    useCameraDenied() && ({ icon: 'search-outline', label: t('nav.skuSearch') } as const);
  return (
    <View role="navigation" aria-label={t('nav.label')} style={styles.bar}>
      <Ground>
        <SafeAreaView edges={['top', 'bottom']} style={styles.shade}>
          <View style={styles.brand}>
            <Mark size={size.chip} />
            <AppText variant="title">{t('appName')}</AppText>
          </View>
          <SideBarEntries />
          <View style={styles.foot}>
            <InstitutionSwitch />
            <Inline>
              {tools}
              {mayOpen(org, 'scan') && <DestinationButton name="scan" {...asSearch} />}
              <DestinationButton name="profile" icon="person-circle-outline" />
              <DestinationButton name="settings" />
            </Inline>
          </View>
        </SafeAreaView>
      </Ground>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: size.sideBar },
  shade: { flex: 1, backgroundColor: colors.sideBar },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.md,
  },
  foot: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: size.hairline,
    borderColor: colors.skeleton,
  },
});
