import type { Supplier, SupplierChanges, SupplierInput } from '@stewardry/contract/suppliers';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import {
  conflict,
  explainViolation,
  newId,
  nextVersion,
  notFound,
  type OrgContext,
} from '#platform';
import { findSuppliers, getSupplier } from './queries';

type SupplierRow = SupplierInput & Pick<Supplier, 'id' | 'archived' | 'version'>;

async function writeRows({ db, org }: OrgContext, rows: readonly SupplierRow[]): Promise<void> {
  await sql`
    insert into suppliers (org_id, id, name, tax_number, phone, email, contact_name, address,
      payment_terms_days, archived, version)
    select ${org.id}, r.* from json_to_recordset(${JSON.stringify(rows)}) as r (
      id uuid, name text, "taxNumber" text, phone text, email text, "contactName" text,
      address text, "paymentTermsDays" integer, archived boolean, version integer)
    on conflict (org_id, id) do update set
      name = excluded.name, tax_number = excluded.tax_number, phone = excluded.phone,
      email = excluded.email, contact_name = excluded.contact_name, address = excluded.address,
      payment_terms_days = excluded.payment_terms_days, archived = excluded.archived,
      version = excluded.version`
    .execute(db)
    .catch(explainViolation({ needed_by_open_order: () => conflict('common.neededByOpenOrder') }));
}

/** Adds any number in one statement, and gives their ids in the same order. */
export async function createSuppliers(
  ctx: OrgContext,
  inputs: readonly (SupplierInput & { archived?: boolean })[],
): Promise<string[]> {
  const rows = inputs.map((input) => ({
    ...input,
    id: newId(),
    archived: input.archived ?? false,
    version: 1,
  }));
  await writeRows(ctx, rows);
  return rows.map(({ id }) => id);
}

/** Changes any number in one statement, and gives them as they were before. */
export async function updateSuppliers(
  ctx: OrgContext,
  changesById: ReadonlyMap<string, SupplierChanges>,
): Promise<Supplier[]> {
  const stored = await findSuppliers(ctx, [...changesById.keys()], { lock: true });
  if (stored.length < changesById.size) throw notFound();
  const rows = stored.map((supplier) => {
    const changes = changesById.get(supplier.id);
    return { ...supplier, ...changes, version: nextVersion(supplier, changes?.version) };
  });
  await writeRows(ctx, rows);
  return stored;
}

export async function createSupplier(ctx: OrgContext, input: SupplierInput): Promise<Supplier> {
  const after = await getSupplier(ctx, (await createSuppliers(ctx, [input])).join());
  await logActivity(ctx, 'suppliers.log.added', {
    params: { name: after.name },
    link: `/suppliers/${after.id}`,
    after,
  });
  return after;
}

export async function updateSupplier(
  ctx: OrgContext,
  id: string,
  changes: SupplierChanges,
): Promise<Supplier> {
  const [before] = await updateSuppliers(ctx, new Map([[id, changes]]));
  const after = await getSupplier(ctx, id);
  await logActivity(ctx, 'suppliers.log.changed', {
    params: { name: after.name },
    link: `/suppliers/${id}`,
    before,
    after,
  });
  return after;
}
