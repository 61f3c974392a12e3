import type { Endpoint } from '@stewardry/contract';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../refusal';

const FORM_OVERHEAD_BYTES = 16_384;

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** The request's file, or null if it is above `maxBytes`. Check the caller first. */
export async function readUpload(
  { request, endpoint }: { request: FastifyRequest; endpoint: Endpoint },
  maxBytes: number,
): Promise<Upload | null> {
  const field = endpoint.upload ?? 'file';
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) return null;
  if (!request.isMultipart()) throw invalid(field, 'common.required');
  const malformed = (): never => {
    throw new Refusal(400, 'common.malformed', { field });
  };
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(malformed);
  if (part?.fieldname !== field) throw invalid(field, 'common.required');
  const bytes = await part.toBuffer().catch(malformed);
  return part.file.truncated ? null : { name: part.filename, bytes };
}
