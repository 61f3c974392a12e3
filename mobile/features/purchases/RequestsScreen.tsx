import { can } from '@stewardry/contract';
import { REQUEST_STATUSES, requestsApi, requestTitle } from '@stewardry/contract/purchases';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Chip, Chips, ListScreen, SplitView } from '@/components';
import { useFormat, useOrg } from '@/hooks';
import { RequestDetail } from './RequestDetail';
import { RequestPill } from './statuses';

function RequestList(): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const { role, me, currency } = useOrg();
  const address = useLocalSearchParams<{ status?: string; mine?: string }>();
  const status = REQUEST_STATUSES.find((known) => known === address.status);
  const mine = address.mine === 'true';
  const seesOthers = can(role, 'requests.readAll') || me.approvesFor.length > 0;
  const filters = (
    <>
      <Chips
        label={t('common:status')}
        choices={anyOr(t('common:all'), REQUEST_STATUSES, (value) => t(`status.${value}`))}
        value={status ?? null}
        onChange={(chosen) => router.setParams({ status: chosen ?? undefined })}
      />
      {seesOthers && (
        <Chip
          role="checkbox"
          label={t('request.mine')}
          selected={mine}
          onPress={() => router.setParams({ mine: mine ? undefined : 'true' })}
        />
      )}
    </>
  );
  return (
    <ListScreen
      destination="requests"
      title={t('requests')}
      endpoint={requestsApi.list}
      query={{ status, mine }}
      searchHint={t('request.search')}
      filters={filters}
      filtered={status !== undefined || mine}
      columns={[
        { title: t('request.column'), slot: 'subtitle', share: 1.25, cell: ({ number }) => number },
        { title: t('request.purpose'), slot: 'title', share: 1.9, cell: requestTitle },
        seesOthers && {
          title: t('request.requester'),
          slot: 'subtitle',
          share: 1.35,
          spare: true,
          cell: ({ requesterName }) => requesterName,
        },
        !seesOthers && {
          title: t('common:date'),
          slot: 'subtitle',
          cell: ({ createdAt }) => format.shortDay(format.dayOf(createdAt)),
        },
        {
          title: t('common:status'),
          slot: 'badge',
          share: 1.25,
          cell: (request) => <RequestPill plain request={request} />,
        },
        {
          title: t('request.estimateIn', { currency }),
          slot: 'value',
          share: 1.1,
          cell: ({ estTotal }) => format.amount(estTotal),
          phoneCell: ({ estTotal }) => format.money(estTotal),
        },
      ]}
      href={({ id }) => `/requests/${id}`}
      create={{ label: t('request.new'), onPress: () => router.push('/requests/new') }}
      empty={{
        icon: 'document-text-outline',
        title: t('request.empty.title'),
        message: t('request.empty.message'),
      }}
    />
  );
}

export function RequestsScreen(): ReactNode {
  return <SplitView List={RequestList} Detail={RequestDetail} />;
}
