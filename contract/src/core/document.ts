// The one layout for what is printed or mailed as a document. Styles are inline, as mail needs.
import { html, type Html } from './html';
import type { Language } from './languages';

const INK = '#16241B';
const QUIET = '#55604F';
const GREEN = '#015023';
const CREAM = '#F5EFD3';
const RULE = '#DDD4AC';
// Dates, codes and document numbers are no longer than this.
const LONGEST_UNBROKEN = 16;

export interface DocumentFrame {
  language: Language;
  institution: { name: string; address: string | null };
  title: string;
  subtitle?: string;
}

export function documentPage(frame: DocumentFrame, content: Html): Html {
  const { language, institution, title, subtitle } = frame;
  return html`<!doctype html>
    <html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: 18mm 16mm;
          }
          tr {
            break-inside: avoid;
          }
        </style>
      </head>
      <body
        style="max-width:760px;margin:0 auto;padding:12px;color:${INK};font:13px/1.45 system-ui,sans-serif"
      >
        <div style="border-bottom:3px solid ${GREEN};padding-bottom:10px">
          <div style="font-size:16px;font-weight:700;color:${GREEN}">${institution.name}</div>
          <div style="color:${QUIET};white-space:pre-line"><bdi>${institution.address}</bdi></div>
        </div>
        <h1 style="font-size:22px;margin:18px 0 2px">${title}</h1>
        <p style="color:${QUIET};margin:0 0 16px">${subtitle}</p>
        ${content}
      </body>
    </html>`;
}

export interface DocumentFact {
  label: string;
  text: string;
}

// A table, since mail programs lay nothing else out side by side.
function sideBySide(blocks: readonly Html[]): Html {
  return html`<table
    role="presentation"
    style="width:100%;table-layout:fixed;border-collapse:collapse;margin-bottom:20px"
  >
    <tr>
      ${blocks.map((block) => html`<td style="vertical-align:top;padding:0;padding-inline-end:16px">${block}</td>`)}
    </tr>
  </table>`;
}

export function documentFacts(facts: readonly DocumentFact[]): Html {
  return sideBySide(
    facts.map(
      ({ label, text }) =>
        html`<strong>${label}</strong>
          <div style="white-space:pre-line;overflow-wrap:break-word"><bdi>${text}</bdi></div>`,
    ),
  );
}

/** A line to sign on for each name. */
export function documentSignatures(names: readonly string[]): Html {
  const style = `margin-top:56px;padding-top:4px;border-top:1px solid ${INK};color:${QUIET}`;
  return sideBySide(names.map((name) => html`<div style="${style}">${name}</div>`));
}

export interface DocumentColumn {
  title: string;
  figure?: boolean;
}

export interface DocumentRow {
  cells: readonly (string | null)[];
  kind?: 'heading' | 'total';
  depth?: number;
}

function cellStyle({ figure }: DocumentColumn): string {
  // On the right in Arabic too, so that the decimal points line up.
  const figures = 'text-align:right;white-space:nowrap;font-variant-numeric:tabular-nums';
  return `padding:5px 6px;vertical-align:top;${figure ? figures : 'text-align:start'}`;
}

function documentRow(columns: readonly DocumentColumn[], row: DocumentRow): Html {
  const rule = row.kind === 'total' ? `2px solid ${INK}` : `1px solid ${RULE}`;
  const cells = columns.map((column, index) => {
    const indent = index === 0 ? `;padding-inline-start:${6 + 14 * (row.depth ?? 0)}px` : '';
    const text = row.cells[index] ?? '';
    const wrap = text.length <= LONGEST_UNBROKEN ? ';white-space:nowrap' : '';
    return html`<td style="${cellStyle(column) + indent + wrap}"><bdi>${text}</bdi></td>`;
  });
  return html`<tr style="border-top:${rule};font-weight:${row.kind ? 700 : 400}">
    ${cells}
  </tr>`;
}

export function documentTable(
  columns: readonly DocumentColumn[],
  rows: readonly DocumentRow[],
): Html {
  return html`<table style="width:100%;border-collapse:collapse;margin-bottom:16px">
    <thead>
      <tr style="color:${GREEN};background:${CREAM}">
        ${columns.map((column) => html`<th style="${cellStyle(column)}">${column.title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => documentRow(columns, row))}
    </tbody>
  </table>`;
}
