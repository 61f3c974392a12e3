import type { Day } from '@stewardry/contract';
import { LEAVE_TYPES, leaveApi, type LeaveBalance } from '@stewardry/contract/people';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { AppText, Card, dotted, Inline, Loaded, Meter, Stack, Stepper } from '@/components';
import { useToday } from '@/hooks';
import { Figures } from './Figures';

function Allowance({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t } = useTranslation('people');
  const { allowance, taken, pendingAnnual } = balance;
  if (allowance === null) return null;
  const left = allowance - taken.annual;
  return (
    <Stack gap="xs">
      <Meter
        parts={[
          { share: taken.annual / allowance, tone: left < 0 ? 'bad' : 'good' },
          { share: pendingAnnual / allowance, tone: 'warning' },
        ]}
      />
      <AppText variant="caption" ink={left < 0 ? 'error' : 'quiet'}>
        {dotted(
          t(left < 0 ? 'balance.over' : 'balance.left', {
            days: t('days', { count: Math.abs(left) }),
            allowance,
          }),
          pendingAnnual > 0 && t('balance.pending', { days: pendingAnnual }),
        )}
      </AppText>
    </Stack>
  );
}

interface LeaveBalanceCardProps {
  employeeId: string;
  /** A day of the year to show, if not this one. */
  day?: Day;
}

/** The days of each type that are approved for a calendar year, and what is left of the allowance. */
export function LeaveBalanceCard({ employeeId, day }: LeaveBalanceCardProps): ReactNode {
  const { t } = useTranslation('people');
  const today = useToday();
  const [stepped, setStepped] = useState(0);
  const year = Number((day ?? today).slice(0, 4)) + stepped;
  const read = useApiQuery(leaveApi.balance, { params: { id: employeeId }, query: { year } });
  return (
    <Card patterned>
      <Inline spread>
        <AppText variant="strong">{t('balance.title')}</AppText>
        <Stepper
          previousLabel={t('year.previous')}
          nextLabel={t('year.next')}
          onStep={(by) => setStepped(stepped + by)}
        >
          <AppText variant="strong">{year}</AppText>
        </Stepper>
      </Inline>
      <Loaded query={read}>
        {(balance) => (
          <>
            <Figures
              figures={LEAVE_TYPES.map((type) => ({
                label: t(`leave.kind.${type}`),
                value: String(balance.taken[type]),
              }))}
            />
            <Allowance balance={balance} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
