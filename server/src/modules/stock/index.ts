export { stockRoutes } from './routes';
