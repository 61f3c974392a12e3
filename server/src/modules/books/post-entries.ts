import { fiscalYearOf, fiscalYearRange } from '@stewardry/contract';
import { takeNumbers } from '#modules/institution';
import { newId, type OrgContext, type Posting } from '#platform';
import { markUsed } from './claim-accounts';
import { vetEntries } from './vet-entries';
import { writePosted, type NewEntry, type PostedEntry } from './write-entries';

export const ENTRY_PREFIX = 'JE';

async function numbered(ctx: OrgContext, entries: readonly NewEntry[]): Promise<PostedEntry[]> {
  const { fiscalStartMonth } = ctx.org;
  const yearOf = ({ date }: NewEntry): number => fiscalYearOf(date, fiscalStartMonth);
  const numbersLeft = new Map<number, string[]>();
  for (const year of [...new Set(entries.map(yearOf))].sort()) {
    const count = entries.filter((entry) => yearOf(entry) === year).length;
    const { from } = fiscalYearRange(year, fiscalStartMonth);
    numbersLeft.set(year, (await takeNumbers(ctx, ENTRY_PREFIX, from, count)).reverse());
  }
  return entries.map((entry) => {
    const number = numbersLeft.get(yearOf(entry))?.pop();
    if (!number) throw new Error('The counter gave too few numbers');
    return { ...entry, id: entry.id ?? newId(), number };
  });
}

function asPosting({ id, date, sourceType, sourceId = null, lines }: PostedEntry): Posting {
  return {
    entryId: id,
    date,
    reversesId: sourceType === 'reversal' ? sourceId : null,
    accountIds: [...new Set(lines.map(({ accountId }) => accountId))],
  };
}

async function admit(ctx: OrgContext, entries: readonly NewEntry[]): Promise<PostedEntry[]> {
  await markUsed(ctx, await vetEntries(ctx, entries, 'posted'));
  return numbered(ctx, entries);
}

// The counter is locked by now, so the hook's first statement travels behind the writes.
function enter(ctx: OrgContext, posted: readonly PostedEntry[]): Promise<unknown> {
  return Promise.all([
    writePosted(ctx, posted),
    ctx.services.hooks.afterPosting(ctx, posted.map(asPosting)),
  ]);
}

/**
 * The one way into the books: posts all of the entries, or throws `RowsRefused` with every
 * problem. The caller writes the activity log, in its own words.
 */
export async function postEntries(
  ctx: OrgContext,
  entries: readonly NewEntry[],
): Promise<PostedEntry[]> {
  if (entries.length === 0) return [];
  const posted = await admit(ctx, entries);
  await enter(ctx, posted);
  return posted;
}

/** Other postings wait for this one's number, so `next` travels in the writes' own round trip. */
export async function postEntryThen<Result>(
  ctx: OrgContext,
  entry: NewEntry,
  next: (posted: PostedEntry) => Result | Promise<Result>,
): Promise<Result> {
  const [posted] = await admit(ctx, [entry]);
  if (!posted) throw new Error('An entry was neither posted nor refused');
  const [, result] = await Promise.all([enter(ctx, [posted]), next(posted)]);
  return result;
}

export function postEntry(ctx: OrgContext, entry: NewEntry): Promise<PostedEntry> {
  return postEntryThen(ctx, entry, (posted) => posted);
}
