import { decimal } from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, RecordTable, TextButton, type Column } from '@/components';
import { size, space } from '@/constants/theme';
import { useIsDesk, useWidth } from '@/hooks';
import { FigureLink, type Figure } from './FigureLink';

const LABEL_SHARE = 2;
const MOST_INDENTS = 5;
const LESSER_IN_A_LINE = 3;
const ROWS_AT_A_TIME = 100;

export interface FigureRow {
  label: string;
  depth?: number;
  kind?: 'parent' | 'total';
  /** One for each title. */
  figures: readonly (Figure | null)[];
}

interface FigureTableProps {
  heading: string;
  titles: readonly string[];
  /** The figure that stays beside the label where the columns don't fit. */
  main?: number;
  rows: readonly FigureRow[];
}

export function indentFor(depth = 0): { paddingStart: number } {
  return { paddingStart: Math.min(depth, MOST_INDENTS) * space.lg };
}

/** Rows of figures, each of which opens the lines behind it. */
export function FigureTable({ heading, titles, main = 0, rows }: FigureTableProps): ReactNode {
  const { t } = useTranslation();
  const [mostShown, setMostShown] = useState(ROWS_AT_A_TIME);
  const shown = rows.filter(({ kind }, index) => index < mostShown || kind === 'total');
  const [width, measure] = useWidth(useIsDesk() ? size.page : 0);
  const columnsFit = width >= Math.max(size.table, (titles.length + LABEL_SHARE) * size.textArea);
  const lesser = [...titles.keys()].filter((index) => index !== main);

  const link = (row: FigureRow, index: number, caption?: string): ReactNode => {
    const figure = row.figures[index];
    if (!figure || (index !== main && decimal(figure.amount).eq(0))) return null;
    const name = `${row.label}, ${titles[index]}`;
    return (
      <FigureLink
        {...figure}
        {...{ name, caption }}
        oneLine={caption !== undefined && lesser.length === 1}
        strong={row.kind !== undefined}
      />
    );
  };
  const figureColumn = (index: number): Column<FigureRow> => ({
    title: titles[index] ?? '',
    slot: 'value',
    cell: (row) => link(row, index),
  });
  const label: Column<FigureRow> = {
    title: heading,
    slot: 'title',
    share: LABEL_SHARE,
    cell: (row) => (
      <View style={indentFor(row.depth)}>
        <AppText variant={row.kind ? 'strong' : 'body'}>{row.label}</AppText>
      </View>
    ),
  };
  // Each keeps its place in every row, unless there are more than one line holds.
  const lesserPlaces = (row: FigureRow): ReactNode[] => {
    const links = lesser.map((index) => link(row, index, titles[index]));
    return lesser.length > LESSER_IN_A_LINE ? links.filter(Boolean) : links;
  };
  const lesserFigures: Column<FigureRow> = {
    title: '',
    slot: lesser.length === 1 ? 'subtitle' : 'below',
    share: LABEL_SHARE * 2,
    cell(row) {
      const places = lesserPlaces(row);
      if (!places.some(Boolean)) return null;
      return (
        <View style={[styles.lesser, indentFor(row.depth)]}>
          {places.map((figure, place) => (
            <View key={place} style={styles.place}>
              {figure}
            </View>
          ))}
        </View>
      );
    },
  };
  const figures = columnsFit
    ? titles.map((_title, index) => figureColumn(index))
    : [figureColumn(main), lesserFigures];

  return (
    <View onLayout={measure}>
      <RecordTable
        items={shown}
        columns={[label, ...figures]}
        isStrong={({ kind }) => kind === 'total'}
      />
      {shown.length < rows.length && (
        <TextButton
          label={t('showMore')}
          onPress={() => setMostShown(mostShown + ROWS_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lesser: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  place: { minWidth: '31%', maxWidth: '100%' },
});
