import type { College } from './college';

export function addBooks(_college: College): Promise<void> {
  return Promise.resolve();
}
