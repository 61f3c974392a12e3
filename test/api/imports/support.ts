import { read, utils } from '@e965/xlsx';
import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { createInstitution } from '../../support/institution';

export const CHART = `code,name,type,parent_code
1010,Bank,asset,
4000,Fees,income,
4010,Fees,income,4000
5400,Utilities,expense,`;

export function sendFile(member, kind, content, query = {}, headers = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return member.try.post(`/imports/${kind}?${new URLSearchParams(query)}`, form, headers);
}

export async function imported(member, kind, content, query = {}) {
  const { status, body } = await sendFile(member, kind, content, query);
  if (status !== 200)
    throw new Error(`${kind}: ${status} ${JSON.stringify(body.problems ?? body)}`);
  return body;
}

export async function withChart(server, settings = {}) {
  const institution = await createInstitution(server, settings);
  await imported(institution.admin, 'accounts', CHART);
  return institution;
}

export const places = (remarks) => remarks.map(({ row, column }) => [row, column]);

/** Each sheet is its rows, or a whole description. The import reads with another library. */
export function workbook(sheets, options = {}) {
  const named = Object.entries(sheets).map(([name, sheet]) =>
    Object.assign({ name }, Array.isArray(sheet) ? { rows: sheet } : sheet),
  );
  return writeXlsx({ sheets: named, ...options });
}

/** The first sheet, by another library than the export's. */
export function workbookRows(bytes) {
  const { Sheets, SheetNames } = read(bytes, { cellDates: true });
  const options = { header: 1, defval: null, UTC: true };
  return utils.sheet_to_json<unknown[]>(Sheets[SheetNames[0]], options);
}

export function csvRows(bytes) {
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data;
}

export async function trialBalance(member) {
  const { rows } = await member.get('/reports/trial-balance?to=2099-12-31');
  return Object.fromEntries(rows.map(({ code, debit, credit }) => [code, `${debit}/${credit}`]));
}
