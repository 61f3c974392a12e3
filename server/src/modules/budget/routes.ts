import { affordabilityApi, budgetApi } from '@stewardry/contract/budget';
import { route, type Route } from '#platform';
import { checkAffordability } from './affordability';
import { createBudgetLine, deleteBudgetLine, updateBudgetLine } from './change-line';
import { copyPreviousYear } from './copy-year';
import { getBudgetLine, listLinePostings } from './read-line';
import { listBudgetLines, readBudgetYear } from './read-year';

export const budgetRoutes: Route[] = [
  route(budgetApi.list, (ctx, { query }) => listBudgetLines(ctx, query)),
  route(budgetApi.year, (ctx, { query }) => readBudgetYear(ctx, query.fiscalYear)),
  route(budgetApi.get, (ctx, { params }) => getBudgetLine(ctx, params.id)),
  route(budgetApi.postings, (ctx, { params, query }) => listLinePostings(ctx, params.id, query)),
  route(budgetApi.create, (ctx, { body }) => createBudgetLine(ctx, body)),
  route(budgetApi.update, (ctx, { params, body }) => updateBudgetLine(ctx, params.id, body)),
  route(budgetApi.delete, (ctx, { params }) => deleteBudgetLine(ctx, params.id)),
  route(budgetApi.copy, (ctx, { body }) => copyPreviousYear(ctx, body)),
  route(affordabilityApi.check, (ctx, { query }) => checkAffordability(ctx, query)),
];
