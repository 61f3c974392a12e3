import type { College } from './college';

export function addPayables(_college: College): Promise<void> {
  return Promise.resolve();
}
