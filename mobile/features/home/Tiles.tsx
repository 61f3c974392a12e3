import type { CountName, Overview } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, goTo, IconBadge, Touchable } from '@/components';
import { DESTINATIONS, mayOpen, type DestinationName } from '@/constants/destinations';
import { size, space } from '@/constants/theme';
import { useFormat, useIsDesk, useOrg, useWidth } from '@/hooks';

/** The tiles in order. Each shows the first of its counts that is above 0. */
const TILES: [DestinationName, ...CountName[]][] = [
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
];

const NEEDS_ACTION: readonly CountName[] = ['toDecide', 'overBudget', 'lowStock', 'overdueBills'];

export function Tiles({ counts = {} }: Partial<Pick<Overview, 'counts'>>): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormat();
  const org = useOrg();
  const window = useWindowDimensions();
  const [width, measure] = useWidth(Math.min(window.width - space.xxl, size.page));
  const narrowest = (useIsDesk() ? size.field : size.tile + space.lg) * window.fontScale;
  const columns = Math.max(Math.floor(width / narrowest), 1);

  return (
    <View style={styles.grid} onLayout={measure}>
      {TILES.filter(([name]) => mayOpen(org, name)).map(([name, ...notes]) => {
        const note = notes.find((count) => counts[count]);
        const urgent = note !== undefined && NEEDS_ACTION.includes(note);
        return (
          <View key={name} style={[styles.place, { width: `${100 / columns}%` }]}>
            <Card flush fill>
              <Touchable onPress={() => goTo(name)} style={styles.tile}>
                <IconBadge name={`${DESTINATIONS[name].icon}-outline`} size={size.chip} />
                <AppText variant="label" style={styles.name}>
                  {t(`common:nav.${name}`)}
                </AppText>
                {note && (
                  <AppText variant={urgent ? 'pill' : 'tab'} ink={urgent ? 'error' : 'quiet'}>
                    {t(`note.${note}`, { n: format.quantity(counts[note] ?? 0) })}
                  </AppText>
                )}
              </Touchable>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  place: { padding: space.xs },
  tile: { flexGrow: 1, minHeight: size.tile, padding: space.sm + space.xxs, paddingEnd: space.xxs },
  name: { paddingTop: space.xs },
});
