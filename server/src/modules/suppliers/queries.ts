import type { Page } from '@stewardry/contract';
import type { Supplier, SupplierQuery } from '@stewardry/contract/suppliers';
import { fetchPage, invalid, isOneOf, matches, notFound, type OrgContext } from '#platform';

const COLUMNS = [
  'id',
  'orgId',
  'name',
  'taxNumber',
  'phone',
  'email',
  'contactName',
  'address',
  'paymentTermsDays',
  'archived',
  'version',
] as const;

export function listSuppliers(
  { db, org }: OrgContext,
  query: SupplierQuery,
): Promise<Page<Supplier>> {
  const suppliers = db
    .selectFrom('suppliers')
    .select(COLUMNS)
    .where('orgId', '=', org.id)
    .where('archived', '=', query.archived ?? false)
    .where(matches('search', query.q));
  return fetchPage(suppliers, query, {
    direction: 'asc',
    keys: [
      ['sortName', 'text'],
      ['id', 'uuid'],
    ],
  });
}

export function findSuppliers(
  { db, org }: OrgContext,
  ids: readonly string[],
  { lock = false } = {},
): Promise<Supplier[]> {
  return db
    .selectFrom('suppliers')
    .select(COLUMNS)
    .where('orgId', '=', org.id)
    .where(isOneOf('id', ids))
    .orderBy('id')
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();
}

export async function getSupplier(ctx: OrgContext, id: string): Promise<Supplier> {
  const [supplier] = await findSuppliers(ctx, [id]);
  if (!supplier) throw notFound();
  return supplier;
}

/** Refuses, on its field, a supplier that is unknown or archived, and holds off its archiving. */
export async function requireSupplier(
  { db, org }: OrgContext,
  field: string,
  id: string,
): Promise<Supplier> {
  const supplier = await db
    .selectFrom('suppliers')
    .select(COLUMNS)
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .forShare()
    .executeTakeFirstOrThrow(() => invalid(field, 'common.unknownRecord'));
  if (supplier.archived) throw invalid(field, 'common.archivedRecord', { name: supplier.name });
  return supplier;
}

export function suppliersCounts({ db, org }: OrgContext): Promise<{ suppliers: number }> {
  return db
    .selectFrom('suppliers')
    .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('suppliers'))
    .where('orgId', '=', org.id)
    .where('archived', '=', false)
    .executeTakeFirstOrThrow();
}
