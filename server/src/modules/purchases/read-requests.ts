import { allows, type Page } from '@stewardry/contract';
import {
  REQUEST_TRANSITIONS,
  type PurchaseRequest,
  type RequestLine,
  type RequestQuery,
  type RequestSummary,
} from '@stewardry/contract/purchases';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  approversFor,
  decidableBy,
  departmentName,
  mayDecide,
  memberName,
} from '#modules/institution';
import {
  fetchPage,
  forbidden,
  matchesByIndex,
  notFound,
  searchable,
  type OrgContext,
  type Tables,
} from '#platform';
import { accountName, LINE_ITEM, mayReadRequest } from './fragments';
import { timelineOf } from './timeline';
import { paperTrail } from './trail';

type Requests = SelectQueryBuilder<Tables.DB & { r: Tables.PurchaseRequests }, 'r', RequestSummary>;

function selectRequests({ db, org }: OrgContext, q?: string | null): Requests {
  return db
    .selectFrom(searchable('purchaseRequests', q).as('r'))
    .select([
      'r.id',
      'r.orgId',
      'r.number',
      'r.requesterId',
      'r.departmentId',
      'r.expenseAccountId',
      'r.purpose',
      'r.neededBy',
      'r.estTotal',
      'r.status',
      'r.orderId',
      'r.createdAt',
      'r.submittedAt',
      'r.version',
      memberName('r.requesterId').as('requesterName'),
      departmentName('r.departmentId').as('departmentName'),
      accountName<string | null>('r.expenseAccountId').as('expenseAccountName'),
      sql<RequestSummary['orderStatus']>`(
        select o.status from purchase_orders o where o.org_id = r.org_id and o.id = r.order_id
      )`.as('orderStatus'),
      sql<RequestLine[]>`(
        select json_agg(json_build_object(${LINE_ITEM},
          'proposed', i.proposed, 'onHand', i.on_hand::text,
          'qty', l.qty::text, 'estUnitCost', l.est_unit_cost::text, 'value', l.value::text
        ) order by l.position)
        from request_lines l join items i on i.org_id = l.org_id and i.id = l.item_id
        where l.org_id = r.org_id and l.request_id = r.id
      )`.as('lines'),
    ])
    .where('r.orgId', '=', org.id)
    .where(matchesByIndex('r.search', q));
}

export function listRequests(ctx: OrgContext, query: RequestQuery): Promise<Page<RequestSummary>> {
  let requests = selectRequests(ctx, query.q).where(mayReadRequest(ctx));
  if (query.status) requests = requests.where('r.status', '=', sql.lit(query.status));
  if (query.mine) requests = requests.where('r.requesterId', '=', ctx.member.id);
  return fetchPage(requests, query, { direction: 'desc', keys: [['r.id', 'uuid']] });
}

/** The submitted requests that the caller may decide, oldest first. */
export function awaitingRequests(ctx: OrgContext): Promise<RequestSummary[]> {
  return selectRequests(ctx)
    .where('r.status', '=', sql.lit('submitted' as const))
    .where(decidableBy(ctx, 'r.departmentId', 'r.requesterId'))
    .orderBy('r.submittedAt')
    .execute();
}

export async function getRequest(ctx: OrgContext, id: string): Promise<PurchaseRequest> {
  const { readable, ...request } = await selectRequests(ctx)
    .select(mayReadRequest(ctx).as('readable'))
    .where('r.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!readable) throw forbidden();
  const { status, departmentId, requesterId, orderId } = request;
  const [timeline, trail, approvers, decides] = await Promise.all([
    timelineOf(ctx, 'requestId', id),
    orderId ? paperTrail(ctx, orderId, id) : [],
    status === 'submitted' ? approversFor(ctx, departmentId, requesterId) : [],
    allows(REQUEST_TRANSITIONS, status, 'reject') && mayDecide(ctx, departmentId, requesterId),
  ]);
  return {
    ...request,
    timeline,
    trail,
    waitingFor: approvers.map(({ name }) => name),
    mayDecide: decides,
    selfApproved: timeline.some(({ kind }) => kind === 'self_approved'),
  };
}
