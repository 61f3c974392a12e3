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

/**
 * The one way into the books: posts all of the entries, or throws `RowsRefused` with every
 * problem. The caller writes the activity log, in its own words.
 */
export async function postEntries(
  ctx: OrgContext,
  entries: readonly NewEntry[],
): Promise<PostedEntry[]> {
  if (entries.length === 0) return [];
  await markUsed(ctx, await vetEntries(ctx, entries, 'posted'));
  const posted = await numbered(ctx, entries);
  // The counter is locked from here on, so the hook's first statement travels behind the writes.
  await Promise.all([
    writePosted(ctx, posted),
    ctx.services.hooks.afterPosting(ctx, posted.map(asPosting)),
  ]);
  return posted;
}

export async function postEntry(ctx: OrgContext, entry: NewEntry): Promise<PostedEntry> {
  const [posted] = await postEntries(ctx, [entry]);
  if (!posted) throw new Error('An entry was neither posted nor refused');
  return posted;
}
