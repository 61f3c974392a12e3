import type { Endpoint, ErrorReply, ReplyOf } from '@stewardry/contract';
import { createContext, use } from 'react';

/** A file as the document and image pickers give it. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface ApiRequest {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
  file?: PickedFile;
  idempotencyKey?: string;
  /** For uploads and downloads, which may outlast the usual 15 seconds. */
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
}

/** Calls fail with an `ApiError`. */
export interface ApiClient {
  call<E extends Endpoint>(endpoint: E, request: ApiRequest): Promise<ReplyOf<E>>;
  download(endpoint: Endpoint, request: ApiRequest): Promise<ArrayBuffer>;
  isReachable(): Promise<boolean>;
  /** Forgets this device's tokens, and has the server end them if it can be reached. */
  signOut(): Promise<void>;
}

export class ApiError extends Error {
  constructor(
    readonly kind: 'refused' | 'timeout' | 'unreachable',
    readonly status?: number,
    readonly reply?: ErrorReply,
  ) {
    super(reply?.message ?? kind);
  }
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const client = use(ApiContext);
  if (!client) throw new Error('The entry point must provide an ApiClient');
  return client;
}
