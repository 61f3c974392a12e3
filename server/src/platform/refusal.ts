import type { MessageKey, MessageParams } from '@stewardry/contract';

interface RefusalDetails {
  field?: string;
  params?: MessageParams;
  /** More fields for the reply, such as an import's problems. */
  extra?: Record<string, unknown>;
}

/** An answer of "no". Throwing one rolls the request's transaction back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly key: MessageKey,
    readonly details: RefusalDetails = {},
  ) {
    super(key);
  }
}

/** 422: shown beside the field. */
export function invalid(field: string, key: MessageKey, params?: MessageParams): Refusal {
  return new Refusal(422, key, { field, params });
}

/** 409: the record's state doesn't allow it. */
export function conflict(key: MessageKey, params?: MessageParams): Refusal {
  return new Refusal(409, key, { params });
}

export function forbidden(key: MessageKey = 'common.forbidden', params?: MessageParams): Refusal {
  return new Refusal(403, key, { params });
}

export function notFound(): Refusal {
  return new Refusal(404, 'common.notFound');
}

/** The version after an edit. Refuses an edit that was made on an older copy. */
export function nextVersion(stored: { version: number }, edited: number | undefined): number {
  if (edited !== undefined && edited !== stored.version) throw conflict('common.staleVersion');
  return stored.version + 1;
}
