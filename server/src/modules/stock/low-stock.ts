import type { Item } from '@stewardry/contract/stock';
import { notify, type Audience } from '#modules/notifications';
import type { OrgContext } from '#platform';

export type LowItem = Pick<Item, 'id' | 'name' | 'unit' | 'onHand' | 'reorderLevel'>;

const KEEPERS: Audience = { roles: ['storekeeper', 'admin'] };

/** Past this, as after an import or a large count, one notification speaks for all. */
const MAX_SEPARATE_NOTICES = 20;

export async function notifyOfLowStock(ctx: OrgContext, items: readonly LowItem[]): Promise<void> {
  if (items.length > MAX_SEPARATE_NOTICES) {
    const params = { items: items.length };
    await notify(ctx, KEEPERS, { text: 'stock.notice.manyLow', params, link: '/items?filter=low' });
    return;
  }
  await Promise.all(
    items.map(({ id, name, unit, onHand, reorderLevel }) =>
      notify(ctx, KEEPERS, {
        text: 'stock.notice.low',
        detail: 'stock.notice.lowDetail',
        params: { name, unit, qty: onHand, level: reorderLevel },
        link: `/items/${id}`,
      }),
    ),
  );
}
