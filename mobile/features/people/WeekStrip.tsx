import { plusDays, type Day } from '@stewardry/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, dotted, Surface, Touchable } from '@/components';
import { Stepper } from '@/components/controls/Stepper';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { useFormat, useToday } from '@/hooks';
import { DAY_TEXT } from './MonthGrid';
import { DAYS_IN_WEEK, useWeekOf } from './useWeekOf';

interface WeekStripProps {
  day: Day;
  onChange: (day: Day) => void;
}

export function WeekStrip({ day: chosen, onChange }: WeekStripProps): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const format = useFormat();
  const today = useToday();
  const weekOf = useWeekOf();
  return (
    <View style={styles.strip}>
      <Stepper
        previousLabel={t('week.previous')}
        nextLabel={t('week.next')}
        onStep={(by) => onChange(plusDays(chosen, by * DAYS_IN_WEEK))}
      >
        <AppText variant="section" align="center" aria-live="polite" style={styles.share}>
          {dotted(chosen === today ? t('today') : format.day(chosen, 'EEEE'), format.day(chosen))}
        </AppText>
      </Stepper>
      <Surface value="card">
        <View role="radiogroup" aria-label={t('common:date')} style={styles.days}>
          {weekOf(chosen).map((day) => (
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
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', maxWidth: size.sheet, alignSelf: 'center' },
  days: { flexDirection: 'row' },
  share: { flex: 1 },
  target: { padding: space.xxs, borderRadius: radius.card },
  pill: {
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: tones.good.fill },
  chosen: { backgroundColor: colors.gold, borderColor: colors.white },
});
