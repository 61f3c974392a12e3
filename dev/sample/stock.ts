import { plusDays } from '@stewardry/contract';
import {
  countsApi,
  itemsApi,
  movementsApi,
  warehousesApi,
  type Item,
} from '@stewardry/contract/stock';
import { seededRandom, type Random } from '../random';
import type { College } from './college';
import { eachOf } from './institution';
import { DEPARTMENTS, type DepartmentName } from './logins';

const WAREHOUSES = {
  'Main store': 'Block A, ground floor',
  'Science store': 'Block C, room 12',
  'Kitchen store': 'Behind the refectory',
};
type Stores = Record<keyof typeof WAREHOUSES, string>;

/** SKU, name, unit, reorder level, last price and barcode. */
const GOODS: [string, string, string, number, string, string?][] = [
  ['LAB-GLV-M', 'Nitrile gloves, M', 'box', 15, '12.60', '2000000010014'],
  ['LAB-BKR-250', 'Beaker, 250 ml', 'each', 24, '6.50', '2000000010021'],
  ['LAB-GOG', 'Safety goggles', 'each', 12, '9.00', '2000000010038'],
  ['LAB-ETH', 'Ethanol, 96%', 'litre', 10, '14.25'],
  ['LAB-SLD', 'Microscope slides', 'pack', 8, '7.80', '2000000010045'],
  ['LIB-BIO', 'Biology course book', 'copy', 5, '48.00'],
  ['LIB-MAT', 'Mathematics course book', 'copy', 5, '42.50'],
  ['LIB-FLM', 'Book covering film', 'roll', 4, '18.90', '2000000010052'],
  ['OFF-A4-80', 'Copy paper A4, 80 g', 'ream', 20, '5.40', '2000000010069'],
  ['OFF-PEN', 'Ballpoint pens, blue', 'box', 10, '8.20', '2000000010076'],
  ['OFF-MRK', 'Whiteboard markers', 'pack', 12, '6.75', '2000000010083'],
  ['OFF-TNR', 'Toner cartridge, black', 'each', 4, '74.00', '2000000010090'],
  ['ICT-KBD', 'USB keyboard', 'each', 6, '19.50', '2000000010106'],
  ['ICT-MON-24', 'Monitor, 24 inch', 'each', 2, '139.00'],
  ['ICT-NET-3', 'Network cable, 3 m', 'each', 15, '3.60', '2000000010113'],
  ['CLN-SOP', 'Hand soap, 5 l', 'can', 6, '16.40', '2000000010120'],
  ['CLN-TWL', 'Paper towels', 'case', 10, '27.00', '2000000010137'],
  ['CLN-BAG', 'Bin bags, 120 l', 'roll', 20, '4.85'],
  ['CAT-COF', 'Coffee beans', 'kg', 8, '17.50', '2000000010144'],
  ['CAT-RIC', 'Long-grain rice, 10 kg', 'sack', 6, '21.00'],
  ['CAT-CUP', 'Paper cups, 250 ml', 'sleeve', 20, '3.95', '2000000010151'],
  ['FAC-LED', 'LED tube, 120 cm', 'each', 12, '8.70', '2000000010168'],
  ['FAC-PNT', 'Wall paint, white, 10 l', 'tub', 3, '46.00'],
  ['FAC-FLT', 'Air filter, 50 × 50 cm', 'each', 8, '13.20'],
];

const SERVICES = [
  { sku: 'FAC-SRV-ELE', name: 'Electrician’s work', unit: 'hour', lastPrice: '65.00' },
  { sku: 'LAB-SRV-CAL', name: 'Balance calibration', unit: 'visit', lastPrice: '180.00' },
];

const USED_BY: Record<DepartmentName, RegExp> = {
  Administration: /^OFF/,
  Science: /^(LAB|OFF-(A4|MRK))/,
  Library: /^(LIB|OFF-A4)/,
  Facilities: /^(FAC|CLN)/,
  Computing: /^(ICT|OFF-TNR)/,
  Catering: /^(CAT|CLN-TWL)/,
};

const KEPT_NEARBY = [
  ['Science store', 'Science'],
  ['Kitchen store', 'Catering'],
] as const;

const LOW_TODAY: [string, DepartmentName][] = [
  ['OFF-A4-80', 'Library'],
  ['OFF-TNR', 'Administration'],
  ['CLN-SOP', 'Facilities'],
  ['CAT-COF', 'Catering'],
];

