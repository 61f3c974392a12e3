import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DestinationButton } from '@/components';
import { colors, radius, space } from '@/constants/theme';
import { useUnread } from './useInbox';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const { items = [], nextCursor } = useUnread().data ?? {};
  const unread = `${items.length}${nextCursor ? '+' : ''}`;
  return (
    <View>
      <DestinationButton
        name="notifications"
        label={items.length > 0 ? t('bell', { unread }) : undefined}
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
