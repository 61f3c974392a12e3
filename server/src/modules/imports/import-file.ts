import { dayIn } from '@stewardry/contract';
import type {
  ImportKind,
  ImportLayout,
  ImportOptions,
  ImportRefusal,
  ImportResult,
} from '@stewardry/contract/imports';
import { sql } from 'kysely';
import { logActivity } from '#modules/institution';
import { conflict, Refusal, type OrgContext } from '#platform';
import { Findings } from './findings';
import { IMPORTERS } from './kinds';
import type { Progress } from './progress';
import { readRows } from './reading/rows';
import type { SheetsFile } from './reading/sheet';
import { checkTable, columnTitles, findTable, layoutOf } from './reading/table';
import { rememberFile } from './repeats';
import { sayFor, type ImportRun } from './run';

export function refuseFile(
  { problems, problemCount, notes }: Findings,
  layout: ImportLayout | null,
): Refusal {
  const extra: ImportRefusal = { problems, problemCount, notes, layout };
  const params = { count: problemCount, first: problems[0]?.message ?? '' };
  return new Refusal(422, 'imports.hasProblems', { field: 'file', params, extra });
}

/** Imports all of a file or none. A dry run passes the same checks, and is undone. */
export async function importFile(
  ctx: OrgContext,
  { kind, options, file }: { kind: ImportKind; options: ImportOptions; file: SheetsFile },
  progress: Progress,
): Promise<ImportResult> {
  const say = sayFor(ctx);
  const table = findTable(file, kind, options);
  const findings = new Findings(say, columnTitles(table, kind), table.headerRow || 1);
  const advance = (rowCount: number): void => {
    progress.done = Math.min(progress.done + rowCount, progress.total);
  };
  const run: ImportRun = { ctx, kind, options, say, findings, advance };
  checkTable(run, table);
  if (findings.problemCount > 0) throw refuseFile(findings, layoutOf(table));

  const { rows, questions } = await readRows(run, table);
  const layout = { ...layoutOf(table), questions };
  if (layout.encoding && !options.encoding) {
    findings.note({}, 'imports.encodingJudged', { encoding: layout.encoding });
  }
  Object.assign(progress, { done: 0, total: rows.length });

  // An institution's imports take turns, so that each sees what the one before it created.
  const turn = sql`select pg_advisory_xact_lock(hashtextextended(${`imports ${ctx.org.id}`}, 0))`;
  if (!options.dryRun) await turn.execute(ctx.db);
  await sql`savepoint before_import`.execute(ctx.db);
  const importedBefore = await rememberFile(run, rows);
  if (importedBefore && !options.dryRun && !options.again) {
    throw conflict('imports.importedBefore', {
      date: dayIn(ctx.org.timeZone, new Date(importedBefore)),
    });
  }
  await IMPORTERS[kind](run, rows);
  if (findings.problemCount > 0) throw refuseFile(findings, layout);

  const { counts, changes, notes } = findings;
  await logActivity(ctx, 'imports.log.imported', {
    params: { kind: `imports.file.${kind}`, ...counts },
  });
  if (options.dryRun) await sql`rollback to savepoint before_import`.execute(ctx.db);
  return {
    ...counts,
    changes: changes.toSorted((one, other) => one.row - other.row),
    notes,
    importedBefore,
    layout,
  };
}
