import { importsApi } from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useApiQuery } from '@/api';
import { AppText, LeadCard, Meter } from '@/components';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImport';

const POLL_MS = 700;
const UPLOAD_SHARE = 0.15;

export function ProgressStep({
  flow,
  saving,
  uploaded,
}: {
  flow: ImportFlow;
  saving: boolean;
  uploaded: number;
}): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const progress = useApiQuery(importsApi.progress, {
    params: { kind: flow.kind },
    refetchInterval: POLL_MS,
    fleeting: true,
  });
  // What is cached is an earlier run's.
  const { done = 0, total = 0 } = (progress.isFetchedAfterMount && progress.data) || {};
  const share =
    total > 0 ? UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * done) / total : UPLOAD_SHARE * uploaded;
  const percent = Math.floor(share * 100);
  const title = t(saving ? 'progress.saving' : 'progress.checking');
  const stage =
    total > 0
      ? t('progress.rows', { done: format.quantity(done), total: format.quantity(total) })
      : t(uploaded < 1 ? 'progress.sending' : 'progress.reading');

  return (
    <StepScreen flow={flow}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <LeadCard
          title={title}
          subtitle={flow.file?.name}
          figure={format.percent(percent)}
          action={<ActivityIndicator aria-hidden color={colors.green} />}
        >
          <Meter parts={[{ share, tone: 'good' }]} />
          <AppText variant="caption" ink="quiet">
            {stage}
          </AppText>
        </LeadCard>
      </View>
      <AppText variant="caption" ink="quiet" align="center">
        {t(saving ? 'progress.allOrNothing' : 'nothingSaved')}
      </AppText>
    </StepScreen>
  );
}
