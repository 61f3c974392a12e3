import { allEndpoints } from '@stewardry/contract/api';
import { spreadsheetsOf } from '@stewardry/contract/imports';
import { expect, test } from 'vitest';
import * as z from 'zod';

const NOT_EXPORTED = {
  'outside any institution': ['/invitations', '/org-choices', '/orgs'],
  'one record, with its own lines or history': [
    '/budget/:id',
    '/item-supply/:id',
    '/items/:id',
    '/items/lookup',
    '/journal/:id',
    '/leave/:id',
    '/orders/:id',
    '/orders/:id/settlement',
    '/receipts/:id',
    '/requests/:id',
    '/tickets/:id',
  ],
  'a picker, chart or other view of an exported list': [
    '/accounts',
    '/budget/year',
    '/employees/:id/allowance-check',
    '/employees/:id/trends',
    '/items/:id/history',
    '/leave/calendar',
    '/search',
  ],
};

function givesRows({ path, reply }) {
  const parts = reply instanceof z.ZodObject ? Object.values(reply.shape) : [reply];
  return path.includes('/reports/') || parts.some((part) => part instanceof z.ZodArray);
}

test('every read that gives rows has an export, or a stated reason to have none', () => {
  const without = allEndpoints
    .filter((read) => read.method === 'GET' && givesRows(read))
    .filter((read) => spreadsheetsOf(read).exports.length === 0)
    .map(({ path }) => path.replace('/orgs/:orgId', ''));
  expect(without.sort()).toEqual(Object.values(NOT_EXPORTED).flat().sort());
});
