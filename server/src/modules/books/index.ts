export { booksRoutes } from './routes';
