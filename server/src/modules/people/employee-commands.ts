import { fixed, type Day } from '@stewardry/contract';
import type { Employee, EmployeeChanges, EmployeeInput } from '@stewardry/contract/people';
import { sql } from 'kysely';
import { linkMemberToEmployee, logActivity, requireDepartments } from '#modules/institution';
import { notify } from '#modules/notifications';
import {
  explainViolation,
  invalid,
  isOneOf,
  newId,
  nextVersion,
  notFound,
  type OrgContext,
} from '#platform';
import { employeesOf, getEmployee } from './employee-queries';

const FIELDS = [
  'number',
  'fullName',
  'departmentId',
  'jobTitle',
  'hireDate',
  'monthlySalary',
  'status',
  'statusDate',
  'leaveAllowance',
] as const;
type Field = (typeof FIELDS)[number];
type Stored = Required<Pick<Employee, Field | 'id' | 'version'>>;

interface Revision {
  before?: Stored;
  after: Stored;
  memberId: string | null | undefined;
}

/** Names a field of the record at `index` in a refusal. */
export type FieldNamer = (index: number, field: Field) => string;
const plainName: FieldNamer = (_index, field) => field;

/** The stored day stands while the status does. A new status without a day starts today. */
function statusDateOf(
  { status, hireDate }: Pick<Stored, 'status' | 'hireDate'>,
  given: Day | null | undefined,
  before: Stored | undefined,
  today: Day,
): Day | null {
  if (status === 'active') return null;
  const kept = status === before?.status ? before.statusDate : null;
  return given ?? kept ?? (today > hireDate ? today : hireDate);
}

function checkDates({ before, after }: Revision, nameOf: (field: Field) => string): void {
  const { statusDate, hireDate } = after;
  if (statusDate === null || statusDate >= hireDate) return;
  throw statusDate === before?.statusDate
    ? invalid(nameOf('hireDate'), 'people.hiredAfterStatus', { date: statusDate })
    : invalid(nameOf('statusDate'), 'people.statusBeforeHire', { date: hireDate });
}

async function logRevision(ctx: OrgContext, { before, after }: Revision): Promise<void> {
  const valueOf = (record: Stored, field: Field): Stored[Field] =>
    field === 'monthlySalary' ? fixed(record[field], ctx.org.minorUnit) : record[field];
  const changed = FIELDS.filter(
    (field) => valueOf(after, field) !== (before ? valueOf(before, field) : null),
  );
  if (changed.length === 0) return;
  const changedIn = (record: Stored): object =>
    Object.fromEntries(changed.map((field) => [field, valueOf(record, field)]));
  await logActivity(ctx, before ? 'people.log.employeeChanged' : 'people.log.employeeAdded', {
    params: { name: after.fullName },
    link: `/employees/${after.id}`,
    before: before && changedIn(before),
    after: changedIn(after),
  });
}

/** Only administrators remove members, so they hear of each leaver who can still sign in. */
async function reportLeavers(ctx: OrgContext, revisions: Revision[]): Promise<void> {
  const leaverIds = revisions
    .filter(({ before, after }) => after.status === 'terminated' && before?.status !== 'terminated')
    .map(({ after }) => after.id);
  if (leaverIds.length === 0) return;
  const leavers = await employeesOf(ctx)
    .innerJoin('members as m', (join) =>
      join.onRef('m.orgId', '=', 'e.orgId').onRef('m.employeeId', '=', 'e.id'),
    )
    .select(['e.id', 'e.fullName as name'])
    .where(isOneOf('e.id', leaverIds))
    .where('m.status', '<>', 'removed')
    .execute();
  for (const { id, name } of leavers) {
    await notify(
      ctx,
      { roles: ['admin'], exceptCaller: true },
      { text: 'people.notice.leaver', params: { name }, link: `/employees/${id}` },
    );
  }
}

