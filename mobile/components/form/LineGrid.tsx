import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { Card } from '../layout/Card';
import { Inline, Stack } from '../layout/Stack';
import { useRoom } from '../layout/useRoom';
import { AppText, TextOrNode } from '../text/AppText';
import { LineStack } from './LineStack';

export interface GridColumn {
  title: string;
  /** Its share of the grid's width, 1 unless given. */
  share?: number;
  /** On a phone it shares a row with its neighbour. */
  half?: boolean;
}

interface LineGridProps {
  columns: readonly GridColumn[];
  onAdd?: () => void;
  /** A `GridLine` for each line. */
  children: ReactNode;
}

/** The lines of a document being edited: a grid at a desk, a card for each line on a phone. */
export function LineGrid({ columns, onAdd, children }: LineGridProps): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  return (
    <Stack>
      {isDesk ? (
        <Card flush>
          <View aria-hidden style={[styles.gridRow, styles.head]}>
            {columns.map(({ title, share = 1 }) => (
              <AppText key={title} variant="pill" color={colors.ink} style={{ flex: share }}>
                {title}
              </AppText>
            ))}
            <View style={styles.remove} />
          </View>
          <View style={styles.gridBody}>
            <LineStack gap="sm">{children}</LineStack>
          </View>
        </Card>
      ) : (
        <LineStack gap="md">{children}</LineStack>
      )}
      {onAdd && (
        <Inline>
          <TextButton icon="add-circle-outline" label={t('line.add')} onPress={onAdd} />
        </Inline>
      )}
    </Stack>
  );
}

/** What a field needs to stand in a grid: spread it over the field. */
export interface CellLabels {
  label: string;
  placeholder: string;
  insetLabel: string;
  hideLabel: true;
}

interface GridLineProps {
  columns: readonly GridColumn[];
  index: number;
  /** One for each column. Null leaves a cell out. */
  cells: readonly (((labels: CellLabels) => ReactNode) | null)[];
  /** Under the cells: a remark or a small button. */
  note?: ReactNode;
  onRemove?: () => void;
}

export function GridLine({ columns, index, cells, note, onRemove }: GridLineProps): ReactNode {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { largeText } = useRoom();
  const line = index + 1;
  const fields = columns.map(({ title, share = 1, half }, column) => {
    const label = t('line.field', { label: title, line });
    const inBox = isDesk ? '' : title;
    const content = cells[column]?.({
      label,
      placeholder: inBox,
      insetLabel: inBox,
      hideLabel: true,
    });
    if (!content && !isDesk) return null;
    const onPhone = half && !largeText ? styles.half : styles.whole;
    return (
      <View key={title} style={isDesk ? [styles.cell, { flex: share }] : onPhone}>
        {content}
      </View>
    );
  });
  const remark = (
    <TextOrNode variant="caption" ink="quiet">
      {note}
    </TextOrNode>
  );
  const remove = (
    <View style={styles.remove}>
      {onRemove && (
        <IconButton icon="trash-outline" label={t('line.remove', { line })} onPress={onRemove} />
      )}
    </View>
  );

  if (isDesk) {
    return (
      <View>
        <View style={styles.gridRow}>
          {fields}
          {remove}
        </View>
        {note ? <View style={styles.gridRow}>{remark}</View> : null}
      </View>
    );
  }
  return (
    <Card flush>
      <View style={styles.cardFields}>{fields}</View>
      <View style={[styles.cardFoot, Boolean(note) && styles.withNote]}>
        <Inline grow>{remark}</Inline>
        {remove}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', minHeight: size.target, backgroundColor: colors.gold },
  // Without a fill right behind them, Chromium gives each line a layer of its own.
  gridBody: { backgroundColor: colors.card, paddingVertical: space.md },
  gridRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  cell: { minWidth: 0, minHeight: size.input, justifyContent: 'center' },
  remove: { width: size.target, paddingTop: space.xxs },
  cardFields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingBottom: 0,
  },
  cardFoot: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: space.lg,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  withNote: { minHeight: size.target },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
});
