import type { DocumentRow, ReportTable } from '@stewardry/contract';

export type ExportColumn = ReportTable['columns'][number];

/** A table of any length, whose rows are fetched only as fast as they are written. */
export interface ExportTable {
  columns: readonly ExportColumn[];
  batches: AsyncIterable<readonly DocumentRow[]> | Iterable<readonly DocumentRow[]>;
}

export function holdsNumbers({ kind }: ExportColumn): boolean {
  return kind !== 'text' && kind !== 'day';
}
