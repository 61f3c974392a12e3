import type { Day } from '@stewardry/contract';
import {
  kpisApi,
  lastEndedPeriod,
  periodStartOf,
  scoresApi,
  type Kpi,
} from '@stewardry/contract/performance';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Button,
  Chip,
  editCommand,
  FormButtons,
  LeaveGuard,
  ListScreen,
  LoadedScreen,
  TextButton,
  useApiForm,
} from '@/components';
import { askToDiscard } from '@/components/form/discard';
import { useCan, useOrg, useToday } from '@/hooks';
import { DepartmentFilter } from '../people/DepartmentFilter';
import { KpiSheet } from './KpiSheet';
import { PeriodStepper } from './PeriodStepper';
import { ScoreCell, type ScoreEdits } from './ScoreCell';
import { TeamSummary } from './TeamSummary';

const NO_EDITS: ScoreEdits = { scores: [] };

function TeamScores({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation(['performance', 'people', 'common']);
  const { fiscalStartMonth, me } = useOrg();
  const mayDefine = useCan('kpis.write');
  const keepsPeople = useCan('people.keep');
  const givesScores = (useCan('administer') || me.approvesFor.length > 0) && !kpi.archived;
  const [day, setDay] = useState(lastEndedPeriod(useToday(), kpi.period, fiscalStartMonth));
  const periodStart = periodStartOf(day, kpi.period, fiscalStartMonth);
  const [missing, setMissing] = useState(false);
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const [editing, setEditing] = useState(false);
  const stopEditing = (): void => setEditing(false);

  const form = useApiForm(scoresApi.saveTeam, {
    params: { id: kpi.id },
    defaults: NO_EDITS,
    toBody: ({ scores }) => ({ periodStart, scores }),
    savedMessage: t('team.saved'),
    onSaved: (): void => form.reset(NO_EDITS),
  });
  const { isDirty } = useFormState({ control: form.control });
  const turnTo = async (next: Day): Promise<void> => {
    if (next === periodStart || (isDirty && !(await askToDiscard()))) return;
    form.reset(NO_EDITS);
    setDay(next);
  };

  return (
    <>
      <LeaveGuard form={form} />
      <ListScreen
        title={t('team.title')}
        width="page"
        endpoint={scoresApi.team}
        params={{ id: kpi.id }}
        query={{ periodStart, missing, departmentId }}
        searchHint={t('people:employee.search')}
        actions={[mayDefine && editCommand(t('kpi.edit'), () => setEditing(true))]}
        filters={
          <>
            <PeriodStepper
              period={kpi.period}
              value={periodStart}
              onChange={(next) => void turnTo(next)}
            />
            <Chip
              role="checkbox"
              label={t('team.missing')}
              selected={missing}
              onPress={() => setMissing(!missing)}
            />
            {kpi.departmentId === null && (
              <DepartmentFilter value={departmentId} onChange={setDepartmentId} />
            )}
          </>
        }
        filtered={missing || departmentId !== null}
        lead={({ totals }) => <TeamSummary kpi={kpi} totals={totals} />}
        columns={[
          {
            title: t('common:name'),
            slot: 'title',
            cell: ({ id, employeeName }) => (
              <TextButton
                label={employeeName}
                onPress={() => router.push(`/performance/trends/${id}?kpiId=${kpi.id}`)}
              />
            ),
          },
          { title: t('people:employee.jobTitle'), cell: ({ jobTitle }) => jobTitle },
          {
            title: t('team.result', { unit: kpi.unit }),
            slot: 'value',
            share: 1.2,
            cell: (line) => (
              <ScoreCell key={[line.id, periodStart, line.value].join()} line={line} form={form} />
            ),
          },
        ]}
        footer={
          givesScores && (
            <FormButtons form={form} submit={{ label: t('team.save'), disabled: !isDirty }} />
          )
        }
        empty={{
          icon: 'people-outline',
          title: t('team.empty.title'),
          message: t(keepsPeople ? 'team.empty.message' : 'team.empty.forManager'),
          children: keepsPeople && (
            <Button
              writes
              icon="add"
              label={t('people:employee.add')}
              onPress={() => router.push('/employees/new')}
            />
          ),
        }}
      />
      {editing && <KpiSheet kpi={kpi} onSaved={stopEditing} onClose={stopEditing} />}
    </>
  );
}

export function TeamScoresScreen(): ReactNode {
  const { t } = useTranslation('performance');
  const { id } = useLocalSearchParams<{ id: string }>();
  const kpi = useApiQuery(kpisApi.get, { params: { id } });
  return (
    <LoadedScreen title={t('team.title')} query={kpi}>
      {(loaded) => <TeamScores kpi={loaded} />}
    </LoadedScreen>
  );
}
