import { journalApi, type Entry } from '@stewardry/contract/books';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Card,
  FieldRow,
  FormScreen,
  goBack,
  Inline,
  Loaded,
  MomentField,
  Screen,
  StatusPill,
  TextField,
  useApiForm,
} from '@/components';
import { useFormat, useIsDesk, useToday } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { BLANK_LINE, lineValues, withoutSpareLines, type EntryValues } from './entry-values';
import { EntryLines } from './EntryLines';
import { FigureStrip } from './FigureStrip';
import { usePostingQuestion } from './usePostingQuestion';
import { useTypedTotals } from './useTypedTotals';

function LiveTotals({ control }: { control: Control<EntryValues> }): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const { debit, credit, missing } = useTypedTotals(control);
  return (
    <Card>
      <Inline spread>
        <FigureStrip
          figures={[
            [t('debit'), debit],
            [t('credit'), credit],
          ]}
        />
        {missing ? (
          <StatusPill
            tone="bad"
            icon="alert-circle"
            label={t('entry.notBalanced', { amount: format.amount(missing.amount) })}
          />
        ) : (
          debit.gt(0) && <StatusPill tone="good" icon="checkmark" label={t('entry.balanced')} />
        )}
      </Inline>
    </Card>
  );
}

interface EntryFormProps {
  /** The entry whose reference and lines the form starts with. */
  model?: Entry;
  /** Saves over the model, which is a draft. */
  editing?: boolean;
}

function EntryForm({ model, editing }: EntryFormProps): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const today = useToday();
  const isDesk = useIsDesk();
  const askToPost = usePostingQuestion();
  const draft = editing ? model : undefined;
  const defaults: EntryValues = {
    date: draft?.date ?? today,
    reference: model?.reference ?? '',
    status: 'posted',
    lines: model?.lines.map(lineValues) ?? [BLANK_LINE, BLANK_LINE],
  };
  const form = useApiForm(draft ? journalApi.update : journalApi.create, {
    params: { id: draft?.id },
    version: draft?.version,
    defaults,
    toBody: (values) => ({ ...values, lines: withoutSpareLines(values.lines) }),
    confirm: ({ status, lines }) => status === 'draft' || askToPost(withoutSpareLines(lines)),
    onSaved({ id, status }) {
      showToast(t(status === 'draft' ? 'entry.draftSaved' : 'entry.posted'));
      if (draft) goBack(`/journal/${id}`);
      else router.replace(`/journal/${id}`);
    },
  });
  const submitAs = (status: EntryValues['status']): void => {
    form.setValue('status', status);
    form.submit();
  };
  return (
    <FormScreen
      title={t(draft ? 'entry.edit' : 'entry.new')}
      width="widePage"
      form={form}
      submit={{ label: t('entry.post'), onPress: () => submitAs('posted') }}
      secondary={{ label: t('entry.saveDraft'), onPress: () => submitAs('draft') }}
      footer={<LiveTotals control={form.control} />}
    >
      <FieldRow>
        <MomentField form={form} name="date" label={t('common:date')} />
        <TextField form={form} name="reference" label={t('reference')} autoFocus={isDesk} />
      </FieldRow>
      <EntryLines {...form} />
    </FormScreen>
  );
}

/** A new entry, a copy of the one named by `copy`, or the draft named by `id`. */
export function EntryFormScreen(): ReactNode {
  const { t } = useTranslation('books');
  const { id, copy } = useLocalSearchParams<{ id?: string; copy?: string }>();
  const modelId = id ?? copy ?? '';
  const read = useApiQuery(journalApi.get, { params: { id: modelId }, enabled: modelId !== '' });
  if (modelId === '') return <EntryForm />;
  return (
    <Loaded
      fresh
      query={read}
      frame={(waiting) => (
        <Screen title={t(id ? 'entry.edit' : 'entry.new')} width="widePage">
          {waiting}
        </Screen>
      )}
    >
      {(model) => <EntryForm model={model} editing={id !== undefined} />}
    </Loaded>
  );
}
