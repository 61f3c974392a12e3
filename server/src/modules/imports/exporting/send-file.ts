import { Readable } from 'node:stream';
import { translate, type DocumentRow, type MessageKey } from '@stewardry/contract';
import {
  fileName,
  MAX_WORKBOOK_ROWS,
  MEDIA_TYPES,
  type FileExtension,
  type FileFormat,
} from '@stewardry/contract/imports';
import type { FastifyReply } from 'fastify';
import { invalid, type OrgContext } from '#platform';
import { writeWorkbookAside } from '../worker-pool';
import { csvChunks } from './csv';
import type { ExportTable } from './export-table';

const STALLED_MS = 60_000;

/** Resolves once the client has the whole file, or has gone. */
export async function sendFile(
  { today }: OrgContext,
  reply: FastifyReply,
  { title, format }: { title: MessageKey; format: FileExtension },
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  // A client that stops reading would otherwise keep its database connection for good.
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
  await reply
    .type(format === 'csv' ? `${MEDIA_TYPES.csv}; charset=utf-8` : MEDIA_TYPES[format])
    .header('content-disposition', `attachment; filename="${fileName(title, today, format)}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}

async function workbookOf(
  { org, language }: OrgContext,
  title: MessageKey,
  { columns, batches }: ExportTable,
): Promise<Uint8Array> {
  const rows: DocumentRow[] = [];
  for await (const batch of batches) {
    if (rows.length + batch.length > MAX_WORKBOOK_ROWS) {
      throw invalid('format', 'imports.tooLongForWorkbook', { limit: MAX_WORKBOOK_ROWS });
    }
    rows.push(...batch);
  }
  return writeWorkbookAside({
    title: translate(language, title),
    rightToLeft: language === 'ar',
    minorUnit: org.minorUnit,
    columns,
    rows,
  });
}

export async function sendTable(
  ctx: OrgContext,
  reply: FastifyReply,
  file: { title: MessageKey; format: FileFormat },
  table: ExportTable,
): Promise<void> {
  const chunks =
    file.format === 'csv' ? csvChunks(table) : [await workbookOf(ctx, file.title, table)];
  await sendFile(ctx, reply, file, chunks);
}
