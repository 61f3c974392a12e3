import { router, type Href } from 'expo-router';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, size, space } from '@/constants/theme';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { Icon, IconBadge, type IconName } from '../text/Icon';
import { RowWords, type RowWordsProps } from './RowWords';

export interface RowProps extends RowWordsProps {
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** At the very end. A row that opens something has a chevron there, unless it has a figure. */
  trailing?: ReactNode;
  /** Across the row, under the rest: a meter. */
  below?: ReactNode;
  href?: Href | false;
  onPress?: () => void;
  selected?: boolean;
}

export function Row(props: RowProps): ReactNode {
  const { icon, leading, title, subtitle, value, badge, trailing, below, href, selected } = props;
  const onPress = href ? () => router.push(href) : props.onPress;
  const hasEnd = Boolean(value) || Boolean(badge);
  const content = (
    <>
      <View style={styles.line}>
        {icon ? <IconBadge name={icon} /> : leading}
        <RowWords {...{ title, subtitle, value, badge }} />
        {trailing === undefined && onPress && !hasEnd ? <Icon name="chevron-forward" /> : trailing}
      </View>
      {below}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, selected && styles.selected]}>
      {content}
    </Touchable>
  );
}

export function RowDivider(): ReactNode {
  return <Divider bold style={styles.divider} />;
}

/** Rows with a rule between each two. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <RowDivider />}
      {row}
    </Fragment>
  ));
}

/** A card of a few rows. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      <Rows>{children}</Rows>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.input },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  divider: { marginHorizontal: space.lg },
});
