import { can, type ListQuery, type Page, type Permission } from '@stewardry/contract';
import { lineName } from '@stewardry/contract/budget';
import {
  SEARCHED_KINDS,
  type Match,
  type SearchedKind,
  type SearchResults,
} from '@stewardry/contract/home';
import { listAccounts, listEntries } from '#modules/books';
import { listBudgetLines } from '#modules/budget';
import { listMembers } from '#modules/institution';
import { listEmployees } from '#modules/people';
import { listOrders, listRequests } from '#modules/purchases';
import { listCounts, listItems, listWarehouses } from '#modules/stock';
import { listSuppliers } from '#modules/suppliers';
import { listTickets } from '#modules/tickets';
import type { OrgContext } from '#platform';

type Lister<Row> = (ctx: OrgContext, query: ListQuery) => Promise<Page<Row>>;

const MATCHES_OF_A_KIND = 5;

/** Searches through a module's own list, which decides which rows the caller sees. */
function through<Row extends { id: string }>(
  needs: Permission,
  list: Lister<Row>,
  describe: (row: Row) => Omit<Match, 'id'>,
): Lister<Match> {
  return async (ctx, query) => {
    if (!can(ctx.member.role, needs)) return { items: [], nextCursor: null };
    const page = await list(ctx, query);
    return { ...page, items: page.items.map((row) => ({ id: row.id, ...describe(row) })) };
  };
}

const SEARCHES: Record<SearchedKind, Lister<Match>> = {
  orders: through('orders.read', listOrders, (order) => ({
    title: order.number,
    details: [order.supplierName],
    amount: order.total,
  })),
  requests: through('member', listRequests, (request) => ({
    title: request.number,
    details: [request.purpose, request.requesterName],
    amount: request.estTotal,
  })),
  items: through('stock.read', listItems, ({ name, sku }) => ({ title: name, details: [sku] })),
  suppliers: through('suppliers.read', listSuppliers, ({ name, email }) => ({
    title: name,
    details: [email],
  })),
  employees: through('member', listEmployees, (employee) => ({
    title: employee.fullName,
    details: [employee.jobTitle, employee.departmentName],
  })),
  accounts: through('accounts.read', listAccounts, (account) => ({
    title: account.name,
    details: [account.code, account.parentName],
    amount: account.balance,
  })),
  budget: through('budget.read', listBudgetLines, (line) => ({
    title: lineName(line),
    details: [line.accountCode],
    amount: line.amount,
  })),
  journal: through('books.keep', listEntries, (entry) => ({
    title: entry.reference,
    details: [entry.number],
    amount: entry.total,
  })),
  warehouses: through('stock.read', listWarehouses, ({ name, location }) => ({
    title: name,
    details: [location],
  })),
  counts: through('stock.write', listCounts, ({ number, warehouseName }) => ({
    title: number,
    details: [warehouseName],
  })),
  tickets: through('member', listTickets, ({ subject, number }) => ({
    title: subject,
    details: [number],
  })),
  members: through('administer', listMembers, ({ name, email }) => ({
    title: name,
    details: [email],
  })),
};

export async function searchEverything(ctx: OrgContext, q: string): Promise<SearchResults> {
  const groups = await Promise.all(
    SEARCHED_KINDS.map(async (kind) => {
      const { items, nextCursor } = await SEARCHES[kind](ctx, { q, limit: MATCHES_OF_A_KIND });
      return { kind, matches: items, more: nextCursor !== null };
    }),
  );
  return { groups: groups.filter(({ matches }) => matches.length > 0) };
}
