import { ticketsApi } from '@stewardry/contract/tickets';
import { route, type Route } from '#platform';
import { moveTicket } from './move-ticket';
import { getTicket, listTickets } from './queries';
import { raiseTicket, updateTicket } from './save-ticket';

export const ticketsRoutes: Route[] = [
  route(ticketsApi.list, (ctx, { query }) => listTickets(ctx, query)),
  route(ticketsApi.get, (ctx, { params }) => getTicket(ctx, params.id)),
  route(ticketsApi.create, (ctx, { body }) => raiseTicket(ctx, body)),
  route(ticketsApi.update, (ctx, { params, body }) => updateTicket(ctx, params.id, body)),
  route(ticketsApi.move, (ctx, { params, body }) => moveTicket(ctx, params.id, body)),
];
