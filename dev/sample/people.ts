import type { College } from './college';

export function addPeople(_college: College): Promise<void> {
  return Promise.resolve();
}
