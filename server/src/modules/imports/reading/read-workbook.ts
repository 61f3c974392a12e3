import { read } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { asBuffer, type SheetsFile, type Unreadable } from './sheet';
import { cellsOf } from './workbook-cells';

const MAX_UNPACKED_BYTES = 160 * 1024 * 1024;
const XML_PART = /\.(xml|rels|vml)$/i;
const ROW_END = Buffer.from('row>');
const ENDS_A_VALUE = /<\/(?:\w+:)?(?:v|is)>/;

function hasMoreRows(xml: Buffer, limit: number): boolean {
  let filledRows = 0;
  for (let start = 0, end; (end = xml.indexOf(ROW_END, start)) >= 0; start = end + 1) {
    if (ENDS_A_VALUE.test(xml.toString('latin1', start, end))) filledRows += 1;
    if (filledRows > limit) return true;
  }
  return false;
}

/** The workbook without its pictures, once it is known to be within the limits. */
function withinLimits(bytes: Buffer, maxRows: number): Uint8Array | Unreadable {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      return unpackedBytes <= MAX_UNPACKED_BYTES && XML_PART.test(name);
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) return { cause: 'unpacksTooLarge' };
  const sheets = Object.entries(parts).filter(([name]) => name.includes('worksheets/'));
  if (sheets.length === 0) return { cause: 'notASpreadsheet' };
  const isTooLong = sheets.some(([, xml]) => hasMoreRows(asBuffer(xml), maxRows));
  return isTooLong ? { cause: 'tooManyRows' } : zipSync(parts, { level: 0 });
}

export function readWorkbook(bytes: Buffer, maxRows: number): SheetsFile | Unreadable {
  const checked = withinLimits(bytes, maxRows);
  if ('cause' in checked) return checked;
  const { SheetNames, Sheets, Workbook } = read(asBuffer(checked), {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    sheetStubs: true,
  });
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  const sheets = SheetNames.flatMap((name, index) => {
    const sheet = Sheets[name];
    return sheet && !Workbook?.Sheets?.[index]?.Hidden ? { name, ...cellsOf(sheet, date1904) } : [];
  });
  return { sheets };
}
