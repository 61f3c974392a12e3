import * as z from 'zod';
import { field, problem } from '../core';

/** Both ends are included, and one that is left out is open. */
export const period = { from: field.optional(field.day), to: field.optional(field.day) };

export const endsInOrder = z.refine<{ from?: string | null; to?: string | null }>(
  ({ from, to }) => !from || !to || from <= to,
  problem('books.endsBeforeStart', { path: ['to'] }),
);
