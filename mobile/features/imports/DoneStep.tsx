import type { ImportResult } from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, goTo } from '@/components';
import { Counts } from './Counts';
import { Remarks } from './Remarks';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImport';

export function DoneStep({ flow, result }: { flow: ImportFlow; result: ImportResult }): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const list = flow.kind === 'stock' ? 'items' : flow.kind;
  return (
    <StepScreen
      flow={flow}
      buttons={
        <>
          <Button secondary writes label={t('done.another')} onPress={flow.pick} />
          <Button
            grow
            label={t('done.open', { list: t(`common:nav.${list}`) })}
            onPress={() => goTo(list)}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark-done"
        title={t('done.title')}
        message={t('done.message', { name: flow.file?.name })}
      />
      <Counts result={result} />
      <Remarks title={t('notes')} remarks={result.notes} />
    </StepScreen>
  );
}
