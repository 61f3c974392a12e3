import { decimal, sum, typedOrZero, type Day } from '@stewardry/contract';
import {
  accountLabel,
  accountsApi,
  balanceOf,
  journalApi,
  type Account,
} from '@stewardry/contract/books';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  AppText,
  Banner,
  Card,
  EmptyState,
  Facts,
  FieldRow,
  FormScreen,
  goTo,
  LineStack,
  Loaded,
  MomentField,
  NumberField,
  PickerField,
  Screen,
  Section,
  useApiForm,
  useCurrentFiscalYear,
} from '@/components';
import { useFormat } from '@/hooks';
import { askToConfirm } from '@/stores/overlays';
import { useAccountSource } from './useAccountSource';

const STEPS = ['asset', 'liability', 'equity'] as const;

interface OpeningValues {
  date: Day | null;
  balances: { accountId: string; amount: string | null }[];
  equityAccountId: string | null;
}

function takesOpeningBalance({ type, hasChildren, archived }: Account): boolean {
  return !hasChildren && !archived && STEPS.some((step) => step === type);
}

function Remainder({
  control,
  accounts,
}: {
  control: Control<OpeningValues>;
  accounts: readonly Account[];
}): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const balances = useDeferredValue(useWatch({ control, name: 'balances' }));
  const rest = sum(
    accounts.map(({ type }, index) => balanceOf(type, typedOrZero(balances[index]?.amount))),
  );
  return (
    <Facts
      facts={[
        { label: t('opening.remainder'), value: format.money(rest), figure: true, strong: true },
      ]}
    />
  );
}

function OpeningForm(props: { accounts: readonly Account[] }): ReactNode {
  const { t } = useTranslation('books');
  const format = useFormat();
  const equityAccounts = useAccountSource({ type: 'equity' });
  // The fields go by position, so they keep to the accounts that the form opened with.
  const [accounts] = useState(props.accounts);
  const defaults: OpeningValues = {
    date: useCurrentFiscalYear().from,
    balances: accounts.map(({ id }) => ({ accountId: id, amount: null })),
    equityAccountId: accounts.find(({ type }) => type === 'equity')?.id ?? null,
  };
  const form = useApiForm(journalApi.postOpeningBalances, {
    defaults,
    confirm: () =>
      askToConfirm({
        title: t('opening.confirm'),
        message: t('entry.post.message'),
        confirmLabel: t('entry.post.confirm'),
      }),
    savedMessage: t('entry.posted'),
    onSaved: ({ id }) => router.replace(`/journal/${id}`),
  });
  const hasBalance = ({ balance }: Account): boolean => !decimal(balance).eq(0);
  const amountField = (account: Account, index: number): ReactNode => (
    <NumberField
      key={account.id}
      signed
      form={form}
      name={`balances.${index}.amount`}
      label={accountLabel(account)}
      hint={
        hasBalance(account)
          ? t('opening.already', { amount: format.money(account.balance) })
          : undefined
      }
    />
  );

  return (
    <FormScreen
      title={t('opening.title')}
      form={form}
      submit={{ label: t('opening.post') }}
      footer={<Remainder control={form.control} accounts={accounts} />}
    >
      <AppText ink="quiet">{t('opening.intro')}</AppText>
      {accounts.some(hasBalance) && <Banner tone="warning" title={t('opening.addsToBalances')} />}
      <FieldRow>
        <MomentField form={form} name="date" label={t('opening.date')} />
        <PickerField
          form={form}
          name="equityAccountId"
          label={t('opening.equityAccount')}
          source={equityAccounts}
        />
      </FieldRow>
      {STEPS.filter((step) => accounts.some(({ type }) => type === step)).map((step) => (
        <Section key={step} title={t(`opening.${step}`)}>
          <Card>
            <LineStack gap="md">
              {accounts.map(
                (account, index) => account.type === step && amountField(account, index),
              )}
            </LineStack>
          </Card>
        </Section>
      ))}
    </FormScreen>
  );
}

export function OpeningBalancesScreen(): ReactNode {
  const { t } = useTranslation(['books', 'common']);
  const chart = useApiQuery(accountsApi.chart);
  const frame = (content: ReactNode): ReactNode => (
    <Screen title={t('opening.title')}>{content}</Screen>
  );
  const noAccounts = (
    <EmptyState
      icon="git-network-outline"
      title={t('chart.empty.title')}
      message={t('opening.needsAccounts')}
      action={{ label: t('common:nav.accounts'), onPress: () => goTo('accounts') }}
    />
  );
  return (
    <Loaded fresh query={chart} frame={frame}>
      {({ accounts }) =>
        accounts.some(takesOpeningBalance) ? (
          <OpeningForm accounts={accounts.filter(takesOpeningBalance)} />
        ) : (
          frame(noAccounts)
        )
      }
    </Loaded>
  );
}
