import { readText } from './read-text';
import { readWorkbook } from './read-workbook';
import {
  asBuffer,
  isFilled,
  MAX_COLUMNS,
  type ReadingTask,
  type SheetsFile,
  type Unreadable,
} from './sheet';

const ZIP_SIGNATURE = '504b0304';
// Both .xls files and workbooks with a password begin so.
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';

/** Turns a file into rows of cells. It can take seconds, so it runs in a worker thread. */
export function readSheets(task: ReadingTask): SheetsFile | Unreadable {
  const bytes = asBuffer(task.bytes);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) return { cause: 'oldWorkbook' };
  let file: SheetsFile | Unreadable;
  try {
    file = signature === ZIP_SIGNATURE ? readWorkbook(bytes, task.maxRows) : readText(bytes, task);
  } catch {
    return { cause: 'notASpreadsheet' };
  }
  if ('cause' in file) return file;

  for (const { rows } of file.sheets) {
    rows.length = rows.findLastIndex(isFilled) + 1;
    if (rows.filter(isFilled).length > task.maxRows) return { cause: 'tooManyRows' };
    for (const row of rows) row.length = Math.min(row.length, MAX_COLUMNS);
  }
  return { ...file, sheets: file.sheets.filter(({ rows }) => rows.length > 0) };
}
