import { formatDay } from '@stewardry/contract';
import { awaitingLeave } from '#modules/people';
import { awaitingOrders, awaitingRequests } from '#modules/purchases';
import type { OrgContext } from '#platform';
import { sayFor } from '../run';
import type { ExportTable } from './export-table';
import { listTable } from './list-table';
import { linesInWords } from './purchases-lists';

interface Waiting {
  kind: 'request' | 'order' | 'leaveRequest';
  submittedAt: string | null;
  departmentName: string | null;
  description: string;
  number?: string;
  requesterName?: string;
  supplierName?: string;
  total?: string;
  days?: number;
}

async function readWaiting(ctx: OrgContext): Promise<Waiting[][]> {
  const [requests, orders, leave] = await Promise.all([
    awaitingRequests(ctx),
    awaitingOrders(ctx),
    awaitingLeave(ctx),
  ]);
  const say = sayFor(ctx);
  const shown = (day: string): string => formatDay(day, ctx.language);
  return [
    requests.map((request) => ({
      ...request,
      kind: 'request',
      description: request.purpose ?? linesInWords(request),
      total: request.estTotal,
    })),
    orders.map((order) => ({ ...order, kind: 'order', description: linesInWords(order) })),
    leave.map((asked) => ({
      ...asked,
      kind: 'leaveRequest',
      submittedAt: asked.requestedAt,
      requesterName: asked.employeeName,
      description: `${say(`imports.word.${asked.type}`)}: ${shown(asked.fromDate)} – ${shown(asked.toDate)}`,
    })),
  ];
}

/** The queue's requests, orders and leave as one table. */
export async function approvalsTable(ctx: OrgContext): Promise<ExportTable> {
  return listTable(
    ctx,
    {
      kind: 'kind',
      number: 'number',
      time: 'submittedAt',
      requester: 'requesterName',
      department: 'departmentName',
      supplier: 'supplierName',
      description: 'description',
      total: 'total',
      days: 'days',
    },
    await readWaiting(ctx),
  );
}
