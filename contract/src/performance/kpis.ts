import * as z from 'zod';
import { endpoint, field, listQuery, out, pageOf, QUANTITY_PLACES } from '../core';
import { KPI_PERIODS } from './periods';

/** A target or a result. It may be a sum of money, so it has more digits than a quantity. */
export function measurement(sign: 'positive' | 'nonNegative'): field.DecimalSchema {
  return field.exactDecimal(sign, 12, () => QUANTITY_PLACES);
}

export const kpiInput = z.object({
  name: field.text(120),
  unit: field.text(40),
  target: measurement('positive'),
  period: z.enum(KPI_PERIODS),
  /** Where given, only this department is expected to be scored. */
  departmentId: field.optional(field.id),
});
export type KpiInput = z.output<typeof kpiInput>;

export const kpiChanges = field.changesTo(kpiInput.extend({ archived: z.boolean() }));
export type KpiChanges = z.output<typeof kpiChanges>;

const kpiQuery = listQuery.extend({ archived: field.flag.optional() });
export type KpiQuery = z.output<typeof kpiQuery>;

export const kpi = z.object({
  id: out.id,
  orgId: out.id,
  name: z.string(),
  unit: z.string(),
  target: out.quantity,
  period: z.enum(KPI_PERIODS),
  departmentId: out.id.nullable(),
  departmentName: z.string().nullable(),
  archived: z.boolean(),
  version: z.int(),
});
export type Kpi = z.output<typeof kpi>;

export const kpisApi = {
  list: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/kpis',
    access: 'member',
    summary: 'List KPIs',
    query: kpiQuery,
    reply: pageOf(kpi),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/kpis/:id',
    access: 'member',
    summary: 'Read a KPI',
    reply: kpi,
  }),
  create: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/kpis',
    access: 'kpis.write',
    summary: 'Define a KPI',
    body: kpiInput,
    reply: kpi,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/kpis/:id',
    access: 'kpis.write',
    summary: 'Change or archive a KPI',
    body: kpiChanges,
    reply: kpi,
  }),
};
