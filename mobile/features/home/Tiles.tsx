import type { CountName, Overview } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, goTo, IconBadge, Section, Touchable } from '@/components';
import { DESTINATIONS, mayOpen, type DestinationName } from '@/constants/destinations';
import { size, space } from '@/constants/theme';
import { useFormat, useIsDesk, useOrg, useWidth } from '@/hooks';

/** The tiles in order. Each shows the first of its counts that is above 0, or else what it is for. */
const TILES = [
  ['approvals', 'toDecide'],
  ['journal', 'drafts'],
  ['accounts', 'accounts'],
  ['budget', 'overBudget', 'budgetLines'],
  ['orders', 'toReceive'],
  ['items', 'lowStock', 'items'],
  ['requests', 'toOrder', 'myOpenRequests'],
  ['employees', 'onLeaveToday', 'activeEmployees'],
  ['tickets', 'openTickets'],
  ['reports'],
  ['payables', 'overdueBills'],
  ['suppliers', 'suppliers'],
  ['warehouses', 'warehouses'],
  ['movements'],
  ['counts', 'openCounts'],
  ['leave', 'myPendingLeave'],
  ['attendance', 'unrecordedToday'],
  ['performance', 'toScore'],
  ['members', 'invited', 'members'],
  ['departments', 'departments'],
  ['activity'],
] as const satisfies [DestinationName, ...CountName[]][];
type TileName = (typeof TILES)[number][0];

const NEEDS_ACTION: readonly CountName[] = ['toDecide', 'overBudget', 'lowStock', 'overdueBills'];

const LEADING_ROWS = 3;

interface TileProps {
  name: TileName;
  /** The count that it shows. */
  note: CountName | undefined;
  counts: Overview['counts'];
  /** With its words beside the icon. */
  wide: boolean;
}

function Tile({ name, note, counts, wide }: TileProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormat();
  const urgent = note !== undefined && NEEDS_ACTION.includes(note);
  const calm = wide ? 'caption' : 'tab';
  return (
    <Card flush fill>
      <Touchable onPress={() => goTo(name)} style={wide ? styles.wideTile : styles.tile}>
        <IconBadge
          name={`${DESTINATIONS[name].icon}-outline`}
          size={wide ? size.badge : size.chip}
        />
        <View style={styles.words}>
          <AppText variant={wide ? 'strong' : 'label'}>{t(`common:nav.${name}`)}</AppText>
          <AppText variant={urgent ? 'pill' : calm} ink={urgent ? 'error' : 'quiet'}>
            {note
              ? t(`note.${note}`, { n: format.quantity(counts[note] ?? 0) })
              : t(`about.${name}`)}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

interface TilesProps extends Partial<Pick<Overview, 'counts'>> {
  /** Stands after the first rows, so that many tiles don't bury it. */
  children?: ReactNode;
}

export function Tiles({ counts = {}, children }: TilesProps): ReactNode {
  const { t } = useTranslation('home');
  const org = useOrg();
  const window = useWindowDimensions();
  const [width, measure] = useWidth(Math.min(window.width - space.xxl, size.page));
  const tiles = TILES.filter(([name]) => mayOpen(org, name));
  const isDesk = useIsDesk();
  const narrowest = (isDesk ? 2 * size.tile : size.tile + space.lg) * window.fontScale;
  const square = Math.ceil(Math.sqrt(tiles.length));
  const columns = Math.min(Math.max(Math.floor(width / narrowest), 1), square);
  const splits = Boolean(children) && tiles.length > columns * (LEADING_ROWS + 1);
  const leading = splits ? columns * LEADING_ROWS : tiles.length;

  const grid = (shown: typeof tiles): ReactNode => (
    <View style={styles.grid}>
      {shown.map(([name, ...notes], index) => (
        <View key={name} style={[styles.place, { width: `${100 / columns}%` }]}>
          <Tile
            name={name}
            wide={isDesk || columns === 1 || (index === shown.length - 1 && index % columns === 0)}
            counts={counts}
            note={notes.find((count) => counts[count])}
          />
        </View>
      ))}
    </View>
  );
  return (
    <View style={styles.parts} onLayout={measure}>
      {grid(tiles.slice(0, leading))}
      {children}
      {splits && <Section title={t('more')}>{grid(tiles.slice(leading))}</Section>}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  place: { flexGrow: 1, padding: space.xs },
  tile: { flexGrow: 1, gap: space.xs, padding: space.sm + space.xxs, paddingEnd: space.xxs },
  wideTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: { flexShrink: 1 },
});
