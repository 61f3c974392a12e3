import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, goTo, IconButton } from '@/components';
import { colors, radius, space } from '@/constants/theme';
import { useUnread } from './useInbox';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { items = [], nextCursor } = useUnread().data ?? {};
  const unread = `${items.length}${nextCursor ? '+' : ''}`;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={items.length > 0 ? t('bell', { unread }) : t('common:nav.notifications')}
        onPress={() => goTo('notifications')}
      />
      {items.length > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tab" align="center" color={colors.ink} allowFontScaling={false}>
            {unread}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: space.xxs,
    end: 0,
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brightGold,
    pointerEvents: 'none',
  },
});
