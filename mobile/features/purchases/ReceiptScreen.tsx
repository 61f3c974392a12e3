import { receiptDocument, receiptsApi, type Receipt } from '@stewardry/contract/purchases';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, Facts, LeadCard, Loaded, Row, RowCard, Screen, Section } from '@/components';
import { printDocument } from '@/device/print';
import { useCan, useFormat, useOrg } from '@/hooks';
import { useLanguage } from '@/stores/preferences';
import { MovementsRow, PaperTrail } from './PaperTrail';
import { useLineText } from './useLineText';

function ReceiptContent({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { times } = useLineText();
  const readsStock = useCan('stock.read');
  const readsSuppliers = useCan('suppliers.read');
  const { id, kind, lines, supplierName, warehouseName } = receipt;
  return (
    <>
      <LeadCard
        tag={receipt.number}
        title={supplierName}
        subtitle={dotted(format.day(receipt.date), warehouseName)}
        figure={format.money(receipt.value)}
      />
      <Section title={t('items')}>
        <RowCard>
          {lines.map((line) => (
            <Row
              key={line.lineId}
              title={line.itemName}
              subtitle={times(line.qty, line.unit, line.unitPrice)}
              value={format.amount(line.value)}
              href={readsStock && `/items/${line.itemId}`}
            />
          ))}
        </RowCard>
      </Section>
      <PaperTrail trail={receipt.trail}>
        {readsStock && lines.some(({ service }) => !service) && (
          <MovementsRow receiptId={id} subtitle={warehouseName} />
        )}
      </PaperTrail>
      <Section title={t('details')}>
        <Facts
          facts={[
            {
              label: t('supplier'),
              value: supplierName,
              href: readsSuppliers && `/suppliers/${receipt.supplierId}`,
            },
            {
              label: t(`${kind}.warehouse`),
              value: warehouseName,
              href: readsStock && `/warehouses/${receipt.warehouseId}`,
            },
            { label: t('receipt.deliveryNote'), value: receipt.deliveryNote },
            { label: t('return.reason'), value: receipt.reason },
            { label: t('recordedBy'), value: receipt.recordedByName },
          ]}
        />
      </Section>
    </>
  );
}

export function ReceiptScreen(): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useApiQuery(receiptsApi.get, { params: { id } });
  const org = useOrg();
  const language = useLanguage();
  const { data } = receipt;
  return (
    <Screen
      title={t(`${data?.kind ?? 'receipt'}.title`)}
      actions={[
        data && {
          icon: 'print-outline',
          label: t('common:print'),
          onPress: () => printDocument(receiptDocument(data, language, org)),
        },
      ]}
    >
      <Loaded query={receipt}>{(loaded) => <ReceiptContent receipt={loaded} />}</Loaded>
    </Screen>
  );
}
