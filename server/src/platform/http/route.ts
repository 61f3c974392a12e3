import type { Endpoint, InputOf } from '@stewardry/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { PublicContext, Services, UserContext } from '../context';
import { Exchange, type ContextFor } from './exchange';
import { writeOnce } from './idempotency';

export interface Route {
  endpoint: Endpoint;
  serve(services: Services, request: FastifyRequest, reply: FastifyReply): Promise<void>;
}

/** For what can't be one transaction and a JSON reply: uploads, downloads, cookies, slow work. */
export function rawRoute<E extends Endpoint>(
  endpoint: E,
  handler: (exchange: Exchange<E>) => Promise<void>,
): Route {
  return { endpoint, serve: (...parts) => handler(new Exchange(endpoint, ...parts)) };
}

function isSignedIn(ctx: PublicContext): ctx is UserContext {
  return 'user' in ctx;
}

/** Serves an endpoint in one transaction, which for a write honours `Idempotency-Key`. */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: (ctx: ContextFor<E>, input: InputOf<E>) => Promise<z.input<E['reply']>>,
): Route {
  const mode = endpoint.method === 'GET' ? 'read' : 'write';
  return rawRoute(endpoint, async (exchange) => {
    const json = await exchange.transactAhead(mode, (ctx, input) => {
      const answer = async (): Promise<string> => exchange.serialize(await handler(ctx, input));
      if (mode === 'read' || !isSignedIn(ctx)) return answer();
      return writeOnce(ctx, exchange.request, input.body, answer);
    });
    await exchange.sendJson(json);
  });
}

export function serveRoutes(
  app: FastifyInstance,
  services: Services,
  routes: readonly Route[],
): void {
  app.decorateRequest('org', null);
  for (const served of routes) {
    app.route({
      method: served.endpoint.method,
      url: served.endpoint.path,
      handler: (request, reply) =>
        served.serve(services, request, reply.header('cache-control', 'no-store')),
    });
  }
}
