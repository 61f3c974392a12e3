export { barcodesRoutes } from './routes';
