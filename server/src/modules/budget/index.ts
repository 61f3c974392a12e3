export { alertOnSpending } from './after-posting';
export { budgetRoutes } from './routes';
