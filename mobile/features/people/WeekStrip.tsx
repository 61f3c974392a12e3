import { plusDays, type Day } from '@stewardry/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, dotted, Inline, Stepper, Surface, Touchable } from '@/components';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { useFormat, useToday, useWidth } from '@/hooks';
import { GoToDaySheet } from './GoToDaySheet';
import { DAY_TEXT } from './MonthGrid';
import { DAYS_IN_WEEK, useWeekOf } from './useWeekOf';

/** The days around the chosen one, for a phone too narrow for seven thumbs. */
const NEARBY = [-2, -1, 0, 1, 2];

interface WeekStripProps {
  day: Day;
  onChange: (day: Day) => void;
}

export function WeekStrip({ day: chosen, onChange }: WeekStripProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const today = useToday();
  const weekOf = useWeekOf();
  const [picking, setPicking] = useState(false);
  const [width, measure] = useWidth(size.sheet);
  const days =
    width >= DAYS_IN_WEEK * size.target
      ? weekOf(chosen)
      : NEARBY.map((offset) => plusDays(chosen, offset));
  const title = dotted(
    chosen === today ? t('today') : format.day(chosen, 'EEE'),
    format.shortDay(chosen),
  );
  return (
    <View style={styles.strip} onLayout={measure}>
      <Stepper
        previousLabel={t('week.previous')}
        nextLabel={t('week.next')}
        onStep={(by) => onChange(plusDays(chosen, by * DAYS_IN_WEEK))}
      >
        <Inline grow centered>
          <Chip
            label={title}
            accessibleName={`${t('attendance.goTo')}: ${title}`}
            icon="chevron-down"
            onPress={() => setPicking(true)}
          />
        </Inline>
      </Stepper>
      <Surface value="card">
        <View role="radiogroup" aria-label={t('common:date')} style={styles.days}>
          {days.map((day) => (
            <Touchable
              key={day}
              role="radio"
              aria-checked={day === chosen}
              aria-label={format.day(day, 'EEEE d MMMM')}
              onPress={() => onChange(day)}
              style={[styles.share, styles.target]}
            >
              <View
                style={[
                  styles.pill,
                  day === today && styles.today,
                  day === chosen && styles.chosen,
                ]}
              >
                <AppText variant="tab" {...DAY_TEXT}>
                  {format.day(day, 'EEE')}
                </AppText>
                <AppText variant="heading" {...DAY_TEXT}>
                  {format.day(day, 'd')}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      </Surface>
      {picking && (
        <GoToDaySheet day={chosen} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', maxWidth: size.sheet, alignSelf: 'center' },
  days: { flexDirection: 'row' },
  share: { flex: 1 },
  target: { padding: space.xxs, borderRadius: radius.card },
  pill: {
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: tones.good.fill },
  chosen: { backgroundColor: colors.gold, borderColor: colors.white },
});
