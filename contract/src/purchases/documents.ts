import {
  documentFacts,
  documentPage,
  documentSignatures,
  documentTable,
  formatAmount,
  formatDay,
  formatPrice,
  formatQuantity,
  html,
  translate,
  type DocumentColumn,
  type DocumentFact,
  type DocumentFrame,
  type DocumentRow,
  type Html,
  type Language,
  type MessageKey,
  type Report,
  type Say,
} from '../core';
import type { OrderLine, OrderSummary } from './orders';
import { receiptsApi, type Receipt } from './receipts';
import { orderStage } from './rules';

type Buyer = DocumentFrame['institution'] & { currency: string };

interface Content {
  title: string;
  subtitle: string;
  facts: DocumentFact[];
  columns: DocumentColumn[];
  rows: DocumentRow[];
}

type Line = Pick<OrderLine, 'itemName' | 'sku' | 'qty' | 'unit' | 'unitPrice' | 'value'>;

/** Each label over its lines. One without any is left out. */
function factsOf(language: Language, facts: [MessageKey, ...(string | null)[]][]): DocumentFact[] {
  return facts
    .map(([key, ...lines]) => ({
      label: translate(language, key),
      text: lines.filter(Boolean).join('\n'),
    }))
    .filter(({ text }) => text);
}

function tableOf(
  lines: readonly Line[],
  total: string,
  language: Language,
  currency: string,
): Pick<Content, 'columns' | 'rows'> {
  const say: Say = (key) => translate(language, key, { currency });
  const rows = lines.map(({ itemName, sku, qty, unit, unitPrice, value }) => ({
    cells: [
      itemName,
      sku,
      `${formatQuantity(qty)} ${unit}`,
      formatPrice(unitPrice, currency),
      formatAmount(value, currency),
    ],
  }));
  const totalCells = [
    say('purchases.document.total'),
    null,
    null,
    null,
    formatAmount(total, currency),
  ];
  return {
    columns: [
      { title: say('purchases.document.item') },
      { title: say('purchases.document.sku') },
      { title: say('purchases.document.quantity'), figure: true },
      { title: say('purchases.document.price'), figure: true },
      { title: say('purchases.document.value'), figure: true },
    ],
    rows: [...rows, { kind: 'total', cells: totalCells }],
  };
}

function orderContent(order: OrderSummary, language: Language, { currency }: Buyer): Content {
  const standing =
    orderStage(order) === 'cancelled' ? 'cancelled' : order.sentOn ? 'dated' : 'draft';
  return {
    title: translate(language, 'purchases.document.title', { number: order.number }),
    subtitle: translate(language, `purchases.document.${standing}`, { date: order.sentOn }),
    facts: factsOf(language, [
      ['purchases.document.supplier', order.supplierName, order.supplierAddress],
      ['purchases.document.deliverTo', order.warehouseName, order.warehouseLocation],
      ['purchases.document.deliverBy', order.dueDate && formatDay(order.dueDate, language)],
      ['purchases.document.note', order.note],
    ]),
    ...tableOf(order.lines, order.total, language, currency),
  };
}

/** An order as it is mailed, printed and saved as a PDF. */
export function orderDocument(order: OrderSummary, language: Language, institution: Buyer): Html {
  const { title, subtitle, facts, columns, rows } = orderContent(order, language, institution);
  return documentPage(
    { language, institution, title, subtitle },
    html`${documentFacts(facts)} ${documentTable(columns, rows)}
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

/** A delivery or a return on paper, for both sides to sign. */
export function receiptDocument(receipt: Receipt, language: Language, institution: Buyer): Html {
  const { kind, number } = receipt;
  const { columns, rows } = tableOf(receipt.lines, receipt.value, language, institution.currency);
  const facts = factsOf(language, [
    ['purchases.document.supplier', receipt.supplierName],
    ['purchases.report.order', receipt.trail.find(({ type }) => type === 'order')?.number ?? null],
    ['purchases.document.warehouse', receipt.warehouseName],
    ['purchases.document.deliveryNote', receipt.deliveryNote],
    ['purchases.document.reason', receipt.reason],
  ]);
  const signers = [receipt.recordedByName, translate(language, 'purchases.document.forSupplier')];
  return documentPage(
    {
      language,
      institution,
      title: translate(language, `purchases.document.${kind}`, { number }),
      subtitle: formatDay(receipt.date, language),
    },
    html`${documentFacts(facts)} ${documentTable(columns, rows)} ${documentSignatures(signers)}`,
  );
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
