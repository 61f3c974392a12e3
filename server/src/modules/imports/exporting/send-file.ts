import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { translate, type MessageKey } from '@stewardry/contract';
import {
  fileName,
  MEDIA_TYPES,
  type FileExtension,
  type FileFormat,
} from '@stewardry/contract/imports';
import type { FastifyReply } from 'fastify';
import type { OrgContext } from '#platform';
import { csvChunks } from './csv';
import type { ExportTable } from './export-table';
import { workbookChunks } from './workbook';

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
  const stream = Readable.from(chunks, { objectMode: false });
  const lastQueryEnded = new Promise((resolve) => stream.once('close', resolve));
  void reply
    .type(format === 'csv' ? `${MEDIA_TYPES.csv}; charset=utf-8` : MEDIA_TYPES[format])
    .header('content-disposition', `attachment; filename="${fileName(title, today, format)}"`)
    .send(stream);
  // Awaiting the reply itself would never end if the client goes away.
  await finished(reply.raw).catch(() => undefined);
  stream.destroy();
  await lastQueryEnded;
}

export async function sendTable(
  ctx: OrgContext,
  reply: FastifyReply,
  file: { title: MessageKey; format: FileFormat },
  table: ExportTable,
): Promise<void> {
  const look = {
    title: translate(ctx.language, file.title),
    rightToLeft: ctx.language === 'ar',
    minorUnit: ctx.org.minorUnit,
  };
  const chunks = file.format === 'csv' ? csvChunks(table) : workbookChunks(table, look);
  await sendFile(ctx, reply, file, chunks);
}
