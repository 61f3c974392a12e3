import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DestinationName } from '@/constants/destinations';
import { size, space } from '@/constants/theme';
import { usePageTitle } from '@/device/page';
import { useIsDesk } from '@/hooks';
import { Button } from '../controls/Button';
import { SyncBanner } from '../feedback/SyncBanner';
import { usePullToRefresh } from '../list/usePullToRefresh';
import { GroupChips, useGroupOf } from '../navigation/GroupChips';
import { useIsOffTabs } from '../navigation/tabs';
import { AboveKeyboard } from './AboveKeyboard';
import { Ground } from './Ground';
import { ScreenHeader, type HeaderActions } from './ScreenHeader';
import { SplitContext } from './SplitView';

export interface ScreenProps extends HeaderActions {
  title?: string;
  /** For a top-level screen. It gives the title, and on a phone the chips to its neighbours. */
  destination?: DestinationName;
  /** In place of the usual header; null for none. */
  header?: ReactNode;
  /** Where there is nothing to go back to. */
  withoutBack?: boolean;
  width?: 'narrowPage' | 'mediumPage' | 'page' | 'widePage';
  /** Fixed at the bottom: the screen's main action. */
  footer?: ReactNode;
  /** False where the content scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** Every screen's frame: ground, safe areas, header, offline banner, content and footer. */
export function Screen(props: ScreenProps): ReactNode {
  const {
    title,
    destination,
    header,
    withoutBack,
    width = 'page',
    footer,
    scroll = true,
    children,
    ...actions
  } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const inPane = use(SplitContext)?.pane === 'detail';
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined && !isDesk;
  const refreshControl = usePullToRefresh();
  const group = useGroupOf(destination);
  const offTabs = useIsOffTabs(destination);
  const ownTitle = title ?? (destination ? t(`nav.${destination}`) : '');
  usePageTitle(inPane ? undefined : ownTitle);

  const column = [
    styles.column,
    { maxWidth: size[width] },
    isDesk && styles.deskColumn,
    inPane && styles.paneColumn,
  ];
  const bottom =
    footer ?? (actions.create && !isDesk ? <Button writes icon="add" {...actions.create} /> : null);
  const safeArea = {
    paddingTop: insets.top + (isDesk ? space.xl : space.md),
    // The same on both sides, since a right-to-left phone swaps them.
    paddingHorizontal: isDesk ? 0 : Math.max(insets.left, insets.right),
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <Ground>
      <AboveKeyboard style={styles.fill}>
        <View role={inPane ? 'complementary' : 'main'} style={[styles.fill, safeArea]}>
          <View style={[column, styles.top]}>
            {header === undefined ? (
              <ScreenHeader
                {...actions}
                title={group ? t(`nav.${group}`) : ownTitle}
                canLeave={(!destination || offTabs) && !withoutBack}
              />
            ) : (
              header
            )}
            {!inPane && <SyncBanner />}
            {group && destination && <GroupChips group={group} current={destination} />}
          </View>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              style={isDesk && !inPane && Boolean(footer) && styles.asTallAsContent}
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {bottom ? (
            <View style={[column, styles.footer, aboveTabs && styles.footerAboveTabs]}>
              {bottom}
            </View>
          ) : null}
        </View>
      </AboveKeyboard>
    </Ground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: space.sm, paddingHorizontal: space.lg },
  deskColumn: { gap: space.md, paddingHorizontal: space.xl },
  paneColumn: { paddingStart: space.xxs },
  // At a desk, a short form's buttons stand under its fields.
  asTallAsContent: { flexGrow: 0 },
  top: { paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xxs, paddingBottom: space.xl },
  footer: { paddingTop: space.sm, paddingBottom: space.lg },
  footerAboveTabs: { paddingBottom: space.xs },
});
