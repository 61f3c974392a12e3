import type { Movement, MovementBatchInput, MovementInput } from '@stewardry/contract/stock';
import type { OrgContext } from '#platform';
import { inBody, inLines, type FieldAt } from './field-at';
import { recordMovements } from './record-movements';
import { usable } from './usable';

const inHeadingOrLines: FieldAt = (index, name) =>
  name === 'itemId' || name === 'qty' ? inLines(index, name) : name;

async function nameOfDepartment({ db, org }: OrgContext, id: string): Promise<string> {
  const department = await db
    .selectFrom('departments')
    .select(['name', 'archived'])
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .executeTakeFirst();
  return usable('departmentId', department).name;
}

export async function moveLines(
  ctx: OrgContext,
  { lines, ...heading }: MovementBatchInput,
  fieldAt: FieldAt = inHeadingOrLines,
): Promise<{ items: Movement[] }> {
  const { departmentId } = heading;
  const departmentName = departmentId ? await nameOfDepartment(ctx, departmentId) : null;
  const wanted = lines.map((line) => ({ ...heading, ...line }));
  const movements = await recordMovements(ctx, wanted, fieldAt);
  return { items: movements.map((movement) => ({ ...movement, departmentName })) };
}

export async function moveItem(
  ctx: OrgContext,
  { itemId, qty, ...heading }: MovementInput,
): Promise<Movement> {
  const { items } = await moveLines(ctx, { ...heading, lines: [{ itemId, qty }] }, inBody);
  return items[0] as Movement;
}
