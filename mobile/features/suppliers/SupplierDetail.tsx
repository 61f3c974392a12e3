import { decimal } from '@stewardry/contract';
import { payablesApi, type AgedBalance } from '@stewardry/contract/payables';
import {
  suppliersApi,
  USUAL_PAYMENT_TERMS_DAYS,
  type Supplier,
} from '@stewardry/contract/suppliers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction, useApiQuery } from '@/api';
import {
  Button,
  editCommand,
  Facts,
  goTo,
  Inline,
  LeadCard,
  Loaded,
  RoundButton,
  Screen,
  Section,
  StatusPill,
} from '@/components';
import { AgeMeter, OverduePill } from '@/features/payables/ages';
import { useCan, useFormat } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { LatestOrders } from './LatestOrders';
import { LatestPrices } from './PricesPaid';

function BalanceCard({ supplier, aged }: { supplier: Supplier; aged: AgedBalance }): ReactNode {
  const { t } = useTranslation(['suppliers', 'common']);
  const format = useFormat();
  const balance = decimal(aged.balance);
  return (
    <LeadCard
      title={supplier.name}
      status={supplier.archived && <StatusPill tone="neutral" label={t('common:archived')} />}
      figure={format.money(balance.abs())}
      unit={t(balance.lt(0) ? 'inCredit' : 'owed')}
      action={<OverduePill aged={aged} />}
    >
      <AgeMeter aged={aged} />
    </LeadCard>
  );
}

function Shortcuts({ supplier: { id, phone, email } }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation('suppliers');
  const mayPay = useCan('payables.keep');
  const open = (address: string): Promise<unknown> =>
    Linking.openURL(address).catch(() => showToast(t('cannotOpen')));
  return (
    <Inline>
      <RoundButton
        icon="reader-outline"
        label={t('statement')}
        onPress={() => router.push(`/suppliers/${id}/statement`)}
      />
      {mayPay && (
        <RoundButton
          icon="wallet-outline"
          label={t('pay')}
          onPress={() => goTo('payables', { view: 'due', supplierId: id })}
        />
      )}
      <RoundButton
        icon="call-outline"
        label={t('call')}
        disabled={!phone}
        onPress={() => open(`tel:${phone?.replace(/\s/g, '')}`)}
      />
      <RoundButton
        icon="mail-outline"
        label={t('write')}
        disabled={!email}
        onPress={() => open(`mailto:${email}`)}
      />
    </Inline>
  );
}

function SupplierRecord({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation('suppliers');
  const balance = useApiQuery(payablesApi.balance, { params: { id: supplier.id } });
  return (
    <>
      <Loaded query={balance}>{(aged) => <BalanceCard supplier={supplier} aged={aged} />}</Loaded>
      <Shortcuts supplier={supplier} />
      <Section title={t('contact')}>
        <Facts
          facts={[
            { label: t('contactName'), value: supplier.contactName },
            { label: t('email'), value: supplier.email },
            // Isolated, so that its groups of digits keep their order within Arabic text.
            { label: t('phone'), value: supplier.phone && `\u2066${supplier.phone}\u2069` },
            { label: t('address'), value: supplier.address },
            { label: t('taxNumber'), value: supplier.taxNumber },
            { label: t('terms'), value: supplier.paymentTermsDays ?? USUAL_PAYMENT_TERMS_DAYS },
          ]}
        />
      </Section>
      <LatestOrders supplierId={supplier.id} />
      <LatestPrices id={supplier.id} />
    </>
  );
}

export function SupplierDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['suppliers', 'common']);
  const read = useApiQuery(suppliersApi.get, { params: { id } });
  const editable = useCan('suppliers.write') && read.data;
  const mayOrder = useCan('orders.write') && read.data?.archived === false;
  const order = (): void => router.push({ pathname: '/orders/new', params: { supplierId: id } });
  const update = useAction(suppliersApi.update, {
    onSaved: ({ archived }) => showToast(t(archived ? 'archived' : 'restored')),
  });
  return (
    <Screen
      title={t('supplier')}
      actions={[editable && editCommand(t('edit'), () => router.push(`/suppliers/${id}/edit`))]}
      menu={[
        editable && {
          icon: 'archive-outline',
          label: t(editable.archived ? 'common:restore' : 'common:archive'),
          writes: true,
          onPress: () =>
            update.run({
              params: { id },
              body: { archived: !editable.archived, version: editable.version },
            }),
        },
      ]}
      footer={mayOrder && <Button writes icon="cart-outline" label={t('order')} onPress={order} />}
    >
      <Loaded query={read}>{(supplier) => <SupplierRecord supplier={supplier} />}</Loaded>
    </Screen>
  );
}
