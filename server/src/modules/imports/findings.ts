import type { FieldProblem, MessageKey, MessageParams, Say } from '@stewardry/contract';
import {
  isFillable,
  type ImportChange,
  type ImportField,
  type ImportRemark,
} from '@stewardry/contract/imports';

const MAX_LISTED = 10_000;
const MAX_CHANGES_SHOWN = 50;
const MAX_QUOTED_LENGTH = 80;

/** Where something was found. Without a row it concerns a whole column, or the whole file. */
export interface Place {
  row?: number;
  field?: ImportField;
}

/** A cell as a message quotes it. */
export function quoted(cell: string | number): string {
  const text = String(cell);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** The column behind a field as the API names it: `lines.0.accountId` is filled from `account`. */
export function fieldNamed(path: string): string {
  return path.replace(/^.*\.|(Id|Code)$/g, '').replace(/^item$/, 'sku');
}

function byRow(remarks: readonly ImportRemark[]): ImportRemark[] {
  return remarks.toSorted((one, other) => (one.row ?? 0) - (other.row ?? 0));
}

/** What an import has found so far: problems, which stop it, notes, and what it changes. */
export class Findings {
  readonly counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
  readonly changes: ImportChange[] = [];
  problemCount = 0;
  private readonly problemList: ImportRemark[] = [];
  private readonly noteList: ImportRemark[] = [];
  private readonly faultyPlaces = new Set<string>();
  private readonly faultyRows = new Set<number | undefined>();

  constructor(
    private readonly say: Say,
    /** Each field's column as the file calls it, and null where the file has none. */
    private readonly columnTitles: ReadonlyMap<ImportField, string | null>,
    private readonly headerRow = 1,
  ) {}

  get problems(): ImportRemark[] {
    return byRow(this.problemList);
  }

  get notes(): ImportRemark[] {
    return byRow(this.noteList);
  }

  /** Only a cell's first problem is kept: the others follow from it. */
  problem(place: Place, key: MessageKey, params?: MessageParams): void {
    const name = `${place.row}:${place.field ?? key}`;
    if (this.faultyPlaces.has(name)) return;
    this.faultyPlaces.add(name);
    this.faultyRows.add(place.row);
    this.problemCount += 1;
    this.list(this.problemList, place, key, params);
  }

  /** This cell has the same problem as one already reported, and one answer will settle both. */
  awaitAnswer({ row, field }: Required<Place>): void {
    this.faultyPlaces.add(`${row}:${field}`);
    this.faultyRows.add(row);
  }

  /** A value is needed here. Where the whole column is absent, that is said once. */
  missing({ row, field }: Place & { field: ImportField }): void {
    this.faultyRows.add(row);
    if (this.columnTitles.get(field)) return this.problem({ row, field }, 'imports.blankCell');
    if (this.faultyPlaces.has(`${row}:${field}`)) return;
    const key = isFillable(field) ? 'imports.missingFillable' : 'imports.missingColumn';
    this.problem({ row: this.headerRow, field }, key, { name: `imports.column.${field}` });
  }

  /** A problem that a module's own schema or command found, on a field as the API names it. */
  refused(row: number | undefined, { field: path, key, params }: FieldProblem): void {
    const field = [...this.columnTitles.keys()].find((known) => known === fieldNamed(path));
    if (field && key === 'common.required') this.missing({ row, field });
    else this.problem({ row, field }, key, params);
  }

  isFaulty(row: number): boolean {
    return this.faultyRows.has(row);
  }

  note(place: Place, key: MessageKey, params?: MessageParams): void {
    this.list(this.noteList, place, key, params);
  }

  skip(row: number, key: MessageKey, params?: MessageParams): void {
    this.counts.skipped += 1;
    this.note({ row }, key, params);
  }

  /** `describe` is called only for the few changes that a preview shows. */
  change(
    action: ImportChange['action'],
    row: number,
    describe: () => Pick<ImportChange, 'title' | 'detail'>,
  ): void {
    this.counts[action] += 1;
    if (this.counts[action] <= MAX_CHANGES_SHOWN) this.changes.push({ action, row, ...describe() });
  }

  private list(
    remarks: ImportRemark[],
    { row, field }: Place,
    key: MessageKey,
    params?: MessageParams,
  ): void {
    if (remarks.length === MAX_LISTED) return;
    const column = field && (this.columnTitles.get(field) ?? this.say(`imports.column.${field}`));
    remarks.push({ row: row ?? null, column: column ?? null, message: this.say(key, params) });
  }
}
