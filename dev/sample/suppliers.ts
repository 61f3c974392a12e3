import type { College } from './college';

export function addSuppliers(_college: College): Promise<void> {
  return Promise.resolve();
}
