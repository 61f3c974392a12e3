import type { Notification } from '@stewardry/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, dotted, IconBadge, IconButton, Stack, Touchable } from '@/components';
import { destinationAt, DESTINATIONS } from '@/constants/destinations';
import { colors, radius, size, space } from '@/constants/theme';
import { useFormat } from '@/hooks';
import { useInbox } from './useInbox';

/** What a row holds: the words open the record, and the envelope marks it read or unread. */
export function NotificationLine({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { open, mark } = useInbox();
  const { text, detail, link, at, read } = notification;
  return (
    <View style={styles.line}>
      <Touchable onPress={() => open(notification)} style={styles.opener}>
        <View>
          <IconBadge
            name={`${DESTINATIONS[destinationAt(link) ?? 'notifications'].icon}-outline`}
          />
          {!read && <View style={styles.dot} />}
        </View>
        <Stack grow gap="xxs">
          <AppText variant={read ? 'body' : 'strong'}>{text}</AppText>
          <AppText variant="caption" ink="quiet">
            {dotted(format.ago(at), detail)}
          </AppText>
        </Stack>
      </Touchable>
      <IconButton
        writes
        icon={read ? 'mail-open-outline' : 'mail-unread-outline'}
        label={t(read ? 'markUnread' : 'markRead')}
        onPress={() => mark(notification, !read)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes back its row's padding, so that all of the row can be pressed.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.md,
    marginStart: -space.lg,
    marginEnd: -space.md,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingStart: space.lg,
  },
  dot: {
    position: 'absolute',
    top: -space.xxs,
    end: -space.xxs,
    width: size.smallIcon,
    height: size.smallIcon,
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colors.card,
    backgroundColor: colors.red,
  },
});
