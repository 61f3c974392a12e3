import type { ImportKind } from '@stewardry/contract/imports';
import type { Importer } from '../run';
import { importAccounts } from './accounts';
import { importBudget } from './budget';
import { importEmployees } from './employees';
import { importItems } from './items';
import { importJournal } from './journal';
import { importStock } from './stock';
import { importSuppliers } from './suppliers';

export const IMPORTERS: Record<ImportKind, Importer> = {
  accounts: importAccounts,
  journal: importJournal,
  budget: importBudget,
  items: importItems,
  stock: importStock,
  suppliers: importSuppliers,
  employees: importEmployees,
};
