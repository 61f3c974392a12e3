import type { College } from './college';

export function addPerformance(_college: College): Promise<void> {
  return Promise.resolve();
}
