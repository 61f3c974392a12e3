import { plusDays, type Day, type Role } from '@stewardry/contract';
import { accountsApi } from '@stewardry/contract/books';
import { itemsApi, warehousesApi } from '@stewardry/contract/stock';
import { suppliersApi } from '@stewardry/contract/suppliers';
import { seededRandom, type Random } from '../random';
import type { College } from './college';
import type { DepartmentName } from './logins';
import { planPurchase, type Purchase, type Step } from './purchase-steps';
import { SUPPLIERS } from './suppliers';

/** By the start of its SKUs: the account, department, requester and warehouse of each trade. */
const TRADES = {
  'LAB-': ['5210', 'Science', 'employee', 'Science store'],
  'LIB-': ['5220', 'Library', 'manager', 'Main store'],
  'OFF-': ['5230', 'Administration', 'hr', 'Main store'],
  'ICT-': ['5240', 'Computing', 'finance', 'Main store'],
  'CLN-': ['5250', 'Facilities', 'storekeeper', 'Main store'],
  'CAT-': ['5260', 'Catering', 'storekeeper', 'Kitchen store'],
} satisfies Record<string, [string, DepartmentName, Role, string]>;
type Trade = keyof typeof TRADES;

const PURPOSES: Record<Trade, string[]> = {
  'LAB-': ['Chemistry practicals', 'Biology coursework', 'Replacing breakages', 'Prep room stock'],
  'LIB-': ['Reading list copies', 'Replacing worn books', 'Short-loan shelf'],
  'OFF-': ['Exam printing', 'Staff room stationery', 'Enrolment packs'],
  'ICT-': ['Computer room refresh', 'Help desk spares', 'Library workstations'],
  'CLN-': ['Washroom supplies', 'Deep clean', 'Caretakers’ cupboard'],
  'CAT-': ['Refectory dry goods', 'Open evening', 'Coffee bar stock'],
};

const SENT: Step[] = ['submit', 'approve', 'order', 'send'];
const SENT_DEARER: Step[] = ['submit', 'approve', 'orderDearer', 'send'];

/** Days ago, trade, rough value, purpose and story: something in every state today. */
const LATELY: [number, Trade, number, string, Step[]][] = [
  [48, 'LIB-', 400, 'Evening class texts', [...SENT, 'receivePart', 'cancel']],
  [37, 'ICT-', 450, 'Reception screens', [...SENT, 'cancel']],
  [30, 'CAT-', 300, 'Governors’ lunch', [...SENT_DEARER, 'approveOrder', 'receive']],
  [24, 'LAB-', 350, 'Science club', [...SENT, 'receive', 'sendBack']],
  [19, 'CAT-', 690, 'Breakfast club', SENT],
  [9, 'LAB-', 1280, 'Titration practicals', [...SENT, 'receivePart']],
  [7, 'LIB-', 940, 'New syllabus editions', SENT],
  [6, 'LAB-', 620, 'Spare glassware', ['submit', 'reject']],
  [5, 'ICT-', 1470, 'Study room workstations', SENT],
  [4, 'LAB-', 540, 'Field trip kits', SENT_DEARER],
  [3, 'CLN-', 410, 'Sports hall cleaning', ['submit', 'approve', 'order']],
  [2, 'LIB-', 380, 'Revision copies', ['submit', 'approve']],
  [1, 'ICT-', 760, 'Exam room equipment', ['submit']],
  [0, 'LAB-', 240, 'Microscopy demonstration', ['draft']],
  [0, 'LAB-', 1860, 'Next term’s practicals', ['submit']],
];

const DAYS_BETWEEN_ORDERS = 60;

function idOf<Found extends { id: string }>(
  records: Found[],
  test: (record: Found) => boolean,
): string {
  const found = records.find(test);
  if (!found) throw new Error('The sample lacks a record that its purchases need');
  return found.id;
}

type Invent = (day: Day, trade: Trade, value: number, purpose: string) => Purchase;

async function purchaseInventor({ as, departmentIds }: College, random: Random): Promise<Invent> {
  const all = { query: { limit: 200 } };
  const accounts = await as.admin(accountsApi.list, all);
  const catalogue = await as.admin(itemsApi.list, all);
  const warehouses = await as.admin(warehousesApi.list, all);
  const suppliers = await as.admin(suppliersApi.list, all);
  return (day, trade, value, purpose) => {
    const [account, department, requester, store] = TRADES[trade];
    const [supplier] = random.pick(SUPPLIERS.filter(([, sells]) => sells === trade));
    const sold = catalogue.items.filter(({ sku, service }) => sku.startsWith(trade) && !service);
    const first = random.between(0, sold.length - 2);
    const goods = sold.slice(first, first + random.between(2, 4));
    return {
      ...{ day, purpose, requester },
      approver: department === 'Science' ? 'manager' : 'admin',
      departmentId: departmentIds[department],
      expenseAccountId: idOf(accounts.items, ({ code }) => code === account),
      supplierId: idOf(suppliers.items, ({ name }) => name === supplier),
      warehouseId: idOf(warehouses.items, ({ name }) => name === store),
      lines: goods.map(({ id, lastPrice }) => {
        const estUnitCost = lastPrice ?? '10';
        const pairs = Math.ceil(value / goods.length / Number(estUnitCost) / 2);
        return { itemId: id, qty: 2 * pairs, estUnitCost };
      }),
    };
  };
}

export async function addPurchases(college: College): Promise<void> {
  const { firstDay, today } = college;
  const random = seededRandom('purchases');
  const invent = await purchaseInventor(college, random);
  (Object.keys(TRADES) as Trade[]).forEach((trade, turn) => {
    for (
      let day = plusDays(firstDay, 1 + turn * 9);
      day <= today;
      day = plusDays(day, DAYS_BETWEEN_ORDERS)
    ) {
      const purchase = invent(day, trade, random.between(1400, 2200), random.pick(PURPOSES[trade]));
      const deliveries: Step[] = random.chance(0.2) ? ['receivePart', 'receive'] : ['receive'];
      planPurchase(college, random, purchase, [...SENT, ...deliveries]);
    }
  });
  for (const [daysAgo, trade, value, purpose, story] of LATELY) {
    planPurchase(college, random, invent(plusDays(today, -daysAgo), trade, value, purpose), story);
  }
}
