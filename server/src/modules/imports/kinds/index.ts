import type { ImportKind } from '@stewardry/contract/imports';
import type { Importer } from '../run';
import { importAccounts } from './accounts';
import { importEmployees } from './employees';
import { importItems } from './items';
import { importJournal } from './journal';
import { importStock } from './stock';
import { importSuppliers } from './suppliers';

export const IMPORTERS: Partial<Record<ImportKind, Importer>> = {
  accounts: importAccounts,
  journal: importJournal,
  items: importItems,
  stock: importStock,
  suppliers: importSuppliers,
  employees: importEmployees,
};
