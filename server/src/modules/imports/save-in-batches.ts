import type { FieldProblem } from '@stewardry/contract';
import { sql } from 'kysely';
import { RowsRefused } from '#modules/books';
import { Refusal, type OrgContext } from '#platform';
import type { ImportRun } from './run';

const ROWS_IN_A_BATCH = 1000;
const MAX_REFUSALS_TRACED = 1000;

/** Something to save, and the spreadsheet rows that it was read from. */
export interface FromRows<Input> {
  rows: readonly number[];
  input: Input;
}

export interface Batching {
  rowsInABatch?: number;
  /** A preview undoes each batch at once, to free its locks, unless later batches rest on it. */
  interdependent?: boolean;
}

/** Runs a module's command. If it refuses, gives its reason and leaves the transaction usable. */
async function refusalOf(
  { db }: OrgContext,
  command: () => Promise<unknown>,
  undo: boolean,
): Promise<Refusal | undefined> {
  await sql`savepoint command`.execute(db);
  let refusal: Refusal | undefined;
  try {
    await command();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
  }
  if (refusal || undo) await sql`rollback to savepoint command`.execute(db);
  await sql`release savepoint command`.execute(db);
  return refusal;
}

/** Reports a problem on the row of the line that it names, or else on the first. */
export function reportOn(
  { findings }: ImportRun,
  rows: readonly number[],
  problem: FieldProblem,
): void {
  const line = Number(/lines\.(\d+)/.exec(problem.field)?.[1] ?? 0);
  findings.refused(rows[line] ?? rows[0], problem);
}

/**
 * Saves through a module's command. Where that refuses without saying which record is at fault,
 * the batch is halved until each refusal has its row.
 */
export async function saveInBatches<Input>(
  run: ImportRun,
  records: readonly FromRows<Input>[],
  save: (inputs: Input[]) => Promise<unknown>,
  { rowsInABatch = ROWS_IN_A_BATCH, interdependent = false }: Batching = {},
): Promise<void> {
  const undo = Boolean(run.options.dryRun) && !interdependent;
  let traced = 0;
  async function saveBatch(batch: readonly FromRows<Input>[]): Promise<void> {
    const refusal = await refusalOf(run.ctx, () => save(batch.map(({ input }) => input)), undo);
    if (!refusal) return;
    if (refusal instanceof RowsRefused) {
      for (const problem of refusal.problems)
        reportOn(run, batch[problem.index]?.rows ?? [], problem);
    } else if (batch.length === 1) {
      const { field = '', params = {} } = refusal.details;
      reportOn(run, batch[0]?.rows ?? [], { key: refusal.key, field, params });
      traced += 1;
    } else if (traced < MAX_REFUSALS_TRACED) {
      const half = Math.ceil(batch.length / 2);
      await saveBatch(batch.slice(0, half));
      await saveBatch(batch.slice(half));
    }
  }

  let batch: FromRows<Input>[] = [];
  let rowCount = 0;
  for (const record of records) {
    batch.push(record);
    rowCount += record.rows.length;
    if (rowCount < rowsInABatch && record !== records.at(-1)) continue;
    await saveBatch(batch);
    run.advance(rowCount);
    batch = [];
    rowCount = 0;
  }
}
