import { check, formatDay, formatMoney } from '@stewardry/contract';
import { entryInput, postingProblems, totalsOf, type EntryInput } from '@stewardry/contract/books';
import { holdOffChartChanges, postManyEntries, saveEntry, vetEntries } from '#modules/books';
import { paced } from '../pacing';
import type { ImportRun, Row } from '../run';
import { reportOn, saveInBatches, type FromRows } from '../save-in-batches';
import { groupIntoEntries, type EntryRows } from './journal-entries';
import { accountReference, departmentReference } from './references';

type ImportedEntry = EntryInput & { imported: boolean };

/** An entry needs a reference, and many files have only memos. */
function referenceOf({ say }: ImportRun, lines: EntryRows): string {
  const [{ memo, entry, row }] = lines;
  return (
    lines.find(({ reference }) => reference)?.reference ??
    entryInput.shape.reference.safeParse(memo).data ??
    say('imports.importedEntry', { number: entry ?? row })
  );
}

/**
 * What a supplier is owed comes from orders, which no file brings. A line tied to the supplier
 * would put its statement at odds with its balance, so the line keeps only the name.
 */
function memoOf({ supplier, memo }: Row): string | undefined {
  if (!supplier || memo?.includes(supplier)) return memo;
  const both = memo ? `${supplier}: ${memo}` : supplier;
  return entryInput.shape.lines.element.shape.memo.safeParse(both).data ?? memo;
}

/** Nothing is written until every entry has passed, and nothing at all in a preview. */
async function saveEntries(
  run: ImportRun,
  entries: readonly FromRows<ImportedEntry>[],
): Promise<void> {
  const { ctx, options, findings, advance } = run;
  const withStatus = (status: EntryInput['status']): FromRows<ImportedEntry>[] =>
    entries.filter(({ input }) => input.status === status);
  const trial = options.dryRun
    ? run
    : { ...run, options: { dryRun: true }, advance: () => undefined };
  if (!options.dryRun) await holdOffChartChanges(ctx);
  for (const status of ['posted', 'draft'] as const) {
    await saveInBatches(trial, withStatus(status), (inputs) => vetEntries(ctx, inputs, status));
  }
  if (options.dryRun || findings.problemCount > 0) return;

  for (const { input, rows } of withStatus('draft')) {
    await saveEntry(ctx, input);
    advance(rows.length);
  }
  const posted = withStatus('posted').map(({ input }) => input);
  await postManyEntries(ctx, posted, advance);
}

export async function importJournal(run: ImportRun, given: readonly Row[]): Promise<void> {
  const { ctx, findings, say } = run;
  const accountOf = await accountReference(run);
  const departmentOf = await departmentReference(run, given);
  const entries: FromRows<ImportedEntry>[] = [];
  if (given.some(({ supplier }) => supplier))
    findings.note({ field: 'supplier' }, 'imports.supplierInMemo');

  for await (const lines of paced(await groupIntoEntries(given))) {
    const rows = lines.map(({ row }) => row);
    const isFaulty = (): boolean => rows.some((row) => findings.isFaulty(row));
    const status = lines.some((line) => line.status === 'draft') ? 'draft' : 'posted';
    // Judged here too, so that an unknown account doesn't hide that its entry is out of balance.
    if (status === 'posted' && !isFaulty()) {
      for (const problem of postingProblems(lines)) reportOn(run, rows, problem);
    }
    const entry = {
      date: lines[0].date,
      reference: referenceOf(run, lines),
      status,
      lines: lines.map((line) => ({
        ...line,
        memo: memoOf(line),
        accountId: accountOf(line),
        departmentId: departmentOf(line),
      })),
    };
    const checked = check(entryInput, entry, ctx.org.minorUnit);
    if (!checked.ok) for (const problem of checked.problems) reportOn(run, rows, problem);
    if (!checked.ok || isFaulty()) continue;

    const input = { ...checked.value, imported: true };
    entries.push({ rows, input });
    findings.change('created', lines[0].row, () => ({
      title: input.reference,
      detail: [
        formatDay(input.date, ctx.language),
        formatMoney(totalsOf(input.lines).debit, ctx.org.currency),
        ...(status === 'draft' ? [say('imports.word.draft')] : []),
      ].join(' · '),
    }));
  }
  await saveEntries(run, entries);
}
