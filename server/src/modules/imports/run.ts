import { translate, type Say } from '@stewardry/contract';
import type { ImportField, ImportKind, ImportOptions } from '@stewardry/contract/imports';
import type { OrgContext } from '#platform';
import type { Findings } from './findings';

/** A record's row number in the spreadsheet, and its filled cells. */
export type Row = { row: number } & Partial<Record<ImportField, string>>;

/** One import under way. */
export interface ImportRun {
  ctx: OrgContext;
  kind: ImportKind;
  options: ImportOptions;
  say: Say;
  findings: Findings;
  /** Reports that so many more rows have been saved. */
  advance: (rowCount: number) => void;
}

/** Checks a kind's rows and saves the sound ones. The caller undoes it all if any has a problem. */
export type Importer = (run: ImportRun, rows: readonly Row[]) => Promise<void>;

export function sayFor({ language, org }: OrgContext): Say {
  return (key, params) => translate(language, key, { currency: org.currency, ...params });
}
