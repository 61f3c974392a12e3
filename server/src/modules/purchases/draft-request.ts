import type { PurchaseRequest, RequestChanges, RequestInput } from '@stewardry/contract/purchases';
import { takeNumber } from '#modules/institution';
import { newId, nextVersion, type OrgContext } from '#platform';
import { saveRequest } from './documents';
import { itemNames } from './fragments';
import { readRequestLines, totalOf, writeRequestLines } from './lines';
import { getRequest } from './read-requests';
import { requireReferences } from './references';
import { lockOwnRequest, submitRequest } from './submit-request';
import { recordRequestEvent } from './timeline';

async function insertDraft(
  ctx: OrgContext,
  { lines, ...fields }: Omit<RequestInput, 'submit'>,
): Promise<string> {
  const id = newId();
  await ctx.db
    .insertInto('purchaseRequests')
    .values({
      ...fields,
      orgId: ctx.org.id,
      id,
      number: await takeNumber(ctx, 'PR'),
      requesterId: ctx.member.id,
      estTotal: totalOf(ctx, lines),
      itemNames: itemNames(lines),
      createdAt: ctx.now,
    })
    .execute();
  await Promise.all([writeRequestLines(ctx, id, lines), recordRequestEvent(ctx, id, 'drafted')]);
  return id;
}

export async function createRequest(
  ctx: OrgContext,
  { submit, departmentId = ctx.member.departmentId, ...fields }: RequestInput,
): Promise<PurchaseRequest> {
  const request = { ...fields, departmentId };
  await requireReferences(ctx, request);
  const id = await insertDraft(ctx, request);
  return submit ? submitRequest(ctx, id) : getRequest(ctx, id);
}

/** What has been archived since is copied too, and refused when the copy is submitted. */
export async function copyRequest(ctx: OrgContext, id: string): Promise<PurchaseRequest> {
  const { purpose, departmentId, expenseAccountId } = await getRequest(ctx, id);
  const lines = await readRequestLines(ctx, id);
  return getRequest(
    ctx,
    await insertDraft(ctx, { purpose, departmentId, expenseAccountId, lines }),
  );
}

export async function updateRequest(
  ctx: OrgContext,
  id: string,
  { submit, version, lines, ...fields }: RequestChanges,
): Promise<PurchaseRequest> {
  const request = await lockOwnRequest(ctx, id, 'edit');
  await requireReferences(ctx, { ...fields, lines });
  await saveRequest(ctx, id, {
    ...fields,
    ...(lines && { estTotal: totalOf(ctx, lines), itemNames: itemNames(lines) }),
    version: nextVersion(request, version),
  });
  if (lines) await writeRequestLines(ctx, id, lines);
  return submit ? submitRequest(ctx, id) : getRequest(ctx, id);
}

export async function deleteRequest(ctx: OrgContext, id: string): Promise<Record<string, never>> {
  await lockOwnRequest(ctx, id, 'edit');
  await ctx.db
    .deleteFrom('purchaseRequests')
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  return {};
}
