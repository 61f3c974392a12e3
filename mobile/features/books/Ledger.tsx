import { decimal } from '@stewardry/contract';
import {
  accountLabel,
  ledgerApi,
  type AccountType,
  type LedgerLine,
  type LedgerPage,
} from '@stewardry/contract/books';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  dotted,
  LeadCard,
  ListScreen,
  PeriodChip,
  TextOrNode,
  type ScreenProps,
} from '@/components';
import { useCan, useFormat } from '@/hooks';
import { usePeriodInAddress } from './addresses';
import { DepartmentChip, useDepartmentInAddress } from './DepartmentChip';
import { FigureStrip } from './FigureStrip';
import { useSideColumns } from './useSideColumns';

interface LedgerProps extends Pick<ScreenProps, 'actions' | 'menu'> {
  /** Left out, the ledger is that of every account of the type. */
  accountId?: string;
  type: AccountType;
  card: Pick<ComponentProps<typeof LeadCard>, 'tag' | 'status' | 'title' | 'subtitle'>;
}

function LedgerLead({
  page,
  type,
  card,
}: Pick<LedgerProps, 'type' | 'card'> & { page: LedgerPage }): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const { opening, debit, credit, closing } = page;
  // Income and expenses are read over a period, and the others at its end.
  const overPeriod = type === 'income' || type === 'expense';
  return (
    <LeadCard
      {...card}
      figure={format.money(overPeriod ? decimal(closing).minus(opening) : closing)}
      unit={t(overPeriod ? 'ledger.inPeriod' : 'ledger.atEnd')}
      action={
        <FigureStrip
          figures={[
            [t('ledger.opening'), opening],
            [t('debit'), debit],
            [t('credit'), credit],
          ]}
        />
      }
    />
  );
}

export function Ledger({ accountId, type, card, ...header }: LedgerProps): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const format = useFormat();
  const opensEntries = useCan('books.keep');
  const [period, setPeriod] = usePeriodInAddress(null);
  const departmentId = useDepartmentInAddress();
  const [latestFirst, setLatestFirst] = useState(period === null);
  const sides = useSideColumns<LedgerLine>();
  const details = (line: LedgerLine): string =>
    dotted(
      line.accountId !== accountId &&
        accountLabel({ code: line.accountCode, name: line.accountName }),
      line.departmentName,
      line.memo,
    );

  return (
    <ListScreen
      {...header}
      title={t('ledger')}
      endpoint={ledgerApi.list}
      query={{ ...(accountId ? { accountId } : { type }), ...period, departmentId, latestFirst }}
      filters={
        <>
          <PeriodChip offerAllTime value={period} onChange={setPeriod} />
          <DepartmentChip />
          <Chip
            icon="swap-vertical"
            label={t(latestFirst ? 'ledger.latestFirst' : 'ledger.oldestFirst')}
            onPress={() => setLatestFirst(!latestFirst)}
          />
        </>
      }
      lead={(page) => <LedgerLead {...{ page, type, card }} />}
      columns={[
        {
          title: t('common:date'),
          slot: 'subtitle',
          share: 0.9,
          cell: ({ date }) => format.day(date),
        },
        { title: t('entry'), slot: 'subtitle', cell: ({ number }) => number },
        { title: t('reference'), slot: 'title', share: 2.1, cell: ({ reference }) => reference },
        {
          title: t('ledger.details'),
          slot: 'below',
          share: 1.8,
          cell: details,
          phoneCell: (line) => (
            <TextOrNode variant="caption" ink="quiet">
              {details(line)}
            </TextOrNode>
          ),
        },
        ...sides,
        {
          title: t('balance'),
          slot: 'badge',
          figure: true,
          cell: ({ balance }) => format.amount(balance),
          phoneCell: ({ balance }) => t('ledger.balanceAfter', { amount: format.amount(balance) }),
        },
      ]}
      href={({ entryId }) => opensEntries && `/journal/${entryId}`}
      empty={{
        icon: 'reader-outline',
        title: t('nothingPosted.title'),
        message: t(period || departmentId ? 'nothingPosted.widen' : 'nothingPosted.message'),
      }}
    />
  );
}
