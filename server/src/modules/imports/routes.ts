import {
  archiveApi,
  EXPORTS,
  importsApi,
  templateFields,
  type FileFormat,
  type ListName,
  type ReportName,
} from '@stewardry/contract/imports';
import { gate, rawRoute, route, type Route } from '#platform';
import { archiveChunks } from './exporting/archive';
import { BOOKS_LISTS } from './exporting/books-lists';
import type { Exporter } from './exporting/exporter';
import { INSTITUTION_LISTS } from './exporting/institution-lists';
import { titledColumns } from './exporting/list-table';
import { PEOPLE_LISTS } from './exporting/people-lists';
import { PURCHASES_LISTS } from './exporting/purchases-lists';
import { REPORT_EXPORTERS } from './exporting/reports';
import { sendFile, sendTable } from './exporting/send-file';
import { STOCK_LISTS } from './exporting/stock-lists';
import { readProgress } from './progress';
import { receiveImport } from './receive-import';

const EXPORTERS: Record<ListName | ReportName, Exporter<never>> = {
  ...BOOKS_LISTS,
  ...STOCK_LISTS,
  ...PURCHASES_LISTS,
  ...PEOPLE_LISTS,
  ...INSTITUTION_LISTS,
  ...REPORT_EXPORTERS,
};

// Each export holds a database connection for as long as its client takes to read it.
const inTurn = gate(3, 50);

export const importsRoutes: Route[] = [
  rawRoute(importsApi.run, receiveImport),
  route(importsApi.progress, (ctx, { params }) => readProgress(ctx, params.kind)),
  rawRoute(importsApi.template, (exchange) =>
    inTurn(() =>
      exchange.transact('read', (ctx, { params: { kind, format } }) => {
        const table = { columns: titledColumns(ctx, templateFields(kind)), batches: [] };
        return sendTable(ctx, exchange.reply, { title: `imports.file.${kind}`, format }, table);
      }),
    ),
  ),

  ...[...EXPORTS].map(([name, { endpoint, title }]) =>
    rawRoute(endpoint, (exchange) =>
      inTurn(() =>
        exchange.transact('read', async (ctx, input) => {
          const { format } = input.params as { format: FileFormat };
          const table = await EXPORTERS[name as keyof typeof EXPORTERS](ctx, input as never);
          await sendTable(ctx, exchange.reply, { title, format }, table);
        }),
      ),
    ),
  ),
  rawRoute(archiveApi.download, (exchange) =>
    inTurn(() =>
      exchange.transact('read', (ctx) =>
        sendFile(
          ctx,
          exchange.reply,
          { title: 'imports.file.institution', format: 'zip' },
          archiveChunks(ctx),
        ),
      ),
    ),
  ),
];
