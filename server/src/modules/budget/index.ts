export { alertOnSpending } from './after-posting';
export { budgetRoutes } from './routes';
export { listBudgetLines, readBudgetYear } from './read-year';
export { saveBudgetLines } from './save-lines';
export { listLinePostings } from './read-line';
