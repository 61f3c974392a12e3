import { decimal, type Page } from '@stewardry/contract';
import type { Kpi, KpiChanges, KpiInput, KpiQuery } from '@stewardry/contract/performance';
import { departmentName, logActivity, requireDepartments } from '#modules/institution';
import {
  fetchPage,
  invalid,
  matches,
  newId,
  nextVersion,
  notFound,
  type OrgContext,
} from '#platform';

const DEPARTMENT = departmentName('k.departmentId').as('departmentName');

export function listKpis({ db, org }: OrgContext, query: KpiQuery): Promise<Page<Kpi>> {
  const kpis = db
    .selectFrom('kpis as k')
    .selectAll('k')
    .select(DEPARTMENT)
    .where('k.orgId', '=', org.id)
    .where('k.archived', '=', query.archived ?? false)
    .where(matches('k.search', query.q));
  return fetchPage(kpis, query, {
    direction: 'asc',
    keys: [
      ['k.search', 'text'],
      ['k.id', 'uuid'],
    ],
  });
}

/** Scoring shares the lock that an edit takes, so that the period can't change under a score. */
export function findKpi(
  { db, org }: OrgContext,
  id: string,
  lock?: 'score' | 'edit',
): Promise<Kpi | undefined> {
  return db
    .selectFrom('kpis as k')
    .selectAll('k')
    .select(DEPARTMENT)
    .where('k.orgId', '=', org.id)
    .where('k.id', '=', id)
    .$if(lock === 'score', (query) => query.forShare())
    .$if(lock === 'edit', (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

export async function getKpi(...wanted: Parameters<typeof findKpi>): Promise<Kpi> {
  const kpi = await findKpi(...wanted);
  if (!kpi) throw notFound();
  return kpi;
}

function logged({ name, unit, target, period, departmentName, archived }: Kpi): object {
  return { name, unit, target: decimal(target).toFixed(), period, departmentName, archived };
}

async function logKpi(ctx: OrgContext, id: string, before?: Kpi): Promise<Kpi> {
  const after = await getKpi(ctx, id);
  await logActivity(ctx, before ? 'performance.log.kpiChanged' : 'performance.log.kpiAdded', {
    params: { name: after.name },
    link: `/performance/${id}`,
    before: before && logged(before),
    after: logged(after),
  });
  return after;
}

export async function createKpi(ctx: OrgContext, input: KpiInput): Promise<Kpi> {
  await requireDepartments(ctx, { departmentId: input.departmentId });
  const id = newId();
  await ctx.db
    .insertInto('kpis')
    .values({ orgId: ctx.org.id, id, ...input })
    .execute();
  return logKpi(ctx, id);
}

async function hasScores({ db, org }: OrgContext, kpiId: string): Promise<boolean> {
  const score = await db
    .selectFrom('kpiScores')
    .select('id')
    .where('orgId', '=', org.id)
    .where('kpiId', '=', kpiId)
    .limit(1)
    .executeTakeFirst();
  return score !== undefined;
}

export async function updateKpi(ctx: OrgContext, id: string, changes: KpiChanges): Promise<Kpi> {
  const before = await getKpi(ctx, id, 'edit');
  const version = nextVersion(before, changes.version);
  const { period = before.period, departmentId } = changes;
  if (period !== before.period && (await hasScores(ctx, id))) {
    throw invalid('period', 'performance.periodFrozen');
  }
  if (departmentId !== before.departmentId) await requireDepartments(ctx, { departmentId });
  await ctx.db
    .updateTable('kpis')
    .set({ ...changes, version })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  return logKpi(ctx, id, before);
}
