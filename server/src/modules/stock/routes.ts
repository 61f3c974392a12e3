import {
  countsApi,
  itemsApi,
  movementsApi,
  stockReportsApi,
  warehousesApi,
} from '@stewardry/contract/stock';
import { route, type Route } from '#platform';
import { cancelCount, enterCounted, postCount, startCount } from './count-commands';
import { getCount, listCountLines, listCounts } from './count-queries';
import { createItem, proposeItem } from './create-items';
import { getItem, getItemHistory, listItems, lookUpItem } from './item-queries';
import { moveItem, moveLines } from './move-stock';
import { getMovement, listMovements } from './movement-queries';
import { getStockUse, getStockValue, listUsedItems } from './reports';
import { updateItem } from './update-items';
import { createWarehouse, updateWarehouse } from './warehouse-commands';
import { getWarehouse, listHoldings, listWarehouses } from './warehouse-queries';

export const stockRoutes: Route[] = [
  route(itemsApi.list, (ctx, { query }) => listItems(ctx, query)),
  route(itemsApi.lookup, (ctx, { query }) => lookUpItem(ctx, query.barcode)),
  route(itemsApi.get, (ctx, { params }) => getItem(ctx, params.id)),
  route(itemsApi.history, (ctx, { params }) => getItemHistory(ctx, params.id)),
  route(itemsApi.create, (ctx, { body }) => createItem(ctx, body)),
  route(itemsApi.propose, (ctx, { body }) => proposeItem(ctx, body)),
  route(itemsApi.update, (ctx, { params, body }) => updateItem(ctx, params.id, body)),

  route(warehousesApi.list, (ctx, { query }) => listWarehouses(ctx, query)),
  route(warehousesApi.get, (ctx, { params }) => getWarehouse(ctx, params.id)),
  route(warehousesApi.holdings, (ctx, { params, query }) => listHoldings(ctx, params.id, query)),
  route(warehousesApi.create, (ctx, { body }) => createWarehouse(ctx, body)),
  route(warehousesApi.update, (ctx, { params, body }) => updateWarehouse(ctx, params.id, body)),

  route(movementsApi.list, (ctx, { query }) => listMovements(ctx, query)),
  route(movementsApi.get, (ctx, { params }) => getMovement(ctx, params.id)),
  route(movementsApi.create, (ctx, { body }) => moveItem(ctx, body)),
  route(movementsApi.createBatch, (ctx, { body }) => moveLines(ctx, body)),

  route(countsApi.list, (ctx, { query }) => listCounts(ctx, query)),
  route(countsApi.get, (ctx, { params }) => getCount(ctx, params.id)),
  route(countsApi.lines, (ctx, { params, query }) => listCountLines(ctx, params.id, query)),
  route(countsApi.start, (ctx, { body }) => startCount(ctx, body.warehouseId)),
  route(countsApi.enter, (ctx, { params, body }) => enterCounted(ctx, params.id, body.lines)),
  route(countsApi.post, (ctx, { params }) => postCount(ctx, params.id)),
  route(countsApi.cancel, (ctx, { params }) => cancelCount(ctx, params.id)),

  route(stockReportsApi.value, (ctx, { query }) => getStockValue(ctx, query)),
  route(stockReportsApi.use, (ctx, { query }) => getStockUse(ctx, query)),
  route(stockReportsApi.usedItems, (ctx, { query }) => listUsedItems(ctx, query)),
];
