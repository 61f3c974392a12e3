export { CHECK_BOOKS, checkBooksTask, getBooksCheck } from './books-check';
export { homeRoutes } from './routes';
