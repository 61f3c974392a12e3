import { decimal } from '@stewardry/contract';
import {
  entryAllows,
  entryChanges,
  type Entry,
  type EntryAction,
  type EntryChanges,
  type EntryInput,
} from '@stewardry/contract/books';
import { activityRow } from '#modules/institution';
import { checked, conflict, newId, nextVersion, writeAtCommit, type OrgContext } from '#platform';
import { getEntry } from './read-entry';
import { postEntry } from './post-entries';
import { vetEntries } from './vet-entries';
import { clearDraftLines, writeDraft, type NewEntry } from './write-entries';

async function post(ctx: OrgContext, entry: NewEntry): Promise<Entry> {
  const posted = await postEntry(ctx, entry);
  const { id, number, date, reference } = posted;
  const total = decimal(posted.total).toFixed();
  const details = {
    params: { number, total },
    link: `/journal/${id}`,
    after: { number, date, reference, total },
  };
  writeAtCommit(ctx.db, activityRow(ctx, 'books.log.posted', details));
  return posted;
}

async function keepAsDraft(ctx: OrgContext, { id = newId(), ...entry }: NewEntry): Promise<Entry> {
  await vetEntries(ctx, [entry], 'draft');
  await writeDraft(ctx, { ...entry, id });
  return getEntry(ctx, id);
}

export function saveEntry(
  ctx: OrgContext,
  { status, ...entry }: NewEntry & Pick<EntryInput, 'status'>,
): Promise<Entry> {
  return status === 'posted' ? post(ctx, entry) : keepAsDraft(ctx, entry);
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
