export { voidReversedPayables } from './after-posting';
export { payablesRoutes } from './routes';
