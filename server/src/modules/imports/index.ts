export { importsRoutes } from './routes';
