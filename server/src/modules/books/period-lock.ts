import { plusDays, type Day, type FieldProblem } from '@stewardry/contract';
import { firstOpenDayFrom, type BooksSettings, type ReopenInput } from '@stewardry/contract/books';
import { logActivity } from '#modules/institution';
import { conflict, invalid, type OrgContext } from '#platform';
import { holdBooksAlone, shareBooks, storeSettings } from './settings';

export const CLOSING_PAGE = '/reports/closing';

export function lockProblem(
  field: string,
  day: Day,
  { lockedThrough }: BooksSettings,
): FieldProblem | undefined {
  if (firstOpenDayFrom(day, lockedThrough) === day) return undefined;
  return { field, key: 'books.dayLocked', params: { through: lockedThrough } };
}

/** Refuses a locked day on its field. An open one stays open until the transaction ends. */
export async function requireOpenDay(ctx: OrgContext, field: string, day: Day): Promise<void> {
  const problem = lockProblem(field, day, await shareBooks(ctx));
  if (problem) throw invalid(field, problem.key, problem.params);
}

/** `day`, or the first open day if it is locked. */
export async function firstOpenDay(ctx: OrgContext, day: Day): Promise<Day> {
  return firstOpenDayFrom(day, (await shareBooks(ctx)).lockedThrough);
}

export async function lockBooks(ctx: OrgContext, through: Day): Promise<BooksSettings> {
  if (through >= ctx.today) throw invalid('through', 'books.lockNotPast');
  const before = await holdBooksAlone(ctx);
  if (before.lockedThrough && through <= before.lockedThrough) {
    throw invalid('through', 'books.alreadyLocked', { through: before.lockedThrough });
  }
  await storeSettings(ctx, { lockedThrough: through });
  const after = { ...before, lockedThrough: through };
  const details = { params: { through }, link: CLOSING_PAGE, before, after };
  await logActivity(ctx, 'books.log.locked', details);
  return after;
}

export async function reopenBooks(
  ctx: OrgContext,
  { from = null, reason }: ReopenInput,
): Promise<BooksSettings> {
  const before = await holdBooksAlone(ctx);
  if (!before.lockedThrough) throw conflict('books.notLocked');
  if (from && from > before.lockedThrough) {
    throw invalid('from', 'books.alreadyOpen', { through: before.lockedThrough });
  }
  const lockedThrough = from ? plusDays(from, -1) : null;
  await storeSettings(ctx, { lockedThrough });
  const after = { ...before, lockedThrough };
  const details = { params: { from, reason }, link: CLOSING_PAGE, before, after };
  await logActivity(ctx, from ? 'books.log.reopened' : 'books.log.reopenedAll', details);
  return after;
}
