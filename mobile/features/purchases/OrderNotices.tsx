import { decimal } from '@stewardry/contract';
import { orderAllows, type Order } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { useCan, useFormat } from '@/hooks';

const MAIL_TONES = { queued: 'neutral', sent: 'good', failed: 'bad' } as const;

function DraftNotices({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('purchases');
  const { money } = useFormat();
  const { total, estimate, timeline, awaitingApproval } = order;
  const latest = timeline.at(-1);
  return (
    <>
      {latest?.kind === 'order_rejected' && (
        <Banner tone="bad" title={t('rejectedBy', { name: latest.byName })} message={latest.note} />
      )}
      {estimate !== null && decimal(total).gt(estimate) && (
        <Banner
          tone="warning"
          title={t('order.aboveEstimate', {
            excess: money(decimal(total).minus(estimate)),
            estimate: money(estimate),
          })}
        />
      )}
      {estimate === null && awaitingApproval && (
        <Banner tone="warning" title={t('order.noRequest')} />
      )}
    </>
  );
}

/** What needs the reader's attention on an order, in its present state. */
export function OrderNotices({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('purchases');
  const buys = useCan('orders.write');
  const { status, mail } = order;
  if (orderAllows(order, 'edit')) return <DraftNotices order={order} />;
  if (order.postingReversed)
    return <Banner tone="warning" title={t('postAgain.why')} message={t('postAgain.next')} />;
  if (status !== 'sent' || !buys) return null;
  if (!mail) return <Banner tone="neutral" icon="print-outline" title={t('mail.none')} />;
  return (
    <Banner
      tone={MAIL_TONES[mail.status]}
      icon="mail-outline"
      title={t(`mail.${mail.status}`, { email: mail.to })}
    />
  );
}
