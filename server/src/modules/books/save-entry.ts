import {
  entryAllows,
  entryChanges,
  totalsOf,
  type Entry,
  type EntryAction,
  type EntryChanges,
  type EntryInput,
} from '@stewardry/contract/books';
import { logActivity } from '#modules/institution';
import { checked, conflict, newId, nextVersion, type OrgContext } from '#platform';
import { getEntry } from './journal';
import { postEntryThen } from './post-entries';
import { vetEntries } from './vet-entries';
import { clearDraftLines, writeDraft, type NewEntry, type PostedEntry } from './write-entries';

async function logAndRead(
  ctx: OrgContext,
  { id, number, date, reference, lines }: PostedEntry,
): Promise<Entry> {
  const total = totalsOf(lines).debit.toFixed();
  const [posted] = await Promise.all([
    getEntry(ctx, id),
    logActivity(ctx, 'books.log.posted', {
      params: { number, total },
      link: `/journal/${id}`,
      after: { number, date, reference, total },
    }),
  ]);
  return posted;
}

async function keepAsDraft(ctx: OrgContext, { id = newId(), ...entry }: NewEntry): Promise<Entry> {
  await vetEntries(ctx, [entry], 'draft');
  await writeDraft(ctx, { ...entry, id, number: null });
  return getEntry(ctx, id);
}

export function saveEntry(
  ctx: OrgContext,
  { status, ...entry }: NewEntry & Pick<EntryInput, 'status'>,
): Promise<Entry> {
  return status === 'posted'
    ? postEntryThen(ctx, entry, (posted) => logAndRead(ctx, posted))
    : keepAsDraft(ctx, entry);
}

async function lockDraft(ctx: OrgContext, id: string, action: EntryAction): Promise<Entry> {
  const entry = await getEntry(ctx, id, { lock: true });
  if (!entryAllows(entry, action)) throw conflict('books.notADraft', { number: entry.number });
  return entry;
}

export async function reviseDraft(
  ctx: OrgContext,
  id: string,
  changes: EntryChanges,
): Promise<Entry> {
  const draft = await lockDraft(ctx, id, changes.status === 'posted' ? 'post' : 'edit');
  nextVersion(draft, changes.version);
  const { date = draft.date, reference = draft.reference, lines = draft.lines, status } = changes;
  // The draft may have been saved in an earlier currency, with more places.
  if (!changes.lines) checked(entryChanges, { lines }, ctx.org.minorUnit, 422);
  await clearDraftLines(ctx, id);
  return saveEntry(ctx, { id, date, reference, lines, status });
}

export async function deleteDraft(ctx: OrgContext, id: string): Promise<void> {
  await lockDraft(ctx, id, 'remove');
  await ctx.db
    .deleteFrom('journalEntries')
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
}
