import {
  documentPage,
  documentTable,
  formatAmount,
  formatDay,
  formatPrice,
  formatQuantity,
  html,
  translate,
  type DocumentColumn,
  type DocumentFrame,
  type DocumentRow,
  type Html,
  type Language,
  type Report,
  type Say,
} from '../core';
import type { OrderSummary } from './orders';
import { receiptsApi } from './receipts';
import { orderStage } from './rules';

type Buyer = DocumentFrame['institution'] & { currency: string };

interface OrderContent {
  title: string;
  subtitle: string;
  facts: { label: string; text: string }[];
  columns: DocumentColumn[];
  rows: DocumentRow[];
}

function orderContent(order: OrderSummary, language: Language, { currency }: Buyer): OrderContent {
  const say: Say = (key, params) => translate(language, key, { currency, ...params });
  const fact = (label: string, ...lines: (string | null)[]): OrderContent['facts'][number] => ({
    label,
    text: lines.filter(Boolean).join('\n'),
  });
  const standing =
    orderStage(order) === 'cancelled' ? 'cancelled' : order.sentOn ? 'dated' : 'draft';
  const lines = order.lines.map(({ itemName, sku, qty, unit, unitPrice, value }) => ({
    cells: [
      itemName,
      sku,
      `${formatQuantity(qty)} ${unit}`,
      formatPrice(unitPrice, currency),
      formatAmount(value, currency),
    ],
  }));
  const total = [
    say('purchases.document.total'),
    null,
    null,
    null,
    formatAmount(order.total, currency),
  ];
  return {
    title: say('purchases.document.title', { number: order.number }),
    subtitle: say(`purchases.document.${standing}`, { date: order.sentOn }),
    facts: [
      fact(say('purchases.document.supplier'), order.supplierName, order.supplierAddress),
      fact(say('purchases.document.deliverTo'), order.warehouseName, order.warehouseLocation),
      fact(
        say('purchases.document.deliverBy'),
        order.dueDate && formatDay(order.dueDate, language),
      ),
      fact(say('purchases.document.note'), order.note),
    ].filter(({ text }) => text),
    columns: [
      { title: say('purchases.document.item') },
      { title: say('purchases.document.sku') },
      { title: say('purchases.document.quantity'), figure: true },
      { title: say('purchases.document.price'), figure: true },
      { title: say('purchases.document.value'), figure: true },
    ],
    rows: [...lines, { kind: 'total', cells: total }],
  };
}

/** An order as it is mailed, printed and saved as a PDF. */
export function orderDocument(order: OrderSummary, language: Language, institution: Buyer): Html {
  const { title, subtitle, facts, columns, rows } = orderContent(order, language, institution);
  const blocks = facts.map(
    ({ label, text }) =>
      html`<td style="vertical-align:top;padding:0 6px">
        <strong>${label}</strong>
        <div style="white-space:pre-line">${text}</div>
      </td>`,
  );
  return documentPage(
    { language, institution, title, subtitle },
    html`<table style="width:100%;table-layout:fixed;border-collapse:collapse;margin-bottom:16px">
        <tr>
          ${blocks}
        </tr>
      </table>
      ${documentTable(columns, rows)}
      <p>${translate(language, 'purchases.document.terms', { number: order.number })}</p>`,
  );
}

/** The same order for mail programs that show no HTML. */
export function orderText(order: OrderSummary, language: Language, institution: Buyer): string {
  const { title, subtitle, facts, columns, rows } = orderContent(order, language, institution);
  const table = [columns.map((column) => column.title), ...rows.map(({ cells }) => cells)];
  return [
    [institution.name, title, subtitle].join('\n'),
    ...facts.map(({ label, text }) => `${label}: ${text}`),
    table.map((cells) => cells.filter(Boolean).join(' | ')).join('\n'),
    translate(language, 'purchases.document.terms', { number: order.number }),
  ].join('\n\n');
}

export const unpostedReceiptsReport: Report<typeof receiptsApi.unposted> = {
  endpoint: receiptsApi.unposted,
  title: 'purchases.report.title',
  tabulate: ({ to, rows, total }, say) => ({
    subtitle: say('purchases.report.asOf', { date: to }),
    columns: [
      { title: say('purchases.report.order'), kind: 'text' },
      { title: say('purchases.document.supplier'), kind: 'text' },
      { title: say('purchases.report.account'), kind: 'text' },
      { title: say('purchases.report.lastDelivery'), kind: 'day' },
      { title: say('purchases.document.value'), kind: 'money' },
    ],
    rows: [
      ...rows.map((row) => ({
        cells: [
          row.number,
          row.supplierName,
          row.expenseAccountName,
          row.lastReceivedOn,
          row.value,
        ],
      })),
      { kind: 'total', cells: [say('purchases.report.total'), null, null, null, total] },
    ],
  }),
};
