import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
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

export function workbook(sheets) {
  const named = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeExcelFile(named).toBuffer();
}

export function csvRows(bytes) {
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data;
}

export async function trialBalance(member) {
  const { rows } = await member.get('/reports/trial-balance?to=2099-12-31');
  return Object.fromEntries(rows.map(({ code, debit, credit }) => [code, `${debit}/${credit}`]));
}
