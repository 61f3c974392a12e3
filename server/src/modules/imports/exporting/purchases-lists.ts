import { formatQuantity } from '@stewardry/contract';
import { orderStage } from '@stewardry/contract/purchases';
import type { Supplier } from '@stewardry/contract/suppliers';
import { listBills, listPricesPaid } from '#modules/payables';
import { listOrders, listRequests } from '#modules/purchases';
import { listSuppliers } from '#modules/suppliers';
import { paged, pagedWithin, type ListExporters } from './exporter';
import type { ListColumns } from './list-table';

export const SUPPLIER_COLUMNS: ListColumns<Supplier> = {
  name: 'name',
  taxNumber: 'taxNumber',
  phone: 'phone',
  email: 'email',
  contactName: 'contactName',
  address: 'address',
  paymentTermsDays: 'paymentTermsDays',
  archived: 'archived',
};

export function linesInWords({
  lines,
}: {
  lines: { qty: string; unit: string; itemName: string }[];
}): string {
  return lines
    .map(({ qty, unit, itemName }) => `${itemName} (${formatQuantity(qty)} ${unit})`)
    .join('; ');
}

export const PURCHASES_LISTS = {
  requests: paged(listRequests, {
    number: 'number',
    time: 'createdAt',
    requester: 'requesterName',
    department: 'departmentName',
    purpose: 'purpose',
    description: linesInWords,
    accountName: 'expenseAccountName',
    neededBy: 'neededBy',
    status: 'status',
    total: 'estTotal',
  }),
  orders: paged(listOrders, {
    number: 'number',
    supplier: 'supplierName',
    description: linesInWords,
    warehouse: 'warehouseName',
    department: 'departmentName',
    accountName: 'expenseAccountName',
    sentOn: 'sentOn',
    dueDate: 'dueDate',
    status: orderStage,
    total: 'total',
    postedAmount: 'postedAmount',
    owed: 'owed',
  }),
  suppliers: paged(listSuppliers, SUPPLIER_COLUMNS),
  bills: paged(listBills, {
    order: 'number',
    supplier: 'supplierName',
    invoice: 'invoiceNumber',
    dueDate: 'dueDate',
    owed: 'owed',
  }),
  prices: pagedWithin(listPricesPaid, {
    sku: 'sku',
    name: 'itemName',
    unit: 'unit',
    lastPrice: 'lastPrice',
    lowestPrice: 'lowestPrice',
    highestPrice: 'highestPrice',
    order: 'lastOrderNumber',
    date: 'lastReceivedOn',
  }),
} satisfies Partial<ListExporters>;
