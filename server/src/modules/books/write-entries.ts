import { fixed, sum, type Day, type DecimalLike } from '@stewardry/contract';
import {
  totalsOf,
  type Entry,
  type Sides,
  type SourceKind,
  type SourceType,
} from '@stewardry/contract/books';
import { sql, type RawBuilder } from 'kysely';
import { takingNumbers } from '#modules/institution';
import { uncounted, type OrgContext } from '#platform';
import { entryColumns } from './read-entry';

export interface NewLine extends Sides {
  accountId: string;
  memo?: string | null;
  departmentId?: string | null;
  supplierId?: string | null;
}

export interface NewEntry {
  /** Only for an entry that is stored already, as a draft. */
  id?: string;
  date: Day;
  reference: string;
  lines: readonly NewLine[];
  sourceType?: SourceType;
  sourceKind?: SourceKind | null;
  sourceId?: string | null;
  sourceNumber?: string | null;
  /** From a file, and so may name an account that was itself imported as archived. */
  imported?: boolean;
}

export interface MonthSum extends Record<'accountId' | 'month' | 'debit' | 'credit', string> {
  departmentId: string | null;
}

export type StoredEntry = NewEntry & { id: string; number?: string };
export type PostedEntry = StoredEntry & { number: string };
export type NumberedEntry = Entry & { number: string };

export const ENTRY_PREFIX = 'JE';

const SUMS_OF_ADDED = sql`
  select account_id, month, department_id, sum(debit) as debit, sum(credit) as credit
  from added group by 1, 2, 3`;

function searchText({ reference, sourceNumber, lines }: StoredEntry, places: number): string {
  const amounts = lines.map(({ debit, credit }) => sum([debit ?? 0, credit ?? 0]));
  const parts = new Set([
    reference,
    sourceNumber,
    ...lines.map(({ memo }) => memo),
    ...[totalsOf(lines).debit, ...amounts].map((amount) => fixed(amount, places)),
  ]);
  return [...parts].filter(Boolean).join(' ');
}

function addingHeaders(
  { org, member, now }: OrgContext,
  entries: readonly StoredEntry[],
  status: 'draft' | 'posted',
  numbers: RawBuilder<unknown> = sql`${entries.map(({ number }) => number)}::text[]`,
): RawBuilder<unknown> {
  const [postedBy, postedAt] = status === 'posted' ? [member.id, now] : [null, null];
  return sql`
    insert into journal_entries as stored (org_id, status, posted_by, posted_at, id, number, date,
      reference, source_type, source_kind, source_id, source_number, line_count, total, search)
    select ${org.id}, ${status}, ${postedBy}, ${postedAt}, id, number, date,
      reference, source_type, source_kind, source_id, source_number, line_count, total,
      lower(concat_ws(' ', number, search))
    from unnest(
      ${uncounted(entries.map(({ id }) => id))},
      ${numbers},
      ${entries.map(({ date }) => date)}::date[],
      ${entries.map(({ reference }) => reference)}::text[],
      ${entries.map(({ sourceType }) => sourceType ?? 'manual')}::entry_source_type[],
      ${entries.map(({ sourceKind }) => sourceKind)}::entry_source_kind[],
      ${entries.map(({ sourceId }) => sourceId)}::uuid[],
      ${entries.map(({ sourceNumber }) => sourceNumber)}::text[],
      ${entries.map(({ lines }) => lines.length)}::integer[],
      ${entries.map(({ lines }) => totalsOf(lines).debit.toFixed())}::numeric[],
      ${entries.map((entry) => searchText(entry, org.minorUnit))}::text[]
    ) as given (id, number, date, reference, source_type, source_kind, source_id, source_number,
      line_count, total, search)
    on conflict (org_id, id) do update set
      (status, posted_by, posted_at, number, date, reference, line_count, total, search, version) =
      (excluded.status, excluded.posted_by, excluded.posted_at, excluded.number, excluded.date,
        excluded.reference, excluded.line_count, excluded.total, excluded.search, stored.version + 1)`;
}

