import { sql } from 'kysely';
import type { OrgRecords } from '#platform';
import { summedUse } from './use-totals';
import { warehouseName } from './warehouse-queries';

const MAX_REPORTED = 100;

export interface StockDisagreement {
  itemId: string;
  sku: string;
  name: string;
  /** Null where it is the item's total that disagrees. */
  warehouseName: string | null;
  kept: string;
  computed: string;
}

/** The kept levels and totals that differ from the sum of their movements. */
export async function checkStock({ db, org }: OrgRecords): Promise<StockDisagreement[]> {
  const { rows } = await sql<StockDisagreement>`
    with summed as (
      select item_id, side_id as warehouse_id, sum(side_change) as computed
      from movement_sides where org_id = ${org.id} and side_id is not null
      group by item_id, side_id
    ), compared as (
      select item_id, warehouse_id, on_hand as kept, computed
      from summed full join (select * from stock_levels where org_id = ${org.id}) levels
        using (item_id, warehouse_id)
      union all
      select i.id, null, i.on_hand, sum(summed.computed)
      from items i left join summed on summed.item_id = i.id
      where i.org_id = ${org.id} group by i.org_id, i.id
    )
    select c.item_id, i.sku, i.name, ${warehouseName('c.warehouseId')} as warehouse_name,
      coalesce(c.kept, 0) as kept, coalesce(c.computed, 0) as computed
    from compared c join items i on i.org_id = ${org.id} and i.id = c.item_id
    where coalesce(c.kept, 0) <> coalesce(c.computed, 0)
    order by i.sku_key, warehouse_name limit ${MAX_REPORTED}`.execute(db);
  return rows;
}

export type WrongUse = Record<'month' | 'kept' | 'computed', string>;

/** The kept totals of use that differ from the sum of their issues. */
export async function checkStockUse({ db, org }: OrgRecords): Promise<WrongUse[]> {
  const { rows } = await sql<WrongUse>`
    select month, coalesce(sum(value3) filter (where sign = 1), 0) as kept,
      coalesce(sum(value3) filter (where sign = -1), 0) as computed
    from (
      select *, 1 as sign from stock_use_totals
      union all
      select *, -1 from (${summedUse('movements')}) summed
    ) sides
    where org_id = ${org.id}
    group by month, warehouse_id, department_id
    having (sum(sign * issues), sum(sign * unpriced), sum(sign * value0), sum(sign * value2),
      sum(sign * value3)) <> (0, 0, 0, 0, 0)
    order by month limit ${MAX_REPORTED}`.execute(db);
  return rows;
}
