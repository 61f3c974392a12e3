import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { useRightToLeft } from '@/stores/preferences';

const [COLUMNS, ROWS, STEP_X, STEP_Y] = [6, 16, 36, 44];
const STRONGEST = 0.12;

function archColumn(column: number): string {
  const arch = (row: number): string =>
    `M${column * STEP_X + 4} ${row * STEP_Y + 40}v-20a14 14 0 0 1 28 0v20`;
  return Array.from({ length: ROWS }, (_unused, row) => arch(row)).join('');
}

/** The rows of arches that fade in towards the end of a lead card. */
export function Arches(): ReactNode {
  const rightToLeft = useRightToLeft();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={COLUMNS * STEP_X} height={ROWS * STEP_Y}>
        {Array.from({ length: COLUMNS }, (_unused, column) => (
          <Path
            key={column}
            d={archColumn(column)}
            fill="none"
            stroke={colors.green}
            strokeWidth={2.5}
            strokeOpacity={(STRONGEST * (rightToLeft ? COLUMNS - column : column + 1)) / COLUMNS}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
