import type { ImportResult } from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks';

const COUNTED = ['created', 'updated', 'unchanged', 'skipped'] as const;

export function Counts({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormat();
  return (
    <Card patterned>
      <View style={styles.figures}>
        {COUNTED.map((name) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${t(`count.${name}`)}: ${result[name]}`}
          >
            <AppText variant="caption" ink="quiet" align="center">
              {t(`count.${name}`)}
            </AppText>
            <AppText variant="title" ink={result[name] > 0 ? 'link' : 'quiet'} align="center">
              {format.quantity(result[name])}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: space.sm,
  },
});
