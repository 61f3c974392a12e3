import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Button } from '../controls/Button';
import type { Command } from '../controls/command';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { IconBadge, type IconName } from '../text/Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: Command | false;
  /** More buttons under the main one. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <Card patterned>
      <View style={styles.content}>
        <IconBadge name={icon} size={size.emblem} />
        <AppText role="heading" aria-level={2} variant="title" align="center">
          {title}
        </AppText>
        <AppText ink="quiet" align="center">
          {message}
        </AppText>
        {(Boolean(action) || Boolean(children)) && (
          <View style={styles.buttons}>
            {action && <Button {...action} />}
            {children}
          </View>
        )}
      </View>
    </Card>
  );
}

/** For a search or a filter that finds nothing. */
export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: size.narrowPage,
    paddingVertical: space.xl,
  },
  buttons: { gap: space.sm, maxWidth: '100%' },
});