function givenLines(entries: readonly StoredEntry[]): RawBuilder<unknown> {
  const rows = entries.flatMap((entry) =>
    entry.lines.map((line, index) => ({ entry, line, index })),
  );
  const amount = (side: DecimalLike | null | undefined): string => String(side ?? 0);
  return sql`unnest(
    ${uncounted(rows.map(({ entry }) => entry.id))},
    ${rows.map(({ index }) => index + 1)}::integer[],
    ${rows.map(({ entry }) => entry.date)}::date[],
    ${rows.map(({ line }) => line.accountId)}::uuid[],
    ${rows.map(({ line }) => line.departmentId)}::uuid[],
    ${rows.map(({ line }) => line.supplierId)}::uuid[],
    ${rows.map(({ line }) => amount(line.debit))}::numeric[],
    ${rows.map(({ line }) => amount(line.credit))}::numeric[],
    ${rows.map(({ line }) => line.memo)}::text[]
  ) as given (entry_id, line_no, date, account_id, department_id, supplier_id, debit, credit, memo)`;
}

/** For a `with` clause: adds the entries, and names their `headers`, lines `added` and `sums`. */
function addingEntries(
  ctx: OrgContext,
  entries: readonly StoredEntry[],
  numbers?: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    headers as (${addingHeaders(ctx, entries, 'posted', numbers)} returning *), added as (
      insert into journal_lines (org_id, entry_id, line_no, date, account_id, department_id,
        supplier_id, debit, credit, memo)
      select ${ctx.org.id}, given.* from ${givenLines(entries)}
      returning *, date_trunc('month', date::timestamp)::date as month
    ), sums as (${SUMS_OF_ADDED})`;
}

function addingSums({ org }: OrgContext): RawBuilder<unknown> {
  return sql`
    insert into account_totals as kept (org_id, account_id, month, department_id, debit, credit)
    select ${org.id}, * from sums order by account_id, month, department_id
    on conflict (org_id, account_id, month, department_id) do update
    set debit = kept.debit + excluded.debit, credit = kept.credit + excluded.credit`;
}

/** Numbers and writes an entry in one statement, since other postings wait for its counter. */
export async function writePosted(ctx: OrgContext, entry: StoredEntry): Promise<NumberedEntry> {
  const { rows } = await sql<NumberedEntry>`
    with ${takingNumbers(ctx, ENTRY_PREFIX, entry.date, 1)},
      ${addingEntries(ctx, [entry], sql`array(table numbers)`)}, totalled as (${addingSums(ctx)})
    select ${entryColumns(sql`added`)}, null as reversal_id, null as reversal_number
    from headers e`.execute(ctx.db);
  return rows[0] as NumberedEntry;
}

/** Locks no total. The caller hands the sums to `addToTotals` before it commits. */
export async function writeWithoutTotals(
  ctx: OrgContext,
  entries: readonly PostedEntry[],
): Promise<MonthSum[]> {
  const { rows } =
    await sql<MonthSum>`with ${addingEntries(ctx, entries)} select * from sums`.execute(ctx.db);
  return rows;
}

export async function addToTotals(ctx: OrgContext, sums: readonly MonthSum[]): Promise<void> {
  await sql`
    with added (account_id, month, department_id, debit, credit) as (
      select * from unnest(
        ${sums.map(({ accountId }) => accountId)}::uuid[],
        ${sums.map(({ month }) => month)}::date[],
        ${sums.map(({ departmentId }) => departmentId)}::uuid[],
        ${sums.map(({ debit }) => debit)}::numeric[],
        ${sums.map(({ credit }) => credit)}::numeric[])
    ), sums as (${SUMS_OF_ADDED}) ${addingSums(ctx)}`.execute(ctx.db);
}

export async function clearDraftLines({ db, org }: OrgContext, entryId: string): Promise<void> {
  await db
    .deleteFrom('journalDraftLines')
    .where('orgId', '=', org.id)
    .where('entryId', '=', entryId)
    .execute();
}

export async function writeDraft(ctx: OrgContext, draft: StoredEntry): Promise<void> {
  await Promise.all([
    addingHeaders(ctx, [draft], 'draft').execute(ctx.db),
    sql`
      insert into journal_draft_lines
        (org_id, entry_id, line_no, account_id, department_id, debit, credit, memo)
      select ${ctx.org.id}, entry_id, line_no, account_id, department_id, debit, credit, memo
      from ${givenLines([draft])}`.execute(ctx.db),
  ]);
}
