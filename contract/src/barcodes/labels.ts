import * as z from 'zod';
import { endpoint, field, html, MAX_PAGE_SIZE, type Html } from '../core';

export const MAX_LABELS = MAX_PAGE_SIZE;

export const label = z.object({
  name: z.string(),
  sku: z.string(),
  /** The item's barcode, or its SKU where it has none. */
  code: z.string(),
  /** The dark modules as an SVG path, on a grid of `columns` by `rows`. Bars have one row. */
  symbol: z.object({ path: z.string(), columns: z.int(), rows: z.int() }),
});
export type Label = z.output<typeof label>;

export const labelsApi = {
  draw: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/items/labels',
    access: 'stock.read',
    summary: 'Draw barcode labels for items',
    body: z.object({ itemIds: z.array(field.id).min(1).max(MAX_LABELS) }),
    reply: z.object({ labels: z.array(label) }),
  }),
};

const QUIET_MODULES = { bars: 10, square: 4 };

function labelCell({ name, sku, code, symbol: { path, columns, rows } }: Label): Html {
  const isBars = rows === 1;
  const [across, down] = isBars
    ? [QUIET_MODULES.bars, 0]
    : [QUIET_MODULES.square, QUIET_MODULES.square];
  const box = [-across, -down, columns + 2 * across, rows + 2 * down].join(' ');
  return html`<div class="label">
    <b dir="auto">${name}</b>
    <svg viewBox="${box}" preserveAspectRatio="${isBars ? 'none' : 'xMidYMid'}">
      <path d="${path}" />
    </svg>
    <span dir="auto">${code === sku ? sku : `${sku} · ${code}`}</span>
  </div>`;
}

/** For A4 sheets of 21 labels, each 63.5 by 38.1 mm. */
export function labelSheets(title: string, labels: readonly Label[]): Html {
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>${title}</title>
    <style>
      @page {
        size: A4;
        margin: 15mm 7mm 14mm;
      }
      body {
        display: grid;
        grid-template-columns: repeat(3, 63.5mm);
        column-gap: 2.5mm;
        margin: 0;
        font:
          9pt system-ui,
          sans-serif;
        text-align: center;
      }
      .label {
        box-sizing: border-box;
        height: 38.1mm;
        padding: 3mm 1mm;
        break-inside: avoid;
      }
      b,
      span {
        display: block;
        overflow: hidden;
        padding: 0 2mm;
        white-space: nowrap;
        text-overflow: ellipsis;
      }
      svg {
        display: block;
        width: 100%;
        height: 20mm;
        margin: 1mm 0;
      }
    </style>
    ${labels.map(labelCell)}`;
}
