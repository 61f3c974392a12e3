import { newId, type OrgContext, type Posting } from '#platform';
import { markUsed } from './claim-accounts';
import { vetEntries } from './vet-entries';
import { writePosted, type NewEntry, type NumberedEntry, type StoredEntry } from './write-entries';

export function asPosting({ id, date, sourceType, sourceId = null, lines }: StoredEntry): Posting {
  return {
    entryId: id,
    date,
    reversesId: sourceType === 'reversal' ? sourceId : null,
    accountIds: [...new Set(lines.map(({ accountId }) => accountId))],
  };
}

/** Posts the entry, or throws `RowsRefused` with every problem. The caller writes the activity log. */
export async function postEntry(ctx: OrgContext, given: NewEntry): Promise<NumberedEntry> {
  const entry = { ...given, id: given.id ?? newId() };
  await markUsed(ctx, await vetEntries(ctx, [entry], 'posted'));
  // The hook's first statement travels behind the write, so the counter is held no longer for it.
  const [posted] = await Promise.all([
    writePosted(ctx, entry),
    ctx.services.hooks.afterPosting(ctx, [asPosting(entry)]),
  ]);
  return posted;
}
