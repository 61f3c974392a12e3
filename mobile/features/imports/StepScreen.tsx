import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Inline, Screen } from '@/components';
import { colors, radius, space, surfaces } from '@/constants/theme';
import { STEPS, type ImportFlow } from './useImport';

interface StepScreenProps {
  flow: ImportFlow;
  buttons?: ReactNode;
  children: ReactNode;
}

/** The frame of every step: the title, how far the import has come, and the step's buttons. */
export function StepScreen({ flow, buttons, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation('imports');
  const reached = STEPS.indexOf(flow.step);
  const position = t('stepOf', {
    step: reached + 1,
    steps: STEPS.length,
    name: t(`step.${flow.step}`),
  });
  return (
    <Screen title={t(`title.${flow.kind}`)} footer={buttons && <Inline>{buttons}</Inline>}>
      <View accessible role="img" aria-label={position} style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={[styles.bar, index <= reached && styles.reached]} />
            <AppText variant="pill" ink={index === reached ? 'link' : 'quiet'} numberOfLines={1}>
              {t(`step.${step}`)}
            </AppText>
          </View>
        ))}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, gap: space.xs },
  bar: { height: radius.bar, borderRadius: radius.bar, backgroundColor: surfaces.ground.pressed },
  reached: { backgroundColor: colors.gold },
});
