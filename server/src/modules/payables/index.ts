export { payablesRoutes } from './routes';
