import { takeNumber } from '#modules/institution';
import { newId, type OrgContext, type Posting } from '#platform';
import { markUsed } from './claim-accounts';
import { vetEntries } from './vet-entries';
import { writePosted, type NewEntry, type PostedEntry } from './write-entries';

export const ENTRY_PREFIX = 'JE';

export function asPosting({ id, date, sourceType, sourceId = null, lines }: PostedEntry): Posting {
  return {
    entryId: id,
    date,
    reversesId: sourceType === 'reversal' ? sourceId : null,
    accountIds: [...new Set(lines.map(({ accountId }) => accountId))],
  };
}

/**
 * Posts the entry, or throws `RowsRefused` with every problem. The caller writes the activity log.
 * Other postings wait for this one's number, so the hook and `next` travel in the writes' round trip.
 */
export async function postEntryThen<Result>(
  ctx: OrgContext,
  entry: NewEntry,
  next: (posted: PostedEntry) => Result | Promise<Result>,
): Promise<Result> {
  await markUsed(ctx, await vetEntries(ctx, [entry], 'posted'));
  const number = await takeNumber(ctx, ENTRY_PREFIX, entry.date);
  const posted = { ...entry, id: entry.id ?? newId(), number };
  const [, , result] = await Promise.all([
    writePosted(ctx, [posted]),
    ctx.services.hooks.afterPosting(ctx, [asPosting(posted)]),
    next(posted),
  ]);
  return result;
}

export function postEntry(ctx: OrgContext, entry: NewEntry): Promise<PostedEntry> {
  return postEntryThen(ctx, entry, (posted) => posted);
}
