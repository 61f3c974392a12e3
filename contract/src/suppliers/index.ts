import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf } from '../core';

/** Days from an invoice to its due date, where the supplier has no terms of its own. */
export const USUAL_PAYMENT_TERMS_DAYS = 30;

export const supplierInput = z.object({
  name: field.text(200),
  taxNumber: field.optional(field.text(60)),
  phone: field.optional(field.text(40)),
  email: field.optional(field.email),
  contactName: field.optional(field.text(120)),
  address: field.optional(field.text(500)),
  paymentTermsDays: field.optional(field.integer(0, 365)),
});
export type SupplierInput = z.output<typeof supplierInput>;

export const supplierChanges = field.changesTo(supplierInput.extend({ archived: z.boolean() }));
export type SupplierChanges = z.output<typeof supplierChanges>;

export const supplierQuery = listQuery.extend({ archived: field.flag.optional() });
export type SupplierQuery = z.output<typeof supplierQuery>;

export const supplier = z.object({
  id: out.id,
  orgId: out.id,
  name: z.string(),
  taxNumber: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  contactName: z.string().nullable(),
  address: z.string().nullable(),
  paymentTermsDays: z.int().nullable(),
  archived: z.boolean(),
  version: z.int(),
});
export type Supplier = z.output<typeof supplier>;

export const suppliersApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/suppliers',
    access: 'suppliers.read',
    summary: 'List suppliers',
    query: supplierQuery,
    reply: pageOf(supplier),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/suppliers/:id',
    access: 'suppliers.read',
    summary: 'Read a supplier',
    reply: supplier,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/suppliers',
    access: 'suppliers.write',
    summary: 'Add a supplier',
    body: supplierInput,
    reply: supplier,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/suppliers/:id',
    access: 'suppliers.write',
    summary: 'Change or archive a supplier',
    body: supplierChanges,
    reply: supplier,
  }),
};
