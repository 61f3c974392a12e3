import { decimal, sum } from '@stewardry/contract';
import type { OrderLine, OrderSummary } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, dotted, Meter, offered, Row, RowCard, Section } from '@/components';
import { size, space } from '@/constants/theme';
import { useCan, useFormat } from '@/hooks';
import { useLineText } from './useLineText';

function shareReceived(lines: readonly OrderLine[]): number {
  return sum(lines.map(({ receivedQty }) => receivedQty))
    .div(sum(lines.map(({ qty }) => qty)))
    .toNumber();
}

/** The stages of a purchase as bars. The status pill says the same in words. */
export function OrderStages({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation('purchases');
  const stages = offered([
    order.requestId !== null && { label: t('stage.requested'), share: 1 },
    { label: t('stage.ordered'), share: order.sentOn ? 1 : 0 },
    { label: t('stage.received'), share: shareReceived(order.lines) },
    { label: t('stage.posted'), share: order.entryId ? 1 : 0 },
  ]);
  return (
    <View aria-hidden style={styles.stages}>
      {stages.map(({ label, share }) => (
        <View key={label} style={styles.stage}>
          <Meter parts={[{ share, tone: 'good' }]} />
          <AppText variant="tab" ink="quiet" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function LineProgress({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation('purchases');
  const { quantity } = useFormat();
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <Meter parts={[{ share: shareReceived([line]), tone: 'good' }]} />
      </View>
      <AppText variant="caption" ink="quiet" align="end" style={styles.count}>
        {t('line.receivedOf', { received: quantity(line.receivedQty), qty: quantity(line.qty) })}
      </AppText>
    </View>
  );
}

export function OrderLines({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { times } = useLineText();
  const readsStock = useCan('stock.read');
  return (
    <Section title={t('items')}>
      <RowCard>
        {order.lines.map((line) => (
          <Row
            key={line.id}
            title={line.itemName}
            subtitle={dotted(
              times(line.qty, line.unit, line.unitPrice),
              decimal(line.returnedQty).gt(0) &&
                t('line.returned', { qty: format.quantity(line.returnedQty) }),
            )}
            value={format.amount(line.value)}
            below={order.sentOn !== null && <LineProgress line={line} />}
            href={readsStock && `/items/${line.itemId}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: space.xs },
  stage: { flex: 1, gap: space.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1 },
  count: { minWidth: size.raisedTab },
});
