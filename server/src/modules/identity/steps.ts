import type { Endpoint, InputOf } from '@stewardry/contract';
import type * as z from 'zod';
import {
  rawRoute,
  type ContextFor,
  type Exchange,
  type PublicContext,
  type Route,
} from '#platform';
import { networkOf } from './network';

/** A request made of short transactions, so that no connection is held while Argon2 works. */
export interface Steps<Context = PublicContext> {
  /** The network that the request came from. */
  caller: string;
  transact<Result>(work: (ctx: Context) => Promise<Result>): Promise<Result>;
}

/** Unlike `route`, it keeps no hash of the request and no copy of the reply: both hold secrets. */
export function secretRoute<E extends Endpoint>(
  endpoint: E,
  handler: (
    steps: Steps<ContextFor<E>>,
    body: InputOf<E>['body'],
    exchange: Exchange<E>,
  ) => Promise<z.input<E['reply']> | void>,
): Route {
  return rawRoute(endpoint, async (exchange) => {
    const { body } = await exchange.transact('read', (_ctx, input) => input);
    const steps: Steps<ContextFor<E>> = {
      caller: networkOf(exchange.request.ip),
      transact: (work) => exchange.transact('write', work),
    };
    const result = (await handler(steps, body, exchange)) ?? {};
    await exchange.sendJson(exchange.serialize(result as z.input<E['reply']>));
  });
}
