import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks';
import { Button } from '../controls/Button';
import { offered, type Command, type Offered } from '../controls/command';
import { IconButton } from '../controls/IconButton';
import { ActionMenu } from '../overlay/ActionMenu';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { SplitContext, useLeaveScreen } from './SplitView';
import { useRoom } from './useRoom';

// In characters. A phone sets a longer title smaller, to keep it on one line.
const LONG_TITLE = 19;

export interface HeaderActions {
  /** Icon buttons, such as Edit. */
  actions?: Offered<Command & { icon: IconName }>;
  /** Lesser actions, behind "More actions". */
  menu?: Offered<Command>;
  /** A control beside the title, such as the fiscal year. */
  accessory?: ReactNode;
  /** A list's main action: in the header at a desk, at the bottom on a phone. */
  create?: Command | false;
}

interface ScreenHeaderProps extends HeaderActions {
  title: string;
  canLeave: boolean;
}

export function ScreenHeader({
  title,
  canLeave,
  actions,
  menu,
  accessory,
  create,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const inPane = use(SplitContext)?.pane === 'detail';
  const leave = useLeaveScreen();
  const { narrow } = useRoom();
  const isTight = !isDesk && (title.length > LONG_TITLE || (narrow && canLeave));
  return (
    <View style={styles.header}>
      {canLeave && !inPane && (
        <View style={styles.back}>
          <IconButton icon="arrow-back" label={t('back')} onPress={leave} />
        </View>
      )}
      <AppText
        role="heading"
        aria-level={inPane ? 2 : 1}
        variant={inPane || isTight ? 'heading' : 'title'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory}
      {offered(actions).map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      <ActionMenu commands={offered(menu)} />
      {create && isDesk && <Button writes icon="add" {...create} />}
      {inPane && <IconButton icon="close" label={t('close')} onPress={leave} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minHeight: size.button,
  },
  back: { marginStart: -space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: size.tile },
});
