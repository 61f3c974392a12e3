import { randomUUID } from 'node:crypto';
import type { Day } from '@stewardry/contract';
import type { JsonClient, Saved } from '../json-client';

export function unique(): string {
  return randomUUID().slice(0, 13);
}

/** An administrator, a purchasing officer, and one record of each kind that others refer to. */
export interface Scene {
  api: JsonClient;
  buyer: JsonClient;
  today: Day;
  departmentId: string;
  bankId: string;
  accountId: string;
  warehouseId: string;
  otherWarehouseId: string;
  itemId: string;
  supplierId: string;
  employeeId: string;
  kpiId: string;
}

/** A valid body for a new record in each collection. */
export const NEW = {
  departments: () => ({ name: unique() }),
  accounts: () => ({ code: unique(), name: 'Supplies', type: 'expense' }),
  warehouses: () => ({ name: unique(), location: 'Block A' }),
  items: () => ({
    sku: unique(),
    barcode: unique(),
    name: 'Paper',
    unit: 'ream',
    reorderLevel: 1,
    lastPrice: 4,
  }),
  suppliers: () => ({
    name: unique(),
    email: 'orders@supplier.test',
    phone: '555',
    paymentTermsDays: 30,
  }),
  kpis: () => ({ name: unique(), unit: 'classes', target: 20, period: 'monthly' }),
  tickets: () => ({
    kind: 'maintenance',
    subject: 'Leak',
    description: 'Under the sink',
    priority: 'low',
  }),
  members: ({ departmentId }) => ({
    email: `${unique()}@test.example`,
    role: 'employee',
    departmentId,
  }),
  employees: ({ departmentId }) => {
    return {
      number: unique(),
      fullName: 'Sam Lee',
      departmentId,
      jobTitle: 'Tutor',
      hireDate: '2020-01-06',
      monthlySalary: 3000,
    };
  },
  journal: ({ today, accountId, bankId, departmentId }) => ({
    date: today,
    reference: 'Rent',
    status: 'draft',
    lines: [
      { accountId, debit: 10, memo: 'March', departmentId },
      { accountId: bankId, credit: 10 },
    ],
  }),
  movements: ({ itemId, warehouseId, otherWarehouseId }) => {
    return {
      kind: 'transfer',
      itemId,
      warehouseId,
      toWarehouseId: otherWarehouseId,
      qty: 1,
      reason: 'Restock',
    };
  },
  requests: ({ today, departmentId, accountId, itemId }) => {
    return {
      purpose: 'Exams',
      departmentId,
      expenseAccountId: accountId,
      neededBy: today,
      lines: [{ itemId, qty: 10, estUnitCost: 4 }],
    };
  },
  orders: ({ today, supplierId, warehouseId, accountId, departmentId, itemId }) => {
    return {
      supplierId,
      warehouseId,
      expenseAccountId: accountId,
      departmentId,
      dueDate: today,
      lines: [{ itemId, qty: 10, unitPrice: 4 }],
    };
  },
  leave: ({ today, employeeId }) => ({
    employeeId,
    type: 'annual',
    fromDate: today,
    toDate: today,
    reason: 'Rest',
  }),
  attendance: ({ today, employeeId }) => ({
    employeeId,
    date: today,
    status: 'present',
    checkIn: '08:00',
    checkOut: '16:00',
  }),
  scores: ({ today, kpiId, employeeId }) => ({ kpiId, employeeId, periodStart: today, value: 15 }),
} satisfies Record<string, (scene: Scene) => object>;

export type Collection = keyof typeof NEW;

export function create(scene: Scene, collection: Collection, changes: object = {}): Promise<Saved> {
  return scene.api.post(`/${collection}`, { ...NEW[collection](scene), ...changes });
}

export async function newId(
  scene: Scene,
  collection: Collection,
  changes?: object,
): Promise<string> {
  return (await create(scene, collection, changes)).id;
}

export async function setScene(api: JsonClient, buyer: JsonClient, today: Day): Promise<Scene> {
  const scene = { api, buyer, today } as Scene;
  scene.departmentId = await newId(scene, 'departments');
  scene.bankId = await newId(scene, 'accounts', { type: 'asset' });
  scene.accountId = await newId(scene, 'accounts');
  scene.warehouseId = await newId(scene, 'warehouses');
  scene.otherWarehouseId = await newId(scene, 'warehouses');
  scene.itemId = await newId(scene, 'items');
  scene.supplierId = await newId(scene, 'suppliers');
  scene.employeeId = await newId(scene, 'employees');
  scene.kpiId = await newId(scene, 'kpis');
  await create(scene, 'movements', { kind: 'receive', toWarehouseId: null, qty: 100_000 });
  return scene;
}