async function store(ctx: OrgContext, revisions: Revision[], nameOf: FieldNamer): Promise<void> {
  const newDepartments: Record<string, string> = {};
  for (const [index, revision] of revisions.entries()) {
    checkDates(revision, (field) => nameOf(index, field));
    const { departmentId } = revision.after;
    // Someone may stay in a department that has since been archived.
    if (departmentId !== revision.before?.departmentId) {
      newDepartments[nameOf(index, 'departmentId')] = departmentId;
    }
  }
  await requireDepartments(ctx, newDepartments);

  const all = (field: keyof Stored): unknown[] => revisions.map(({ after }) => after[field]);
  const columns = [...FIELDS, 'version'];
  await sql`
    insert into employees (org_id, id, ${sql.join(columns.map((name) => sql.ref(name)))})
    select ${ctx.org.id}, * from unnest(
      ${all('id')}::uuid[], ${all('number')}::text[], ${all('fullName')}::text[],
      ${all('departmentId')}::uuid[], ${all('jobTitle')}::text[], ${all('hireDate')}::date[],
      ${all('monthlySalary')}::numeric[], ${all('status')}::employee_status[],
      ${all('statusDate')}::date[], ${all('leaveAllowance')}::integer[],
      ${all('version')}::integer[])
    on conflict (org_id, id) do update
    set ${sql.join(columns.map((name) => sql`${sql.ref(name)} = ${sql.ref(`excluded.${name}`)}`))}`
    .execute(ctx.db)
    .catch(
      explainViolation({ employees_number_taken: () => invalid('number', 'people.numberTaken') }),
    );

  await Promise.all(revisions.map((revision) => logRevision(ctx, revision)));
  for (const { before, after, memberId } of revisions) {
    const changesLink = before ? memberId !== undefined : Boolean(memberId);
    if (changesLink) await linkMemberToEmployee(ctx, after.id, memberId ?? null);
  }
  await reportLeavers(ctx, revisions);
}

/** Adds any number of employees, all or none, and gives their ids in order. */
export async function createEmployees(
  ctx: OrgContext,
  inputs: readonly EmployeeInput[],
  nameOf = plainName,
): Promise<string[]> {
  const revisions = inputs.map(({ memberId, ...input }): Revision => {
    const record = { ...input, status: input.status ?? 'active' };
    const statusDate = statusDateOf(record, input.statusDate, undefined, ctx.today);
    const leaveAllowance = input.leaveAllowance ?? null;
    return { after: { ...record, id: newId(), version: 1, statusDate, leaveAllowance }, memberId };
  });
  await store(ctx, revisions, nameOf);
  return revisions.map(({ after }) => after.id);
}

/** Changes any number of different employees, all or none. */
export async function updateEmployees(
  ctx: OrgContext,
  edits: readonly (EmployeeChanges & { id: string })[],
  nameOf = plainName,
): Promise<void> {
  const ids = edits.map(({ id }) => id);
  const rows = await ctx.db
    .selectFrom('employees')
    .select([...FIELDS, 'id', 'version'])
    .where('orgId', '=', ctx.org.id)
    .where(isOneOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  const revisions = edits.map(({ memberId, ...edit }): Revision => {
    const before = stored.get(edit.id);
    if (!before) throw notFound();
    const given = Object.entries(edit).filter(([, value]) => value !== undefined);
    const record: Stored = { ...before, ...Object.fromEntries(given) };
    const statusDate = statusDateOf(record, edit.statusDate, before, ctx.today);
    const version = nextVersion(before, edit.version);
    return { before, after: { ...record, statusDate, version }, memberId };
  });
  await store(ctx, revisions, nameOf);
}

export async function createEmployee(ctx: OrgContext, input: EmployeeInput): Promise<Employee> {
  const [id] = await createEmployees(ctx, [input]);
  return getEmployee(ctx, id as string);
}

export async function updateEmployee(
  ctx: OrgContext,
  id: string,
  changes: EmployeeChanges,
): Promise<Employee> {
  await updateEmployees(ctx, [{ ...changes, id }]);
  return getEmployee(ctx, id);
}
