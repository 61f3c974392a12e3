import type { College } from './college';

export function addTickets(_college: College): Promise<void> {
  return Promise.resolve();
}
