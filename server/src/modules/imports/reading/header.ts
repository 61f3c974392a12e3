/** A workbook's number cell is a number. Everything else is text. */
export type Cell = string | number;

/** Each field's usual column names, as `plainName` gives them, the most telling first. */
export type Vocabulary = Record<string, readonly string[]>;

export const HEADER_SEARCH_ROWS = 50;

/** A name without what varies between typists: case, accents, spacing, punctuation and "(USD)". */
export function plainName(name: Cell): string {
  return String(name)
    .slice(0, 200)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replaceAll('#', 'no')
    .replace(/[\p{M}ـ]/gu, '')
    .replace(/(^|\s)ال/g, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** For each field that a row names, the columns that bear its best name: one, unless it is repeated. */
export function matchColumns(row: readonly Cell[], vocabulary: Vocabulary): Map<string, number[]> {
  const titles = row.map(plainName);
  const match = new Map<string, number[]>();
  for (const [field, names] of Object.entries(vocabulary)) {
    const best = names.find((name) => titles.includes(name));
    const columns = titles.flatMap((title, column) => (title === best ? [column] : []));
    if (columns.length > 0) match.set(field, columns);
  }
  return match;
}

export interface Header {
  /** Counted from 1, and 0 where no row names the columns. */
  row: number;
  fieldCount: number;
}

/** The first of the rows that name the most fields. Titles may stand above it. */
export function findHeader(rows: readonly (readonly Cell[])[], vocabulary: Vocabulary): Header {
  let header: Header = { row: 0, fieldCount: 0 };
  let widestAbove = 0;
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
    const fieldCount = matchColumns(cells, vocabulary).size;
    const width = cells.filter((cell) => cell !== '').length;
    // One familiar word among rows like it is a record, such as an item called "Unit".
    const standsOut = fieldCount > 1 || width > widestAbove;
    if (standsOut && fieldCount > header.fieldCount) header = { row: index + 1, fieldCount };
    widestAbove = width === 0 ? 0 : Math.max(widestAbove, width);
  });
  return header;
}

/** A, B … Z, AA: a column as a spreadsheet shows it. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
