import { translate } from '@stewardry/contract';
import {
  entryAllows,
  firstOpenDayFrom,
  type BooksSettings,
  type Entry,
  type ReversalInput,
} from '@stewardry/contract/books';
import { logActivity } from '#modules/institution';
import { conflict, invalid, type OrgContext } from '#platform';
import { getEntry } from './read-entry';
import { postEntry } from './post-entries';
import { shareBooks } from './settings';

const WHY_NOT = {
  draft: 'books.draftNotReversible',
  posted: 'books.reversalIsFinal',
  reversed: 'books.alreadyReversed',
} as const;

function requireReversible(entry: Entry, { payablesAccountId }: BooksSettings): void {
  const { number, status, lines } = entry;
  if (!entryAllows(entry, 'reverse')) throw conflict(WHY_NOT[status], { number });
  // It would open a supplier's balance on an account that payments no longer reach.
  const owedOn = lines.filter(({ supplierId }) => supplierId).map(({ accountId }) => accountId);
  if (owedOn.length > 0 && !owedOn.some((id) => id === payablesAccountId)) {
    throw conflict('books.formerPayablesAccount', { number });
  }
}

/** Posts the entry's mirror image, and returns that. */
export async function reverseEntry(
  ctx: OrgContext,
  id: string,
  { date, reason }: ReversalInput = {},
): Promise<Entry> {
  const [original, settings] = await Promise.all([
    getEntry(ctx, id, { lock: true }),
    shareBooks(ctx),
  ]);
  requireReversible(original, settings);
  if (date && date < original.date) {
    throw invalid('date', 'books.reversalTooEarly', { date: original.date });
  }
  await ctx.db
    .updateTable('journalEntries')
    .set({ status: 'reversed' })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
  const { number } = original;
  const reversal = await postEntry(ctx, {
    date: date ?? firstOpenDayFrom(original.date, settings.lockedThrough),
    reference: reason ?? translate(ctx.language, 'books.reversalOf', { number }),
    sourceType: 'reversal',
    sourceId: id,
    sourceNumber: number,
    lines: original.lines.map((line) => ({ ...line, debit: line.credit, credit: line.debit })),
  });
  await logActivity(ctx, 'books.log.reversed', {
    params: { number, reversal: reversal.number },
    link: `/journal/${reversal.id}`,
    before: { status: 'posted' },
    after: { status: 'reversed', date: reversal.date, reason },
  });
  return getEntry(ctx, reversal.id);
}
