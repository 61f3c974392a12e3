import type { DayRange } from '@stewardry/contract';
import { accountLabel } from '@stewardry/contract/books';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, NoMatches, RecordList, StatusPill, Touchable } from '@/components';
import { radius, size, space } from '@/constants/theme';
import { useFormat, useOrg, useSay } from '@/hooks';
import { ledgerAddress, typeLedgerAddress } from './addresses';
import type { ChartRow } from './chart-rows';
import { FigureLink } from './FigureLink';
import { indentFor } from './FigureTable';

interface AccountTreeProps {
  rows: readonly ChartRow[];
  /** The days that the balances cover. */
  period: DayRange | null;
  onToggle: (id: string) => void;
  lead: ReactNode;
}

function Branch({
  row,
  label,
  onToggle,
}: {
  row: ChartRow;
  label: string;
  onToggle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { open, depth, account } = row;
  const words = (
    <>
      <AppText variant={open === undefined ? 'body' : 'strong'} style={styles.label}>
        {label}
      </AppText>
      {account?.archived && <StatusPill tone="neutral" label={t('archived')} />}
    </>
  );
  if (open === undefined)
    return <View style={[styles.branch, styles.leaf, indentFor(depth)]}>{words}</View>;
  return (
    <Touchable
      aria-expanded={open}
      onPress={onToggle}
      style={[styles.branch, styles.fold, indentFor(depth)]}
    >
      <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={size.smallIcon} />
      {words}
    </Touchable>
  );
}

/** An account opens its ledger. On a parent the name folds, and the balance opens the ledger. */
export function AccountTree({ rows, period, onToggle, lead }: AccountTreeProps): ReactNode {
  const { t } = useTranslation('books');
  const say = useSay();
  const format = useFormat();
  const { currency } = useOrg();
  const labelOf = ({ account, type }: ChartRow): string =>
    account ? accountLabel(account) : say(`books.section.${type}`);
  const addressOf = ({ account, type }: ChartRow): Href =>
    account ? ledgerAddress(account.id, period ?? {}) : typeLedgerAddress(type, period ?? {});

  return (
    <RecordList
      items={rows}
      lead={lead}
      columns={[
        {
          title: t('account'),
          slot: 'title',
          share: 3,
          cell: (row) => (
            <Branch row={row} label={labelOf(row)} onToggle={() => onToggle(row.id)} />
          ),
        },
        {
          title: t('balanceIn', { currency }),
          slot: 'value',
          cell: (row) =>
            row.open === undefined ? (
              <AppText figure>{format.amount(row.balance)}</AppText>
            ) : (
              <FigureLink
                strong
                amount={row.balance}
                href={addressOf(row)}
                name={t('ledger.of', { name: labelOf(row) })}
              />
            ),
        },
      ]}
      href={(row) => row.open === undefined && addressOf(row)}
      isStrong={({ account }) => !account}
      tail={rows.length === 0 && <NoMatches />}
    />
  );
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: space.sm },
  leaf: { marginStart: size.smallIcon + space.sm },
  fold: {
    minHeight: size.target,
    marginVertical: -space.md,
    paddingVertical: space.md,
    borderRadius: radius.bar,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
