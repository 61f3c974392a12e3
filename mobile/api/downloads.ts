import type { Endpoint, MessageKey } from '@stewardry/contract';
import { fileName, MEDIA_TYPES, type FileExtension } from '@stewardry/contract/imports';
import { useState } from 'react';
import { saveFile } from '@/device/files';
import { useOrg, useToday } from '@/hooks';
import { useApiClient } from './client';
import { showFailure } from './failures';
import { noteReachability } from './reachability';

/** For a whole file to travel and be worked through, on a slow connection. */
export const FILE_TIMEOUT_MS = 600_000;

export interface Download {
  endpoint: Endpoint;
  params?: object;
  query?: unknown;
  /** Names the file. */
  title: MessageKey;
  format: FileExtension;
}

/** Fetches a file and hands it to the device. It shows its own failure. */
export function useDownload(onSaved?: () => void): {
  run: (download: Download) => void;
  pending: boolean;
} {
  const client = useApiClient();
  const orgId = useOrg().id;
  const today = useToday();
  const [pending, setPending] = useState(false);

  function run(download: Download): void {
    const { endpoint, params, query, title, format } = download;
    const request = { params: { orgId, ...params, format }, query, timeoutMs: FILE_TIMEOUT_MS };
    setPending(true);
    void noteReachability(client, client.download(endpoint, request))
      // Before the share sheet, which on iOS never answers if the user backs out of another app.
      .finally(() => setPending(false))
      .then((bytes) => saveFile(fileName(title, today, format), MEDIA_TYPES[format], bytes))
      .then(onSaved, (error: unknown) => showFailure(error, () => run(download)));
  }

  return { run, pending };
}
