import { allows } from '@stewardry/contract';
import {
  REQUEST_TRANSITIONS,
  requestsApi,
  requestTitle,
  type PurchaseRequest,
} from '@stewardry/contract/purchases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Banner,
  dotted,
  Facts,
  Inline,
  LeadCard,
  LoadedScreen,
  RecordChip,
  Row,
  RowCard,
  Screen,
  Section,
} from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { CanWeAffordIt } from '@/features/budget/CanWeAffordIt';
import { useCan, useFormat } from '@/hooks';
import { PaperTrail } from './PaperTrail';
import { PurchaseTimeline } from './PurchaseTimeline';
import { RequestPill } from './statuses';
import { useLineText } from './useLineText';
import { useRequestCommands } from './useRequestCommands';

function RequestLines({ lines }: Pick<PurchaseRequest, 'lines'>): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { times, inStock } = useLineText();
  const readsStock = useCan('stock.read');
  return (
    <Section title={t('items')}>
      <RowCard>
        {lines.map((line, index) => (
          <Row
            key={index}
            title={line.itemName}
            subtitle={dotted(
              times(line.qty, line.unit, line.estUnitCost),
              line.proposed ? t('line.proposed') : !line.service && inStock(line.onHand),
            )}
            value={format.amount(line.value)}
            href={readsStock && !line.proposed && `/items/${line.itemId}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function useNextStep({ status, orderStatus, waitingFor }: PurchaseRequest): string | false {
  const { t } = useTranslation('purchases');
  if (status === 'submitted') return t('next.approvers', { names: waitingFor.join(t('next.or')) });
  if (status === 'approved') return t('next.order');
  if (orderStatus === 'draft') return t('next.sending');
  return (orderStatus === 'sent' || orderStatus === 'partially_received') && t('next.delivery');
}

function RequestPage({ request }: { request: PurchaseRequest }): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const buys = useCan('orders.write');
  const accountSource = useAccountSource({ type: 'expense' });
  const [chosenAccountId, chooseAccount] = useState<string>();
  const commands = useRequestCommands(request, chosenAccountId);
  const next = useNextStep(request);
  const { id, status, neededBy, mayDecide, timeline } = request;
  const undecided = allows(REQUEST_TRANSITIONS, status, 'reject');
  const rejection = timeline.find(({ kind }) => kind === 'rejected');
  return (
    <Screen title={t('request')} {...commands}>
      <LeadCard
        tag={request.number}
        status={<RequestPill request={request} />}
        title={requestTitle(request)}
        subtitle={dotted(
          request.departmentName,
          neededBy && t('request.neededOn', { day: format.shortDay(neededBy) }),
        )}
        figure={format.money(request.estTotal)}
      />
      {rejection && (
        <Banner
          tone="bad"
          title={t('rejectedBy', { name: rejection.byName })}
          message={rejection.note}
        />
      )}
      {undecided && (mayDecide || buys) && (
        <CanWeAffordIt requestId={id} expenseAccountId={chosenAccountId} />
      )}
      {mayDecide && status === 'submitted' && request.expenseAccountId === null && (
        <Inline>
          <RecordChip
            label={t('request.chooseAccount')}
            source={accountSource}
            value={chosenAccountId ?? null}
            onChange={(account) => chooseAccount(account?.id)}
          />
        </Inline>
      )}
      <RequestLines lines={request.lines} />
      <PaperTrail trail={request.trail} />
      <PurchaseTimeline events={timeline} next={next} />
      <Section title={t('details')}>
        <Facts
          facts={[
            { label: t('request.requester'), value: request.requesterName },
            { label: t('expenseAccount'), value: request.expenseAccountName },
          ]}
        />
      </Section>
    </Screen>
  );
}

export function RequestDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('purchases');
  const request = useApiQuery(requestsApi.get, { params: { id } });
  return (
    <LoadedScreen query={request} title={t('request')}>
      {(loaded) => <RequestPage request={loaded} />}
    </LoadedScreen>
  );
}
