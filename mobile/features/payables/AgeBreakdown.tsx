import { decimal } from '@stewardry/contract';
import { AGES, type AgedBalance } from '@stewardry/contract/payables';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, LegendEntry, Touchable } from '@/components';
import { radius, size, space } from '@/constants/theme';
import { useFormat, useIsDesk } from '@/hooks';
import { AGE_TONES, AgeMeter, useAgeName } from './ages';

/** What is owed, by how late it is. Each age opens the orders behind it. */
export function AgeBreakdown({ aged }: { aged: AgedBalance }): ReactNode {
  const format = useFormat();
  const nameOf = useAgeName();
  const isDesk = useIsDesk();
  const ages = AGES.filter((age) => !decimal(aged[age]).eq(0));
  if (ages.length === 0) return null;
  return (
    <Card>
      <AgeMeter aged={aged} />
      <View style={isDesk && styles.sideBySide}>
        {ages.map((age) => (
          <Touchable
            key={age}
            style={[styles.age, isDesk ? styles.column : styles.line]}
            onPress={() => router.setParams({ view: 'due', age, supplierId: undefined })}
          >
            <LegendEntry label={nameOf(age)} tone={AGE_TONES[age]} />
            <View style={[styles.figure, isDesk ? styles.underName : styles.atEnd]}>
              <AppText variant="strong" ink="link" figure>
                {format.amount(aged[age])}
              </AppText>
              <Icon name="chevron-forward" size={size.smallIcon} ink="link" />
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  age: { minHeight: size.target, borderRadius: radius.bar },
  column: { flexGrow: 1, minWidth: size.field, gap: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  underName: { paddingStart: size.bar + space.sm },
  atEnd: { flexGrow: 1, justifyContent: 'flex-end' },
});
