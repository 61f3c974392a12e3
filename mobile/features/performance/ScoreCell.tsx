import { check, problemText } from '@stewardry/contract';
import { scoreValue, type TeamLine } from '@stewardry/contract/performance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldFrame, NumberInput, StatusPill, useRoom, type ApiForm } from '@/components';
import { size, space } from '@/constants/theme';
import { useFormat, useIsDesk } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { PercentPill } from './PercentPill';

/** Only what differs from the saved scores, so that a save leaves other people's work alone. */
export type ScoreEdits = { scores: { employeeId: string; value: string | null }[] };

const SHORT_TARGET = 4;

/** Rows are reused as the list scrolls, so give each cell a key of its own. */
export function ScoreCell({
  line,
  form,
}: {
  line: TeamLine;
  form: ApiForm<ScoreEdits>;
}): ReactNode {
  const { t } = useTranslation('performance');
  const format = useFormat();
  const language = useLanguage();
  const isDesk = useIsDesk();
  const { fontScale, narrow } = useRoom();
  const [typed, setTyped] = useState(
    () => (form.getValues('scores').find((edit) => edit.employeeId === line.id) ?? line).value,
  );
  const change = (value: string | null): void => {
    setTyped(value);
    const others = form.getValues('scores').filter((edit) => edit.employeeId !== line.id);
    const edits = value === line.value ? others : [...others, { employeeId: line.id, value }];
    form.setValue('scores', edits, { shouldDirty: true });
  };

  const result = typed === null ? undefined : check(scoreValue, typed);
  const error = result && !result.ok ? problemText(language, result.problems[0]) : undefined;
  const label = t('score.of', { name: line.employeeName });
  return (
    <View style={narrow ? styles.stacked : styles.cell}>
      <View style={[styles.verdict, isDesk && styles.verdictColumn]}>
        {result?.ok && <PercentPill value={result.value} target={line.target} />}
        {!result && line.missing && !line.mayScore && (
          <StatusPill tone="neutral" label={t('team.missing')} />
        )}
      </View>
      {line.mayScore ? (
        <View
          style={{
            width:
              (error || isDesk || line.target.length > SHORT_TARGET ? size.field : size.emblem) *
              fontScale,
          }}
        >
          <FieldFrame hideLabel label={label} error={error}>
            <NumberInput label={label} value={typed} onChange={change} invalid={Boolean(error)} />
          </FieldFrame>
        </View>
      ) : (
        <AppText variant="strong" figure align="end" style={styles.saved}>
          {typed === null ? '–' : format.quantity(typed)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: space.xxs },
  verdict: { alignItems: 'flex-end' },
  verdictColumn: { minWidth: size.tile },
  saved: { minWidth: size.badge },
});
