import { claimAccount } from '#modules/books';
import { requireDepartments } from '#modules/institution';
import { requireItems, requireWarehouse } from '#modules/stock';
import { requireSupplier } from '#modules/suppliers';
import type { OrgContext } from '#platform';

interface References {
  supplierId?: string;
  warehouseId?: string;
  expenseAccountId?: string | null;
  departmentId?: string | null;
  lines?: readonly { itemId: string }[];
}

/** Refuses, on its field, whatever a request or order names that is unknown, archived or unfit. */
export async function requireReferences(
  ctx: OrgContext,
  { supplierId, warehouseId, expenseAccountId, departmentId, lines }: References,
): Promise<void> {
  const items = lines?.map(({ itemId }, index) => [`lines.${index}.itemId`, itemId] as const);
  await Promise.all([
    supplierId && requireSupplier(ctx, 'supplierId', supplierId),
    warehouseId && requireWarehouse(ctx, 'warehouseId', warehouseId),
    requireDepartments(ctx, { departmentId }),
    items && requireItems(ctx, Object.fromEntries(items)),
  ]);
  if (expenseAccountId) await claimAccount(ctx, 'expenseAccountId', expenseAccountId, ['expense']);
}
