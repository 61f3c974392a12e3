import type { Role } from '@stewardry/contract';
import type { Overview } from '@stewardry/contract/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, goTo, Touchable, useRoom } from '@/components';
import { colors, radius, size, space } from '@/constants/theme';
import { useFormat, useIsDesk, useOrg } from '@/hooks';

/** Each figure opens the records behind it. */
const OPENS = {
  surplus: () => router.push('/reports/summary'),
  owed: () => goTo('payables'),
  budgetUsedPercent: () => goTo('budget'),
  budgetLeft: () => goTo('budget'),
  overBudget: () => goTo('budget'),
  toDecide: () => goTo('approvals'),
  myOpenRequests: () => goTo('requests'),
  toOrder: () => goTo('requests', { status: 'approved' }),
  toReceive: () => goTo('orders', { filter: 'toReceive' }),
  lateOrders: () => goTo('orders', { filter: 'overdue' }),
  items: () => goTo('items'),
  lowStock: () => goTo('items', { filter: 'low' }),
  activeEmployees: () => goTo('employees'),
  onLeaveToday: () => router.push('/leave/calendar'),
  myPendingLeave: () => goTo('leave'),
  openTickets: () => goTo('tickets'),
} satisfies Record<string, () => void>;
type Figure = keyof typeof OPENS;

const FIGURES: Record<Role, readonly Figure[]> = {
  admin: ['surplus', 'budgetUsedPercent', 'owed'],
  finance: ['surplus', 'budgetUsedPercent', 'owed'],
  budget: ['budgetUsedPercent', 'budgetLeft', 'overBudget'],
  purchasing: ['toOrder', 'toReceive', 'lateOrders'],
  storekeeper: ['items', 'lowStock', 'toReceive'],
  hr: ['activeEmployees', 'onLeaveToday', 'toDecide'],
  manager: ['toDecide', 'budgetUsedPercent', 'onLeaveToday'],
  employee: ['myOpenRequests', 'myPendingLeave', 'openTickets'],
};

const UNKNOWN = '–';

interface KeyFiguresProps {
  overview: Overview | undefined;
  loading: boolean;
}

/** The three figures that matter most to the user's role. */
export function KeyFigures({ overview, loading }: KeyFiguresProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const format = useFormat();
  const variant = useIsDesk() ? 'display' : 'heading';
  const { narrow } = useRoom();
  const { role } = useOrg();

  const inDeficit = overview?.surplus?.startsWith('-') === true;
  const shown = (figure: Figure): string => {
    if (figure === 'budgetUsedPercent') {
      const percent = overview?.[figure];
      return percent ? format.percent(Math.floor(Number(percent))) : UNKNOWN;
    }
    if (figure === 'surplus' || figure === 'owed' || figure === 'budgetLeft') {
      const amount =
        figure === 'surplus' ? overview?.surplus?.replace('-', '') : overview?.[figure];
      return amount ? format.money(amount, 0) : UNKNOWN;
    }
    return overview ? format.quantity(overview.counts[figure] ?? 0) : UNKNOWN;
  };

  return (
    <Card patterned flush>
      <View style={styles.strip}>
        {FIGURES[role].map((figure) => (
          <Touchable key={figure} onPress={OPENS[figure]} style={styles.figure}>
            <AppText variant={narrow ? 'tab' : 'caption'} ink="quiet" align="center">
              {t(figure === 'surplus' && inDeficit ? 'figure.deficit' : `figure.${figure}`)}
            </AppText>
            {loading ? (
              <View style={styles.placeholder}>
                <AppText variant={variant}> </AppText>
              </View>
            ) : (
              <AppText variant={variant} ink="link" align="center">
                {shown(figure)}
              </AppText>
            )}
          </Touchable>
        ))}
      </View>
      {loading && (
        <View role="progressbar" aria-label={t('common:loading')} style={StyleSheet.absoluteFill} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  placeholder: {
    alignSelf: 'center',
    width: size.emblem,
    borderRadius: radius.input,
    backgroundColor: colors.disabled,
  },
  figure: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.xs, paddingVertical: space.md },
});
