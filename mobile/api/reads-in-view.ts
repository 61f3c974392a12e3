// What is known of the reads on screen taken together. Only a screen in view subscribes to its reads.
import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from './cache';
import { ApiError } from './client';
import { isRefusal } from './failures';

function subscribe(onChange: () => void): () => void {
  const notify = notifyManager.batchCalls(onChange);
  return queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'observerAdded' || type === 'observerRemoved') notify();
  });
}

function statesInView(): Query['state'][] {
  return queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .map(({ state }) => state);
}

function oldestReplyTime(): number | undefined {
  const times = statesInView().flatMap(({ dataUpdatedAt }) => dataUpdatedAt || []);
  return times.length > 0 ? Math.min(...times) : undefined;
}

function firstFailure(): Error | undefined {
  return statesInView()
    .flatMap(({ error }) => error ?? [])
    .find((error) => error instanceof ApiError && !isRefusal(error));
}

/** When the oldest reply on screen came from the server. */
export function useLastSynced(): number | undefined {
  return useSyncExternalStore(subscribe, oldestReplyTime);
}

/** A refusal doesn't count: a screen leaves out the lesser parts that a role may not read. */
export function useReadFailure(): Error | undefined {
  return useSyncExternalStore(subscribe, firstFailure);
}