async function openStores({ as }: College, stores: Stores, goods: Item[]): Promise<void> {
  const linesOf = (items: Item[], times: number): { itemId: string; qty: number }[] =>
    items.map(({ id, reorderLevel }) => ({ itemId: id, qty: Number(reorderLevel) * times }));
  const warehouseId = stores['Main store'];
  await as.storekeeper(movementsApi.createBatch, {
    body: { kind: 'receive', warehouseId, reason: 'Opening stock', lines: linesOf(goods, 6) },
  });
  for (const [store, department] of KEPT_NEARBY) {
    const used = goods.filter(({ sku }) => USED_BY[department].test(sku));
    await as.storekeeper(movementsApi.createBatch, {
      body: {
        kind: 'transfer',
        warehouseId,
        toWarehouseId: stores[store],
        lines: linesOf(used, 2),
      },
    });
  }
}

/** Takes a part of what can be spared, so that stock falls between deliveries without running out. */
async function issueTo(
  { as, departmentIds }: College,
  random: Random,
  department: DepartmentName,
  warehouseId: string,
): Promise<void> {
  const { items } = await as.storekeeper(itemsApi.list, { query: { warehouseId } });
  const lines = items
    .filter(({ sku }) => USED_BY[department].test(sku))
    .map(({ id, onHand, inWarehouse, reorderLevel }) => {
      const spare = Math.min(Number(inWarehouse), Number(onHand) - Number(reorderLevel));
      return { itemId: id, qty: Math.floor((spare * random.between(15, 45)) / 100) };
    })
    .filter(({ qty }) => qty > 0);
  if (lines.length === 0) return;
  await as.storekeeper(movementsApi.createBatch, {
    body: { kind: 'issue', warehouseId, departmentId: departmentIds[department], lines },
  });
}

async function runLow(
  { as, departmentIds }: College,
  sku: string,
  department: DepartmentName,
): Promise<void> {
  const item = await as.storekeeper(itemsApi.lookup, { query: { barcode: sku } });
  const leftInEach = Math.floor((Number(item.reorderLevel) - 1) / item.stock.length);
  const departmentId = departmentIds[department];
  for (const { warehouseId, onHand } of item.stock) {
    const qty = Math.floor(Number(onHand) - leftInEach);
    if (qty <= 0) continue;
    await as.storekeeper(movementsApi.create, {
      body: { kind: 'issue', itemId: item.id, warehouseId, departmentId, qty },
    });
  }
}

/** Counts a share of a warehouse's items, and finds every third one short. */
async function countPart({ as }: College, warehouseId: string, share: number): Promise<string> {
  const { id } = await as.storekeeper(countsApi.start, { body: { warehouseId } });
  const { items } = await as.storekeeper(countsApi.lines, { params: { id } });
  const lines = items.slice(0, Math.ceil(items.length * share)).map((line, index) => ({
    itemId: line.id,
    countedQty: Math.max(Math.floor(Number(line.bookQty)) - (index % 3 === 1 ? 1 : 0), 0),
  }));
  await as.storekeeper(countsApi.enter, { params: { id }, body: { lines } });
  return id;
}

function planCounts(college: College, stores: Stores): void {
  const { as, on, today } = college;
  const closed = [
    [200, 'Main store', 1, countsApi.post],
    [75, 'Kitchen store', 0.3, countsApi.cancel],
    [33, 'Science store', 1, countsApi.post],
  ] as const;
  for (const [daysAgo, store, share, close] of closed) {
    on(plusDays(today, -daysAgo), async () => {
      await as.storekeeper(close, {
        params: { id: await countPart(college, stores[store], share) },
      });
    });
  }
  on(today, () => countPart(college, stores['Main store'], 0.3));
}

export async function addStock(college: College): Promise<void> {
  const { as, on, firstDay, today } = college;
  const random = seededRandom('stock');
  const stores = await eachOf(Object.keys(WAREHOUSES) as (keyof Stores)[], async (name) => {
    const body = { name, location: WAREHOUSES[name] };
    return (await as.storekeeper(warehousesApi.create, { body })).id;
  });
  const goods: Item[] = [];
  for (const [sku, name, unit, reorderLevel, lastPrice, barcode] of GOODS) {
    const body = { sku, name, unit, reorderLevel, lastPrice, barcode };
    goods.push(await as.storekeeper(itemsApi.create, { body }));
  }
  for (const service of SERVICES) {
    await as.purchasing(itemsApi.create, { body: { ...service, service: true } });
  }
  await openStores(college, stores, goods);

  const rounds = [...DEPARTMENTS.map((name) => ['Main store', name] as const), ...KEPT_NEARBY];
  rounds.forEach(([store, department], turn) => {
    for (let day = plusDays(today, -2 - turn * 4); day > firstDay; day = plusDays(day, -32)) {
      on(day, () => issueTo(college, random, department, stores[store]));
    }
  });
  for (const [sku, department] of LOW_TODAY) on(today, () => runLow(college, sku, department));
  planCounts(college, stores);
}
