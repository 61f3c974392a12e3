import type { College } from './college';

export function addStock(_college: College): Promise<void> {
  return Promise.resolve();
}
