import { leaveApi, type LeaveAction, type LeaveDetail } from '@stewardry/contract/people';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Avatar,
  Banner,
  Button,
  dotted,
  Inline,
  LeadCard,
  Loaded,
  Row,
  RowCard,
  Screen,
  Section,
  StatusPill,
  TextOrNode,
  type Command,
} from '@/components';
import { AllowanceWarnings } from './AllowanceWarnings';
import { CorrectionSheet, DecisionSheet } from './LeaveSheets';
import { LeaveTimeline } from './LeaveTimeline';
import { LEAVE_LOOKS, LeavePill } from './statuses';
import { usePeopleFormat } from './usePeopleFormat';

function AlsoAway({ leave }: { leave: LeaveDetail }): ReactNode {
  const { t } = useTranslation('people');
  const { dates } = usePeopleFormat();
  const { alsoAway, departmentId, departmentName: department, fromDate } = leave;
  if (!alsoAway) return null;
  const openMonth = (): void =>
    router.push(`/leave/calendar?month=${fromDate}&departmentId=${departmentId}`);
  return (
    <Section title={t('away.also')} action={{ label: t('away.month'), onPress: openMonth }}>
      {alsoAway.items.length === 0 ? (
        <Banner tone="good" title={t('away.nobodyElse', { department })} />
      ) : (
        <RowCard>
          {alsoAway.items.map((other) => (
            <Row
              key={other.id}
              leading={<Avatar name={other.employeeName} />}
              title={other.employeeName}
              subtitle={dates(other)}
              badge={<LeavePill status={other.status} />}
              href={`/leave/${other.id}`}
            />
          ))}
          {alsoAway.nextCursor !== null && <Row title={t('away.more')} onPress={openMonth} />}
        </RowCard>
      )}
    </Section>
  );
}

function LeaveRecord({ leave }: { leave: LeaveDetail }): ReactNode {
  const { t } = useTranslation('people');
  const { dates } = usePeopleFormat();
  const waitsForMe = leave.actions.includes('approve');
  const status = t(waitsForMe ? 'leave.waitsForYou' : `leave.status.${leave.status}`);
  return (
    <>
      <LeadCard
        tag={t(`leave.type.${leave.type}`)}
        status={<StatusPill label={status} {...LEAVE_LOOKS[leave.status]} />}
        title={dates(leave)}
        figure={t('days', { count: leave.days })}
      >
        <TextOrNode selectable>{leave.reason}</TextOrNode>
      </LeadCard>
      <AllowanceWarnings excess={leave.overAllowance} />
      <RowCard>
        <Row
          leading={<Avatar name={leave.employeeName} />}
          title={leave.employeeName}
          subtitle={dotted(leave.employeeNumber, leave.departmentName)}
          href={`/employees/${leave.employeeId}`}
        />
      </RowCard>
      <AlsoAway leave={leave} />
      <Section title={t('history.title')}>
        <LeaveTimeline leave={leave} />
      </Section>
    </>
  );
}

export function LeavePage({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('people');
  const record = useApiQuery(leaveApi.get, { params: { id } });
  const [doing, setDoing] = useState<LeaveAction>();
  const close = (): void => setDoing(undefined);
  const command = (action: LeaveAction): Command | undefined =>
    record.data?.actions.includes(action)
      ? { label: t(`leave.${action}`), writes: true, onPress: () => setDoing(action) }
      : undefined;
  const [approve, reject, cancel] = [command('approve'), command('reject'), command('cancel')];
  const lesser = reject ?? cancel ?? command('correct');

  return (
    <Screen
      title={t('leave.title')}
      menu={[lesser !== cancel && cancel]}
      footer={
        lesser && (
          <Inline>
            <Button secondary grow={!approve} {...lesser} />
            {approve && <Button grow {...approve} />}
          </Inline>
        )
      }
    >
      <Loaded query={record}>
        {(leave) => (
          <>
            <LeaveRecord leave={leave} />
            {doing === 'correct' ? (
              <CorrectionSheet leave={leave} onClose={close} />
            ) : (
              doing && <DecisionSheet leave={leave} decision={doing} onClose={close} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
