import type { BodyOf, Endpoint, ReplyOf } from '@stewardry/contract';
import { useRef, useState } from 'react';
import { confirmByTouch } from '@/device/haptics';
import { randomKey } from '@/device/random';
import { i18n } from '@/locales';
import { useConnection } from '@/stores/connection';
import { showToast } from '@/stores/overlays';
import { queryClient } from './cache';
import type { ApiError, ApiRequest } from './client';
import { isRefusal, showFailure } from './failures';
import { useCall, type Read } from './queries';

export interface Write<E extends Endpoint>
  extends Read<E>, Pick<ApiRequest, 'file' | 'timeoutMs' | 'onUploadProgress'> {
  body?: BodyOf<E>;
}

export interface ActionOptions<E extends Endpoint> {
  /** A toast to show once it is saved. */
  savedMessage?: string;
  onSaved?: (reply: ReplyOf<E>) => void;
  /** Return true where the refusal is shown in place, and needs no toast. */
  onRefused?: (refusal: ApiError) => boolean;
}

export interface Action<E extends Endpoint> {
  /** `retry` is what a failure's Retry does, in place of sending the same again. */
  run: (write?: Write<E>, retry?: () => void) => void;
  pending: boolean;
}

/** A write. It is sent once and never offline, shows its own failure, is safe to retry, and refreshes what is on screen. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  options: ActionOptions<E> = {},
): Action<E> {
  const call = useCall();
  const [running, setRunning] = useState(0);
  const inFlight = useRef(new Set<string>());
  // A key is kept until the server has answered for its record, so that no retry saves twice.
  const unansweredKeys = useRef(new Map<string, string>());

  function run(write: Write<E> = {}, retry?: () => void): void {
    if (!useConnection.getState().online) return showToast(i18n.t('offline.title'));
    const content = JSON.stringify(write);
    if (inFlight.current.has(content)) return;
    const record = JSON.stringify(write.params ?? {});
    const idempotencyKey = unansweredKeys.current.get(record) ?? randomKey();
    unansweredKeys.current.delete(record);
    inFlight.current.add(content);
    setRunning((count) => count + 1);

    const succeed = (reply: ReplyOf<E>): void => {
      confirmByTouch();
      if (options.savedMessage) showToast(options.savedMessage);
      options.onSaved?.(reply);
    };
    const fail = (error: unknown): void => {
      if (!isRefusal(error)) unansweredKeys.current.set(record, idempotencyKey);
      else if (options.onRefused?.(error)) return;
      showFailure(error, () => {
        if (unansweredKeys.current.get(record) !== idempotencyKey) return;
        if (retry) retry();
        else run(write);
      });
    };
    void call(endpoint, { ...write, idempotencyKey })
      .then(succeed, fail)
      .finally(() => {
        inFlight.current.delete(content);
        setRunning((count) => count - 1);
        // A refusal too may mean that the screen shows an old state.
        void queryClient.invalidateQueries();
      });
  }

  return { run, pending: running > 0 };
}
