import { documentPage, documentTable, type DocumentFrame, type DocumentRow } from './document';
import type { Endpoint, ReplyOf } from './endpoint';
import { formatAmount, formatDay, formatPrice, formatQuantity } from './format';
import type { Html } from './html';
import type { Language } from './languages';
import { translate, type MessageKey, type MessageParams } from './messages';

export type CellKind = 'text' | 'day' | 'money' | 'price' | 'quantity';

export type Say = (key: MessageKey, params?: MessageParams) => string;

export interface ReportTable {
  subtitle?: string;
  columns: readonly { title: string; kind: CellKind }[];
  /** Cells hold plain values as the API gives them; the column's kind formats them. */
  rows: readonly DocumentRow[];
}

/** A report's one layout as a table, from which it is printed and exported. */
export interface Report<E extends Endpoint = Endpoint> {
  endpoint: E;
  title: MessageKey;
  tabulate(reply: ReplyOf<E>, say: Say): ReportTable;
}

function formatCell(value: string, kind: CellKind, language: Language, currency: string): string {
  if (kind === 'day') return formatDay(value, language);
  if (kind === 'money') return formatAmount(value, currency);
  if (kind === 'price') return formatPrice(value, currency);
  return kind === 'quantity' ? formatQuantity(value) : value;
}

export function reportDocument<E extends Endpoint>(
  report: Report<E>,
  reply: ReplyOf<E>,
  language: Language,
  institution: DocumentFrame['institution'] & { currency: string },
): Html {
  const { currency } = institution;
  const say: Say = (key, params) => translate(language, key, { currency, ...params });
  const { subtitle, columns, rows } = report.tabulate(reply, say);
  const table = documentTable(
    columns.map(({ title, kind }) => ({ title, figure: kind !== 'text' && kind !== 'day' })),
    rows.map((row) => ({
      ...row,
      cells: columns.map(({ kind }, index) => {
        const value = row.cells[index];
        return value ? formatCell(value, kind, language, currency) : null;
      }),
    })),
  );
  const hasMoney = columns.some(({ kind }) => kind === 'money');
  const caption = [subtitle, hasMoney && currency].filter(Boolean).join(' · ');
  return documentPage(
    { language, institution, title: say(report.title), subtitle: caption },
    table,
  );
}
