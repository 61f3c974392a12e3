export { purchasesRoutes } from './routes';
