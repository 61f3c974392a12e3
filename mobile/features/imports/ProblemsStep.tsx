import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type ImportLayout,
  type ImportRefusal,
} from '@stewardry/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row, RowCard, Section } from '@/components';
import { useFormat } from '@/hooks';
import { Remarks } from './Remarks';
import { StepScreen } from './StepScreen';
import type { ImportFlow } from './useImport';

const ANSWERS = { dateOrder: DATE_ORDERS, decimalMark: DECIMAL_MARKS };

function Question({
  flow,
  option,
  cell,
}: { flow: ImportFlow } & ImportLayout['questions'][number]): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Section title={t(`question.${option}`, { cell })}>
      <RowCard>
        {ANSWERS[option].map((answer) => (
          <Row
            key={answer}
            icon={option === 'dateOrder' ? 'calendar-outline' : 'calculator-outline'}
            title={t(`answer.${answer}`)}
            subtitle={t(`example.${answer}`)}
            onPress={() => flow.recheck('preview', { [option]: answer })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function ProblemsStep({
  flow,
  refusal,
}: {
  flow: ImportFlow;
  refusal: ImportRefusal;
}): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();
  const { problems, problemCount, notes, layout } = refusal;
  const questions = layout?.questions ?? [];
  const onlyAsks = problemCount === questions.length;
  return (
    <StepScreen
      flow={flow}
      buttons={
        <>
          <Button
            secondary
            grow={onlyAsks}
            label={t(onlyAsks ? 'problems.back' : 'step.columns')}
            onPress={() => flow.goToStep('columns')}
          />
          {!onlyAsks && (
            <Button grow writes label={t('problems.chooseAgain')} onPress={flow.pickCorrected} />
          )}
        </>
      }
    >
      {onlyAsks ? (
        <Banner
          tone="warning"
          icon="help-circle"
          title={t('question.title')}
          message={t('nothingSaved')}
        />
      ) : (
        <Banner
          tone="bad"
          title={t('problems.count', {
            count: problemCount,
            problems: format.quantity(problemCount),
          })}
          message={t('problems.message')}
        />
      )}
      {questions.map((question) => (
        <Question key={question.option} flow={flow} {...question} />
      ))}
      {!onlyAsks && <Remarks title={t('problems.title')} remarks={problems} />}
      <Remarks title={t('notes')} remarks={notes} />
    </StepScreen>
  );
}
