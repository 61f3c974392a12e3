import type { College } from './college';

export function addPurchases(_college: College): Promise<void> {
  return Promise.resolve();
}
