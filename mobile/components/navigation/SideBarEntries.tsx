import { usePathname } from 'expo-router';
import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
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
import { useOrg } from '@/hooks';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { goTo } from './navigate';

const GROUPS = Object.keys(GROUP_ICONS) as GroupName[];

interface EntryProps {
  name: DestinationName;
  current: boolean;
  /** Told how far down the entry lies, each time it becomes the current one. */
  onCurrent: (top: number) => void;
}

function Entry({ name, current, onCurrent }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const [top, setTop] = useState<number>();
  useEffect(() => {
    if (current && top !== undefined) onCurrent(top);
  }, [current, top, onCurrent]);
  const color = current ? colors.ink : colors.white;
  return (
    <Touchable
      aria-current={current ? 'page' : undefined}
      onPress={() => goTo(name)}
      onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      style={[styles.entry, current && styles.current]}
    >
      <Icon name={`${DESTINATIONS[name].icon}-outline`} size={space.xl} color={color} />
      <AppText variant="label" color={color}>
        {t(`nav.${name}`)}
      </AppText>
    </Touchable>
  );
}

/** The screens that the role may open, by group. It scrolls only when the current one is out of view. */
export function SideBarEntries(): ReactNode {
  const { t } = useTranslation();
  const org = useOrg();
  const current = destinationAt(usePathname());
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [height, setHeight] = useState(0);
  const [currentTop, setCurrentTop] = useState(0);
  useEffect(() => {
    const place = currentTop - scrolled.current;
    if (height === 0 || (place >= 0 && place + size.target <= height)) return;
    list.current?.scrollTo({ y: Math.max(currentTop - height / 2, 0), animated: false });
  }, [currentTop, height]);

  const entry = (name: DestinationName): ReactNode => (
    <Entry key={name} name={name} current={name === current} onCurrent={setCurrentTop} />
  );
  return (
    <ScrollView
      ref={list}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      contentContainerStyle={styles.entries}
    >
      {entry('home')}
      {mayOpen(org, 'approvals') && entry('approvals')}
      {GROUPS.filter((group) => destinationsIn(org, group).length > 0).map((group) => (
        <Fragment key={group}>
          <AppText variant="caption" ink="quiet" style={styles.group}>
            {t(`nav.${group}`)}
          </AppText>
          {destinationsIn(org, group).map(entry)}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: space.md, paddingVertical: space.xs },
  group: { paddingTop: space.sm, paddingBottom: space.xxs, paddingHorizontal: space.md },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.gold },
});
