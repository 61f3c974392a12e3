import { setTimeout } from 'node:timers/promises';
import type { BooksCheck, BooksCheckState } from '@stewardry/contract/home';
import type { JsonClient } from './json-client';

const POLL_MS = 50;

/** Starts "Check the books" and waits for its result. */
export async function checkBooks(
  api: JsonClient,
  letJobsRun: () => Promise<void> = () => setTimeout(POLL_MS),
): Promise<BooksCheck | null> {
  let state = await api.post<BooksCheckState>('/reports/check');
  while (state.running) {
    await letJobsRun();
    state = await api.get<BooksCheckState>('/reports/check');
  }
  return state.latest;
}
