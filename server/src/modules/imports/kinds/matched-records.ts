import { check } from '@stewardry/contract';
import { IMPORTS, type ImportField } from '@stewardry/contract/imports';
import type * as z from 'zod';
import { fieldNamed, quoted } from '../findings';
import { paced } from '../pacing';
import type { ImportRun, Row } from '../run';
import { saveInBatches, type Batching, type FromRows } from '../save-in-batches';
import { describeRow } from './preview';

/** How rows become records that are created, or changed where they exist already. */
interface Matching<Input extends object> {
  schema: z.ZodType<Input>;
  /** The columns that name a record in the preview. */
  titleFields: readonly ImportField[];
  /** The stored record, in the shape that `schema` takes. */
  find: (row: Row) => { id: string } | undefined;
  /** What differs from the row's own cells, such as ids in place of names. */
  convert?: (row: Row) => object;
}

interface Plan<Input> {
  creations: FromRows<Input>[];
  updates: FromRows<{ id: string; changes: Partial<Input>; whole: Input }>[];
}

interface Commands<Input> extends Batching {
  create: (inputs: Input[]) => Promise<unknown>;
  update: (edits: (Partial<Input> & { id: string })[]) => Promise<unknown>;
}

export function flagIn(cell: string | undefined): boolean | undefined {
  return cell === undefined ? undefined : cell === 'yes';
}

/** Codes, SKUs, numbers and names match without regard to case. */
export function keyFor(text: string | null | undefined): string {
  return text?.normalize().toLowerCase() ?? '';
}

export function indexBy<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string | null | undefined,
): Map<string, Item> {
  const index = new Map(items.map((item) => [keyFor(textOf(item)), item]));
  index.delete('');
  return index;
}

/**
 * Drops a row that only repeats an earlier one, and reports one that contradicts it. Two equal
 * amounts may be meant to add up, so those are reported too.
 */
export async function withoutRepeats(
  { kind, findings }: ImportRun,
  rows: readonly Row[],
  keyField: ImportField,
  keyOf = (row: Row): string => keyFor(row[keyField]),
): Promise<Row[]> {
  const firstRows = new Map<string, Row>();
  const kept: Row[] = [];
  for await (const row of paced(rows)) {
    const first = row[keyField] ? firstRows.get(keyOf(row)) : undefined;
    if (!first) {
      firstRows.set(keyOf(row), row);
      kept.push(row);
    } else if (IMPORTS[kind].fields.every((field) => row[field] === first[field]) && !row.amount) {
      findings.skip(row.row, 'imports.repeatedRow', { other: first.row });
    } else {
      const params = { cell: quoted(row[keyField] ?? ''), other: first.row };
      findings.problem({ row: row.row, field: keyField }, 'imports.repeatedKey', params);
    }
  }
  return kept;
}

/** Checks rows by a module's own schema, and sorts out the new and the changed. A blank cell changes nothing. */
export async function planChanges<Input extends object>(
  run: ImportRun,
  rows: readonly Row[],
  { schema, titleFields, find, convert }: Matching<Input>,
): Promise<Plan<Input>> {
  const { ctx, findings } = run;
  const [keyField] = IMPORTS[run.kind].required;
  const plan: Plan<Input> = { creations: [], updates: [] };

  for await (const row of paced(rows)) {
    const stored = find(row);
    const cells = Object.entries({ ...row, ...convert?.(row) });
    const given = Object.fromEntries(cells.filter(([, value]) => value !== undefined));
    // A code typed in another case finds its record, and doesn't rename it.
    if (
      stored &&
      keyFor(row[keyField]) === keyFor(Reflect.get(stored, keyField) as string | undefined)
    )
      delete given[keyField];
    const checked = check(schema, { ...stored, ...given }, ctx.org.minorUnit);
    if (!checked.ok) for (const problem of checked.problems) findings.refused(row.row, problem);
    if (!checked.ok || findings.isFaulty(row.row)) continue;

    if (!stored) {
      plan.creations.push({ rows: [row.row], input: checked.value });
      findings.change('created', row.row, () => describeRow(run, row, titleFields));
      continue;
    }
    const before = new Map<string, unknown>(Object.entries(schema.safeParse(stored).data ?? {}));
    const changed = Object.entries(checked.value).filter(
      ([name, value]) => value !== before.get(name),
    );
    if (changed.length === 0) {
      findings.counts.unchanged += 1;
      run.advance(1);
      continue;
    }
    const changes = Object.fromEntries(changed) as Partial<Input>;
    plan.updates.push({ rows: [row.row], input: { id: stored.id, changes, whole: checked.value } });
    findings.change('updated', row.row, () =>
      describeRow(run, row, titleFields, (field) =>
        changed.some(([name]) => fieldNamed(name) === field),
      ),
    );
  }
  return plan;
}

/** For a command that itself tells new records from stored ones. */
export function wholeRecords<Input>({ creations, updates }: Plan<Input>): FromRows<Input>[] {
  return [...creations, ...updates.map(({ rows, input }) => ({ rows, input: input.whole }))];
}

export async function saveMatched<Input extends object>(
  run: ImportRun,
  rows: readonly Row[],
  { create, update, interdependent, ...matching }: Matching<Input> & Commands<Input>,
): Promise<void> {
  const { creations, updates } = await planChanges(run, rows, matching);
  await saveInBatches(
    run,
    updates,
    (inputs) => update(inputs.map(({ id, changes }) => ({ ...changes, id }))),
    { interdependent },
  );
  await saveInBatches(run, creations, create, { interdependent });
}
