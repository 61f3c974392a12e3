import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

interface StepperProps {
  previousLabel: string;
  nextLabel: string;
  onStep: (by: -1 | 1) => void;
  /** What is being stepped through, such as a month. */
  children: ReactNode;
}

export function Stepper({ previousLabel, nextLabel, onStep, children }: StepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
