import { usePathname } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  destinationAt,
  DESTINATIONS,
  destinationsIn,
  GROUP_ICONS,
  mayOpen,
  type DestinationName,
  type GroupName,
} from '@/constants/destinations';
import { colors, radius, size, space } from '@/constants/theme';
import { useCameraDenied, useOrg } from '@/hooks';
import { Mark } from '../brand/Mark';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Ground } from '../layout/Ground';
import { Inline } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { InstitutionSwitch } from './InstitutionSwitch';
import { goTo } from './navigate';

/** Told how far down the current entry lies. */
type Reveal = (top: number) => void;

function Entry({ name, reveal }: { name: DestinationName; reveal?: Reveal }): ReactNode {
  const { t } = useTranslation();
  const current = destinationAt(usePathname()) === name;
  const color = current ? colors.ink : colors.white;
  return (
    <Touchable
      aria-current={current ? 'page' : undefined}
      onPress={() => goTo(name)}
      onLayout={({ nativeEvent }) => current && reveal?.(nativeEvent.layout.y)}
      style={[styles.entry, current && styles.current]}
    >
      <Icon name={`${DESTINATIONS[name].icon}-outline`} size={space.xl} color={color} />
      <AppText variant="label" color={color}>
        {t(`nav.${name}`)}
      </AppText>
    </Touchable>
  );
}

function Group({ group, reveal }: { group: GroupName; reveal: Reveal }): ReactNode {
  const { t } = useTranslation();
  const names = destinationsIn(useOrg(), group);
  if (names.length === 0) return null;
  return (
    <>
      <AppText variant="caption" ink="quiet" style={styles.group}>
        {t(`nav.${group}`)}
      </AppText>
      {names.map((name) => (
        <Entry key={name} name={name} reveal={reveal} />
      ))}
    </>
  );
}

/** `tools` are icon buttons that stand beside Settings. */
export function SideBar({ tools }: { tools?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const org = useOrg();
  const cameraDenied = useCameraDenied();
  const { height } = useWindowDimensions();
  const entries = useRef<ScrollView>(null);
  const reveal: Reveal = (top) =>
    entries.current?.scrollTo({ y: Math.max(top - height / 2, 0), animated: false });
  return (
    <View role="navigation" aria-label={t('nav.label')} style={styles.bar}>
      <Ground>
        <SafeAreaView edges={['top', 'bottom']} style={styles.shade}>
          <View style={styles.brand}>
            <Mark size={size.chip} />
            <AppText variant="title">{t('appName')}</AppText>
          </View>
          <ScrollView ref={entries} contentContainerStyle={styles.entries}>
            <Entry name="home" />
            {mayOpen(org, 'approvals') && <Entry name="approvals" />}
            {(Object.keys(GROUP_ICONS) as GroupName[]).map((group) => (
              <Group key={group} group={group} reveal={reveal} />
            ))}
          </ScrollView>
          <View style={styles.foot}>
            <InstitutionSwitch />
            <Inline gap="xs">
              {tools}
              {mayOpen(org, 'scan') && (
                <IconButton
                  icon={cameraDenied ? 'search-outline' : 'barcode-outline'}
                  label={t(cameraDenied ? 'nav.skuSearch' : 'nav.scan')}
                  onPress={() => goTo('scan')}
                />
              )}
              <IconButton
                icon="person-circle-outline"
                label={t('nav.profile')}
                onPress={() => goTo('profile')}
              />
              <IconButton
                icon="settings-outline"
                label={t('nav.settings')}
                onPress={() => goTo('settings')}
              />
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
  entries: { paddingHorizontal: space.md, paddingVertical: space.xs },
  group: { paddingTop: space.md, paddingBottom: space.xxs, paddingHorizontal: space.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.sideBarEntry,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.gold },
  foot: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: size.hairline,
    borderColor: colors.skeleton,
  },
});
