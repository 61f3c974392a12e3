import * as z from 'zod';
import { endpoint, field, out, plusDays, type Day } from '../core';

/** `day` itself, unless the books are locked through it. */
export function firstOpenDayFrom(day: Day, lockedThrough: Day | null): Day {
  return lockedThrough && day <= lockedThrough ? plusDays(lockedThrough, 1) : day;
}

export const booksSettings = z.object({
  lockedThrough: out.day.nullable(),
  payablesAccountId: out.id.nullable(),
  payablesAccountLabel: z.string().nullable(),
});
export type BooksSettings = z.output<typeof booksSettings>;

export const booksSettingsInput = z.object({ payablesAccountId: field.id });

export const lockInput = z.object({ through: field.day });

export const reopenInput = z.object({
  /** The first day to open again. Left out, every day is. */
  from: field.optional(field.day),
  reason: field.text(500),
});
export type ReopenInput = z.output<typeof reopenInput>;

export const booksApi = {
  settings: endpoint({
    method: 'GET',
    path: '/orgs/:orgId/books',
    access: 'accounts.read',
    summary: 'Read the period lock and the payables account',
    reply: booksSettings,
  }),
  updateSettings: endpoint({
    method: 'PATCH',
    path: '/orgs/:orgId/books',
    access: 'books.keep',
    summary: 'Choose the payables account',
    body: booksSettingsInput,
    reply: booksSettings,
  }),
  lock: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/books/lock',
    access: 'books.keep',
    summary: 'Lock the books through a day before today',
    body: lockInput,
    reply: booksSettings,
  }),
  reopen: endpoint({
    method: 'POST',
    path: '/orgs/:orgId/books/reopen',
    access: 'administer',
    summary: 'Reopen locked days, with a reason',
    body: reopenInput,
    reply: booksSettings,
  }),
};
