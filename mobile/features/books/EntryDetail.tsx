import {
  accountLabel,
  entryAllows,
  journalApi,
  postingProblems,
  type Entry,
  type EntryLine,
} from '@stewardry/contract/books';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  Banner,
  Button,
  dotted,
  editCommand,
  Facts,
  Inline,
  LeadCard,
  LoadedScreen,
  RecordTable,
  Screen,
  Section,
  useLeaveScreen,
} from '@/components';
import { EntryTrail } from '@/features/purchases/PaperTrail';
import { useFormat, useOrg, useSay } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { EntryStatusPill } from './EntryStatusPill';
import { ReverseSheet } from './ReverseSheet';
import { usePostingQuestion } from './usePostingQuestion';
import { useSideColumns } from './useSideColumns';

/** A copy of an order's entry would read like a delivery or a payment that the order never had. */
export function mayCopy({ sourceType }: Pick<Entry, 'sourceType'>): boolean {
  return sourceType === 'manual';
}

function EntryContent({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation('books');
  const say = useSay();
  const format = useFormat();
  const { currency } = useOrg();
  const sides = useSideColumns<EntryLine>();
  const { sourceType, sourceId, sourceNumber, postedAt } = entry;
  const [problem] = postingProblems(entry.lines);
  return (
    <>
      <LeadCard
        tag={entry.number}
        status={<EntryStatusPill status={entry.status} />}
        title={entry.reference}
        subtitle={dotted(format.day(entry.date), t(`source.${entry.sourceKind ?? sourceType}`))}
        figure={format.money(entry.total)}
      />
      {problem && (
        <Banner tone="warning" title={say(problem.key, { currency, ...problem.params })} />
      )}
      <Section title={t('lines')}>
        <RecordTable
          items={entry.lines}
          columns={[
            {
              title: t('account'),
              slot: 'title',
              share: 2,
              cell: (line) => accountLabel({ code: line.accountCode, name: line.accountName }),
            },
            {
              title: t('ledger.details'),
              slot: 'subtitle',
              share: 2,
              cell: (line) => dotted(line.departmentName, line.memo),
            },
            ...sides,
          ]}
          href={({ accountId }) => `/accounts/${accountId}`}
        />
      </Section>
      {postedAt !== null && (
        <Section title={t('entry.trail')}>
          <Facts
            facts={[
              { label: t('entry.postedBy'), value: entry.postedByName },
              { label: t('entry.postedAt'), value: format.instant(postedAt) },
              sourceType === 'purchase' && {
                label: t('entry.order'),
                value: sourceNumber,
                href: `/orders/${sourceId}`,
              },
              sourceType === 'reversal' && {
                label: t('entry.original'),
                value: sourceNumber,
                href: `/journal/${sourceId}`,
              },
              {
                label: t('entry.reversal'),
                value: entry.reversalNumber,
                href: `/journal/${entry.reversalId}`,
              },
            ]}
          />
        </Section>
      )}
      {sourceType === 'purchase' && sourceId !== null && (
        <EntryTrail entryId={entry.id} orderId={sourceId} />
      )}
    </>
  );
}

function EntryPage({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const leave = useLeaveScreen();
  const askToPost = usePostingQuestion();
  const [reversing, setReversing] = useState(false);
  const { id, version } = entry;
  const post = useAction(journalApi.post, { savedMessage: t('entry.posted') });
  const remove = useAction(journalApi.remove, {
    savedMessage: t('entry.deleted'),
    onSaved: leave,
  });

  async function confirmPosting(): Promise<void> {
    if (await askToPost(entry.lines)) post.run({ params: { id }, body: { version } });
  }
  async function confirmRemoval(): Promise<void> {
    const question = { title: t('entry.delete.title'), message: t('entry.delete.message') };
    if (await askToConfirm({ ...question, confirmLabel: t('common:delete'), danger: true })) {
      remove.run({ params: { id } });
    }
  }

  const footer = (mayCopy(entry) || entryAllows(entry, 'reverse')) && (
    <Inline>
      {mayCopy(entry) && (
        <Button
          secondary
          grow
          writes
          icon="copy-outline"
          label={t('common:copy')}
          onPress={() => router.push(`/journal/new?copy=${id}`)}
        />
      )}
      {entryAllows(entry, 'post') && (
        <Button
          grow
          writes
          label={t('entry.post')}
          pending={post.pending}
          onPress={confirmPosting}
        />
      )}
      {entryAllows(entry, 'reverse') && (
        <Button
          secondary
          grow
          writes
          icon="arrow-undo-outline"
          label={t('reverse')}
          onPress={() => setReversing(true)}
        />
      )}
    </Inline>
  );
  return (
    <Screen
      title={t('entry.title')}
      footer={footer}
      actions={[
        entryAllows(entry, 'edit') &&
          editCommand(t('common:edit'), () => router.push(`/journal/${id}/edit`)),
        entryAllows(entry, 'remove') && {
          icon: 'trash-outline',
          label: t('entry.delete'),
          writes: true,
          onPress: confirmRemoval,
        },
      ]}
    >
      <EntryContent entry={entry} />
      {reversing && (
        <ReverseSheet
          entry={entry}
          onClose={() => setReversing(false)}
          onReversed={(reversal) => router.setParams({ id: reversal.id })}
        />
      )}
    </Screen>
  );
}

export function EntryDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('books');
  const read = useApiQuery(journalApi.get, { params: { id } });
  return (
    <LoadedScreen query={read} title={t('entry.title')}>
      {(entry) => <EntryPage entry={entry} />}
    </LoadedScreen>
  );
}
