import { monthStart, plusDays, type Day } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, dotted, Icon, Touchable, type StatusLook } from '@/components';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { useFormat, useToday } from '@/hooks';
import { DAYS_IN_WEEK, useWeekOf } from './useWeekOf';

const MOST_WEEKS = 6;

/** Seven columns can't wrap, so their text grows only this far. */
export const DAY_TEXT = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

export interface DayMark extends StatusLook {
  /** What the mark means, for screen readers. */
  label: string;
  /** Shown after the icon. */
  figure?: number;
}

interface MonthGridProps {
  /** Its first day. */
  month: Day;
  markOf?: (day: Day) => DayMark | undefined;
  selected: Day | undefined;
  onSelect: (day: Day) => void;
}

function DayCell({ day, markOf, selected, onSelect }: MonthGridProps & { day: Day }): ReactNode {
  const format = useFormat();
  const isToday = useToday() === day;
  const mark = markOf?.(day);
  const tone = day === selected ? tones.brand : mark && tones[mark.tone];
  return (
    <Touchable
      aria-label={dotted(format.day(day, 'EEEE d MMMM'), mark?.label)}
      onPress={() => onSelect(day)}
      style={styles.column}
    >
      <View style={[styles.day, { backgroundColor: tone?.fill }, isToday && styles.today]}>
        <AppText variant="label" color={tone?.text} {...DAY_TEXT}>
          {format.day(day, 'd')}
        </AppText>
        <View style={markOf && styles.mark}>
          {mark?.icon && <Icon name={mark.icon} size={space.md} color={tone?.text} />}
          {mark?.figure !== undefined && (
            <AppText variant="tab" color={tone?.text} {...DAY_TEXT}>
              {mark.figure}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactNode {
  const { month, markOf } = props;
  const format = useFormat();
  const weekOf = useWeekOf();
  const inMonth = (day: Day): boolean => monthStart(day) === month;
  // A plain picker keeps all six weeks, so that its sheet stays put from month to month.
  const weeks = Array.from({ length: MOST_WEEKS }, (_, index) =>
    weekOf(plusDays(month, index * DAYS_IN_WEEK)),
  ).filter((week) => week.some(inMonth) || !markOf);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekOf(month).map((day) => (
          <AppText key={day} variant="tab" ink="quiet" style={styles.column} {...DAY_TEXT}>
            {format.day(day, 'EEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            inMonth(day) ? (
              <DayCell key={day} day={day} {...props} />
            ) : (
              <View key={day} style={[styles.column, styles.blank]} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.md },
  week: { flexDirection: 'row' },
  column: { flex: 1, padding: space.xxs, borderRadius: radius.input },
  day: {
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: size.outline,
    borderColor: colors.clear,
  },
  blank: { minHeight: size.tab },
  today: { borderColor: colors.green },
  mark: {
    minHeight: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
