import type { College } from './college';

export function addBudget(_college: College): Promise<void> {
  return Promise.resolve();
}
