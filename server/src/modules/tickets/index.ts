export { listTickets, ticketsCounts } from './queries';
export { ticketsRoutes } from './routes';
