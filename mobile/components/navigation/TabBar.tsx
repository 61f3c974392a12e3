import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  destinationAt,
  DESTINATIONS,
  destinationsIn,
  GROUP_ICONS,
  isGroup,
  TABS_BY_ROLE,
} from '@/constants/destinations';
import { colors, size, space } from '@/constants/theme';
import { useCameraDenied, useOrg } from '@/hooks';
import { RoundButton } from '../controls/RoundButton';
import { goTo } from './navigate';
import { tabOf } from './tabs';

export function TabBar(): ReactNode {
  const { t } = useTranslation();
  const org = useOrg();
  const insets = useSafeAreaInsets();
  const cameraDenied = useCameraDenied();
  // What has no tab is opened from Home.
  const current = tabOf(org.role, destinationAt(usePathname()) ?? 'home') ?? 'home';
  return (
    <View
      role="navigation"
      aria-label={t('nav.label')}
      style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS_BY_ROLE[org.role].map((tab) => {
          const icon = isGroup(tab) ? GROUP_ICONS[tab] : DESTINATIONS[tab].icon;
          const [target = 'home'] = isGroup(tab) ? destinationsIn(org, tab) : [tab];
          const searches = tab === 'scan' && cameraDenied;
          return (
            <RoundButton
              key={tab}
              label={t(searches ? 'nav.skuSearch' : `nav.${tab}`)}
              icon={searches ? 'search' : tab === 'scan' ? `${icon}-outline` : icon}
              raised={tab === 'scan'}
              selected={tab === current}
              onPress={() => goTo(target)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: colors.deepGreen,
  },
  tabs: { flexDirection: 'row', alignItems: 'flex-end', width: '100%', maxWidth: size.sheet },
});
