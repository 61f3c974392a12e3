import type { ImportKind } from '@stewardry/contract/imports';
import type { Importer } from '../run';
import { importAccounts } from './accounts';
import { importEmployees } from './employees';
import { importJournal } from './journal';
import { importSuppliers } from './suppliers';

export const IMPORTERS: Partial<Record<ImportKind, Importer>> = {
  accounts: importAccounts,
  journal: importJournal,
  suppliers: importSuppliers,
  employees: importEmployees,
};
