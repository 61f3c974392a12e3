// Posts a long file without holding up other postings. The first entries of each year are held
// back, and the rest are written ahead, under the numbers that they will get. Whoever posts
// meanwhile takes numbers from that room. Only then is the counter locked, for the held-back
// entries to take the numbers that are left.
import { fiscalYearOf, type Day } from '@stewardry/contract';
import { sql } from 'kysely';
import { comingNumbers, takeNumbers } from '#modules/institution';
import { newId, type OrgContext } from '#platform';
import { markUsed, type PostingAccount } from './claim-accounts';
import { asPosting } from './post-entries';
import { vetEntries } from './vet-entries';
import {
  addToTotals,
  ENTRY_PREFIX,
  writeWithoutTotals,
  type MonthSum,
  type NewEntry,
  type PostedEntry,
} from './write-entries';

const LINES_IN_A_BATCH = 1000;
const FIRST_ROOM = 500;
const ROOM_GROWTH = 8;

type OnWritten = (lineCount: number) => void;

interface YearUnderWay {
  day: Day;
  heldBack: NewEntry[];
  ahead: PostedEntry[];
  sums: MonthSum[];
}

function* batchesOf<Entry extends NewEntry>(entries: readonly Entry[]): Generator<Entry[]> {
  let batch: Entry[] = [];
  let lineCount = 0;
  for (const entry of entries) {
    batch.push(entry);
    lineCount += entry.lines.length;
    if (lineCount < LINES_IN_A_BATCH) continue;
    yield batch;
    batch = [];
    lineCount = 0;
  }
  if (batch.length > 0) yield batch;
}

/** Each year's entries in the order of their dates, which their ids and numbers then follow. */
function byYear({ org }: OrgContext, entries: readonly NewEntry[]): [NewEntry, ...NewEntry[]][] {
  const years = new Map<number, [NewEntry, ...NewEntry[]]>();
  const inOrder = entries.toSorted(
    (one, other) => Number(one.date > other.date) - Number(one.date < other.date),
  );
  for (const given of inOrder) {
    const entry = { ...given, id: newId() };
    const year = fiscalYearOf(entry.date, org.fiscalStartMonth);
    if (years.has(year)) years.get(year)?.push(entry);
    else years.set(year, [entry]);
  }
  return [...years.values()];
}

function withNumbers(entries: readonly NewEntry[], numbers: readonly string[]): PostedEntry[] {
  return entries.map((entry, index) => {
    const number = numbers[index];
    if (!number || !entry.id) throw new Error('An entry has no number or no id');
    return { ...entry, id: entry.id, number };
  });
}

async function write(
  ctx: OrgContext,
  entries: readonly PostedEntry[],
  onWritten: OnWritten,
): Promise<MonthSum[]> {
  const sums: MonthSum[][] = [];
  for (const batch of batchesOf(entries)) {
    sums.push(await writeWithoutTotals(ctx, batch));
    onWritten(batch.reduce((count, { lines }) => count + lines.length, 0));
  }
  return sums.flat();
}

async function writeAhead(
  ctx: OrgContext,
  entries: [NewEntry, ...NewEntry[]],
  leastRoom: number,
  onWritten: OnWritten,
): Promise<YearUnderWay> {
  const day = entries[0].date;
  // A ledger lists a day's lines as they were written, so the room ends with a day if it can.
  const lastDay = entries[leastRoom - 1]?.date;
  const restOfDay = entries.slice(leastRoom, 2 * leastRoom).filter(({ date }) => date === lastDay);
  const room = leastRoom + restOfDay.length;
  const numbers = await comingNumbers(ctx, ENTRY_PREFIX, day, entries.length);
  const ahead = withNumbers(entries.slice(room), numbers.slice(room));
  return { day, heldBack: entries.slice(0, room), ahead, sums: await write(ctx, ahead, onWritten) };
}

/** False if others have posted past the room, and so taken a number that was written ahead. */
async function complete(
  ctx: OrgContext,
  { day, heldBack, ahead, sums }: YearUnderWay,
  onWritten: OnWritten,
): Promise<boolean> {
  const written = new Set(ahead.map(({ number }) => number));
  const postings = ahead.map(asPosting);
  const taken = await takeNumbers(ctx, ENTRY_PREFIX, day, heldBack.length + ahead.length);
  const left = taken.filter((number) => !written.has(number));
  if (left.length > heldBack.length) return false;
  const last = withNumbers(heldBack, left);
  await addToTotals(ctx, sums.concat(await write(ctx, last, onWritten)));
  await ctx.services.hooks.afterPosting(ctx, postings.concat(last.map(asPosting)));
  return true;
}

/**
 * Posts all of the entries by the rules of `postEntry`, or throws `RowsRefused`.
 * Call `holdOffChartChanges` first, and commit soon after.
 */
export async function postManyEntries(
  ctx: OrgContext,
  entries: readonly NewEntry[],
  onWritten: OnWritten,
): Promise<void> {
  const accounts = new Map<string, PostingAccount>();
  for (const batch of batchesOf(entries)) {
    for (const account of await vetEntries(ctx, batch, 'posted')) accounts.set(account.id, account);
  }
  const years = byYear(ctx, entries);

  async function postLeaving(room: number): Promise<boolean> {
    const underWay: YearUnderWay[] = [];
    for (const year of years) underWay.push(await writeAhead(ctx, year, room, onWritten));
    // Each entry's check would otherwise run at the commit, under the counter's lock.
    await sql`set constraints posted_is_whole immediate`.execute(ctx.db);
    await sql`set constraints posted_is_whole deferred`.execute(ctx.db);
    await markUsed(ctx, accounts.values());
    for (const year of underWay) if (!(await complete(ctx, year, onWritten))) return false;
    return true;
  }

  await sql`savepoint before_posting`.execute(ctx.db);
  for (let room = FIRST_ROOM; !(await postLeaving(room)); room *= ROOM_GROWTH) {
    await sql`rollback to savepoint before_posting`.execute(ctx.db);
  }
}
