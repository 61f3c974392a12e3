import type { Holding, ListedItem, WarehouseQuery } from '@stewardry/contract/stock';
import {
  listCountLines,
  listCounts,
  listHoldings,
  listItems,
  listMovements,
  listUsedItems,
  listWarehouses,
} from '#modules/stock';
import type { OrgContext } from '#platform';
import { allOf, everyPage } from '../every-page';
import { paged, pagedWithin, type ListExporters } from './exporter';
import { listTable, type ListColumns } from './list-table';

const ITEM = { sku: 'sku', name: 'name', unit: 'unit' } as const;

export const ITEM_COLUMNS: ListColumns<ListedItem> = {
  ...ITEM,
  barcode: 'barcode',
  reorderLevel: 'reorderLevel',
  lastPrice: 'lastPrice',
  service: 'service',
  onHand: ({ inWarehouse, onHand }) => inWarehouse ?? onHand,
  lowStock: 'lowStock',
  archived: 'archived',
};

const HOLDING_COLUMNS: ListColumns<Holding> = {
  ...ITEM,
  warehouse: 'warehouseName',
  qty: 'onHand',
  lastPrice: 'lastPrice',
  worth: 'value',
};

async function* holdingsOfAll(ctx: OrgContext, query: WarehouseQuery): AsyncGenerator<Holding[]> {
  const warehouses = everyPage((paging) => listWarehouses(ctx, { ...query, ...paging }));
  for (const { id } of await allOf(warehouses)) {
    yield* everyPage((paging) => listHoldings(ctx, id, paging));
  }
}

export const STOCK_LISTS = {
  items: paged(listItems, ITEM_COLUMNS),
  warehouses: paged(listWarehouses, { name: 'name', location: 'location' }),
  stock: (ctx, { query }) => listTable(ctx, HOLDING_COLUMNS, holdingsOfAll(ctx, query)),
  holdings: pagedWithin(listHoldings, HOLDING_COLUMNS),
  movements: paged(listMovements, {
    time: 'at',
    kind: 'kind',
    ...ITEM,
    name: 'itemName',
    // Not "Quantity", so that this history can't be mistaken for opening stock.
    moved: 'qty',
    warehouse: 'warehouseName',
    toWarehouse: 'toWarehouseName',
    department: 'departmentName',
    reason: 'reason',
    document: 'refNumber',
    by: 'byName',
  }),
  counts: paged(listCounts, {
    number: 'number',
    warehouse: 'warehouseName',
    status: 'status',
    time: 'startedAt',
    by: 'startedByName',
    itemCount: 'countedLines',
    differences: 'differingLines',
  }),
  countLines: pagedWithin(listCountLines, {
    ...ITEM,
    bookQty: 'bookQty',
    countedQty: 'countedQty',
    difference: 'difference',
  }),
  usedItems: paged(listUsedItems, { ...ITEM, qty: 'qty', worth: 'value' }),
} satisfies Partial<ListExporters>;
