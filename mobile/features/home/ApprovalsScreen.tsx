import { approvalsApi, type Approvals } from '@stewardry/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  dotted,
  EmptyState,
  Loaded,
  Row,
  RowCard,
  Screen,
  Section,
  type RowProps,
} from '@/components';
import { SpreadsheetActions } from '@/components/list/SpreadsheetActions';
import { usePeopleFormat } from '@/features/people/usePeopleFormat';
import { useFormat } from '@/hooks';

const LIVE_MS = 30_000;

function Queue({ requests, orders, leave }: Approvals): ReactNode {
  const { t } = useTranslation(['home', 'common', 'people']);
  const format = useFormat();
  const { dates } = usePeopleFormat();
  const rows: Record<keyof Approvals, RowProps[]> = {
    requests: requests.map((request) => ({
      icon: 'document-text-outline',
      title: request.purpose ?? request.lines[0]?.itemName,
      subtitle: dotted(request.number, request.requesterName, request.departmentName),
      value: format.money(request.estTotal),
      badge: request.submittedAt && format.ago(request.submittedAt),
      href: `/requests/${request.id}`,
    })),
    orders: orders.map((order) => ({
      icon: 'cart-outline',
      title: order.supplierName,
      subtitle: dotted(
        order.number,
        order.estimate
          ? t('approvals.aboveEstimate', { estimate: format.money(order.estimate) })
          : t('approvals.noRequest'),
      ),
      value: format.money(order.total),
      badge: order.submittedAt && format.ago(order.submittedAt),
      href: `/orders/${order.id}`,
    })),
    leave: leave.map((asked) => ({
      icon: 'calendar-outline',
      title: asked.employeeName,
      subtitle: dotted(t(`people:leave.type.${asked.type}`), dates(asked)),
      value: t('people:days', { count: asked.days }),
      badge: format.ago(asked.requestedAt),
      href: `/leave/${asked.id}`,
    })),
  };
  const kinds = (['requests', 'orders', 'leave'] as const).filter((kind) => rows[kind].length > 0);
  if (kinds.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('approvals.empty.title')}
        message={t('approvals.empty.message')}
      />
    );
  }
  return kinds.map((kind) => (
    <Section key={kind} title={t(`common:nav.${kind}`)}>
      <RowCard>
        {rows[kind].map((row, index) => (
          <Row key={index} {...row} />
        ))}
      </RowCard>
    </Section>
  ));
}

export function ApprovalsScreen(): ReactNode {
  const approvals = useApiQuery(approvalsApi.get, { refetchInterval: LIVE_MS });
  const hasAny = Object.values(approvals.data ?? {}).some((waiting) => waiting.length > 0);
  return (
    <Screen
      destination="approvals"
      accessory={hasAny && <SpreadsheetActions endpoint={approvalsApi.get} />}
    >
      <Loaded query={approvals}>{(waiting) => <Queue {...waiting} />}</Loaded>
    </Screen>
  );
}
