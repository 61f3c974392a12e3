export { suppliersRoutes } from './routes';
