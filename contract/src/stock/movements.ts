import * as z from 'zod';
import {
  decimal,
  endpoint,
  field,
  listQuery,
  out,
  pageOf,
  problem,
  type Decimal,
  type DecimalLike,
} from '../core';

export const MOVEMENT_KINDS = ['receive', 'issue', 'transfer', 'adjust'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const MOVEMENT_REF_TYPES = ['receipt', 'return', 'count'] as const;
export type MovementRefType = (typeof MOVEMENT_REF_TYPES)[number];

const MAX_MOVEMENT_LINES = 500;

/** What a movement does to the warehouse that it names first. */
export function warehouseChange(kind: MovementKind, qty: DecimalLike): Decimal {
  return kind === 'issue' || kind === 'transfer' ? decimal(qty).neg() : decimal(qty);
}

const heading = z.object({
  kind: z.enum(MOVEMENT_KINDS),
  warehouseId: field.id,
  toWarehouseId: field.optional(field.id),
  departmentId: field.optional(field.id),
  reason: field.optional(field.text(500)),
});

const line = z.object({ itemId: field.id, qty: field.quantity('nonZero') });

function checkHeading(given: z.output<typeof heading>, ctx: z.RefinementCtx): void {
  const { kind, warehouseId, toWarehouseId, departmentId } = given;
  const faults = [
    [kind === 'transfer' && !toWarehouseId, 'toWarehouseId', 'common.required'],
    [kind !== 'transfer' && toWarehouseId, 'toWarehouseId', 'stock.onlyTransfersGoSomewhere'],
    [toWarehouseId === warehouseId, 'toWarehouseId', 'stock.sameWarehouse'],
    [kind !== 'issue' && departmentId, 'departmentId', 'stock.onlyIssuesNameDepartment'],
  ] as const;
  for (const [found, name, key] of faults) {
    if (found) ctx.addIssue(problem(key, { path: [name] }));
  }
}

function checkSign(
  kind: MovementKind,
  qty: string,
  path: (string | number)[],
  ctx: z.RefinementCtx,
): void {
  if (kind !== 'adjust' && decimal(qty).lt(0)) {
    ctx.addIssue(problem('common.notPositive', { path }));
  }
}

export const movementInput = heading.extend(line.shape).superRefine((given, ctx) => {
  checkSign(given.kind, given.qty, ['qty'], ctx);
  checkHeading(given, ctx);
});
export type MovementInput = z.output<typeof movementInput>;

/** What the app's form sends. Only programs, which post single movements, may give no reason. */
export const movementBatchInput = heading
  .extend({ lines: z.array(line).min(1).max(MAX_MOVEMENT_LINES) })
  .superRefine((given, ctx) => {
    checkHeading(given, ctx);
    if (given.kind === 'adjust' && !given.reason) {
      ctx.addIssue(problem('stock.reasonNeeded', { path: ['reason'] }));
    }
    given.lines.forEach(({ qty }, index) => {
      checkSign(given.kind, qty, ['lines', index, 'qty'], ctx);
    });
  });
export type MovementBatchInput = z.output<typeof movementBatchInput>;

export const movementQuery = listQuery.extend({
  kind: field.optional(z.enum(MOVEMENT_KINDS)),
  itemId: field.optional(field.id),
  warehouseId: field.optional(field.id),
  refId: field.optional(field.id),
  from: field.optional(field.day),
  to: field.optional(field.day),
});
export type MovementQuery = z.output<typeof movementQuery>;

export const movement = z.object({
  id: out.id,
  kind: z.enum(MOVEMENT_KINDS),
  itemId: out.id,
  itemName: z.string(),
  sku: z.string(),
  unit: z.string(),
  warehouseId: out.id,
  warehouseName: z.string(),
  toWarehouseId: out.id.nullable(),
  toWarehouseName: z.string().nullable(),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  /** Above 0, but for an adjustment, which is signed. */
  qty: out.quantity,
  /** On hand afterwards, over all warehouses. */
  balance: out.quantity,
  warehouseBalance: out.quantity,
  toWarehouseBalance: out.quantity.nullable(),
  reason: z.string().nullable(),
  refId: out.id.nullable(),
  refType: z.enum(MOVEMENT_REF_TYPES).nullable(),
  refNumber: z.string().nullable(),
  at: out.instant,
  by: out.id,
  byName: z.string(),
});
export type Movement = z.output<typeof movement>;

export const movementsApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/movements',
    access: 'stock.read',
    summary: "List movements, newest first; q searches items, or is a document's number",
    query: movementQuery,
    reply: pageOf(movement),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/movements/:id',
    access: 'stock.read',
    summary: 'Read a movement',
    reply: movement,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/movements',
    access: 'stock.write',
    summary: 'Receive, issue, transfer or adjust one item',
    body: movementInput,
    reply: movement,
    status: 201,
  }),
  createBatch: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/movements/batch',
    access: 'stock.write',
    summary: 'Move several items at once, all or nothing',
    body: movementBatchInput,
    reply: z.object({ items: z.array(movement) }),
    status: 201,
  }),
};
