export { markReversedPostings } from './after-posting';
export { purchasesRoutes } from './routes';
