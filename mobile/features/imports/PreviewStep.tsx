import { addsEachTime, type ImportResult } from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Row, RowCard, Section } from '@/components';
import { useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { Counts } from './Counts';
import { Remarks } from './Remarks';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImport';

function Changes({
  result,
  action,
}: {
  result: ImportResult;
  action: 'created' | 'updated';
}): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const changes = result.changes.filter((change) => change.action === action);
  const unlisted = result[action] - changes.length;
  if (changes.length === 0) return null;
  return (
    <Section title={t(`preview.${action}`)}>
      <RowCard>
        {changes.map(({ row, title, detail }) => (
          <Row key={row} title={title} subtitle={detail} badge={t('row', { row })} />
        ))}
      </RowCard>
      {unlisted > 0 && (
        <AppText variant="caption" ink="quiet" align="center">
          {t('preview.more', { more: format.quantity(unlisted) })}
        </AppText>
      )}
    </Section>
  );
}

export function PreviewStep({
  flow,
  result,
}: {
  flow: ImportFlow;
  result: ImportResult;
}): ReactNode {
  const { kind } = flow;
  const { t } = useTranslation('imports');
  const format = useFormat();
  const total = result.created + result.updated;
  const repeat =
    result.importedBefore && t('again.message', { when: format.instant(result.importedBefore) });

  const confirm = (): Promise<boolean> | true => {
    if (!addsEachTime(kind)) return true;
    if (repeat) {
      return askToConfirm({
        title: t('again.question'),
        message: repeat,
        confirmLabel: t('again.confirm'),
        danger: true,
      });
    }
    return askToConfirm({
      title: t(`confirm.${kind}`),
      message: t(`consequence.${kind}`),
      confirmLabel: t('import'),
    });
  };
  const save = async (): Promise<void> => {
    if (await confirm()) flow.save(Boolean(repeat));
  };

  return (
    <StepScreen
      flow={flow}
      buttons={
        <>
          <Button secondary label={t('step.columns')} onPress={() => flow.goToStep('columns')} />
          <Button
            grow
            writes
            disabled={total === 0}
            label={t('preview.import', { total: format.quantity(total) })}
            onPress={save}
          />
        </>
      }
    >
      {repeat ? <Banner tone="warning" title={t('again.title')} message={repeat} /> : null}
      {total === 0 && (
        <Banner
          tone="neutral"
          title={t('preview.nothingTitle')}
          message={t('preview.nothingMessage')}
        />
      )}
      <Counts result={result} />
      <Remarks title={t('notes')} remarks={result.notes} />
      <Changes result={result} action="updated" />
      <Changes result={result} action="created" />
    </StepScreen>
  );
}
