import type { Supplier } from '@stewardry/contract/suppliers';
import { listSuppliers } from '#modules/suppliers';
import { paged, type ListExporters } from './exporter';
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

export const PURCHASES_LISTS = {
  suppliers: paged(listSuppliers, SUPPLIER_COLUMNS),
} satisfies Partial<ListExporters>;
