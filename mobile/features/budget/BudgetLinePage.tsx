import { decimal } from '@stewardry/contract';
import { budgetApi, lineName, type BudgetLineDetail } from '@stewardry/contract/budget';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  BarChartCard,
  Button,
  Card,
  dotted,
  LeadCard,
  Loaded,
  Screen,
  Section,
  Timeline,
  useLeaveScreen,
} from '@/components';
import { SpreadsheetActions } from '@/components/list/SpreadsheetActions';
import { useCan, useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { Breakdown } from './Breakdown';
import { BudgetLineSheet } from './BudgetSheets';
import { Commitments, Postings } from './LineRecords';
import { LEVEL_LOOKS, UsedPill } from './UsedPill';

function LineStory({ line }: { line: BudgetLineDetail }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormat();
  const readsAll = useCan('budget.readAll');
  const { income, level } = line;
  const used = {
    label: t(income ? 'received' : 'actual'),
    amount: line.used,
    tone: LEVEL_LOOKS[level].tone,
  };
  const beyondPlan = income && decimal(line.available).lt(0);
  return (
    <>
      <LeadCard
        tag={line.accountCode}
        status={<UsedPill line={line} />}
        title={lineName(line)}
        subtitle={dotted(
          format.fiscalYearRange(line.fiscalYear),
          level !== 'ok' && t(`level.${level}`),
        )}
        figure={format.money(line.amount)}
      />
      <Card>
        <Breakdown
          whole={line.amount}
          parts={
            income
              ? [used]
              : [used, { label: t('committed'), amount: line.committed, tone: 'brand' }]
          }
          rest={{
            label: t(income ? 'stillToCome' : 'available'),
            amount: beyondPlan ? '0' : line.available,
          }}
        />
      </Card>
      <BarChartCard
        title={t('byMonth')}
        series={[
          { label: t('evenPace'), tone: 'neutral' },
          { label: used.label, tone: 'good' },
        ]}
        groups={line.months.map((month) => ({
          label: format.day(month.month, 'MMM'),
          bars: [
            { value: Number(line.amount) / line.months.length },
            { value: Number(month.used) },
          ],
        }))}
      />
      <Commitments commitments={line.commitments} />
      {readsAll && <Postings id={line.id} />}
      <Section title={t('revisions')}>
        <Timeline
          steps={line.revisions.map(({ amount, byName, at, note }, index) => ({
            title: t(index === 0 ? 'revision.set' : 'revision.changed', {
              amount: format.money(amount),
            }),
            subtitle: dotted(byName, format.instant(at)),
            note,
            tone: 'good',
          }))}
        />
      </Section>
    </>
  );
}

export function BudgetLinePage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const [revising, setRevising] = useState(false);
  const query = useApiQuery(budgetApi.get, { params: { id } });
  const line = useCan('budget.write') ? query.data : undefined;
  const remove = useAction(budgetApi.delete, { onSaved: useLeaveScreen() });
  const askToDelete = async (): Promise<void> => {
    const question = {
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      danger: true,
    };
    if (await askToConfirm(question)) remove.run({ params: { id } });
  };
  return (
    <Screen
      title={t('lineTitle')}
      accessory={<SpreadsheetActions endpoint={budgetApi.postings} params={{ id }} />}
      menu={[
        line && {
          writes: true,
          danger: true,
          icon: 'trash-outline',
          label: t('common:delete'),
          onPress: askToDelete,
        },
      ]}
      footer={line && <Button writes label={t('revise')} onPress={() => setRevising(true)} />}
    >
      <Loaded query={query}>{(loaded) => <LineStory line={loaded} />}</Loaded>
      {revising && line && (
        <BudgetLineSheet
          line={line}
          fiscalYear={line.fiscalYear}
          onClose={() => setRevising(false)}
        />
      )}
    </Screen>
  );
}
