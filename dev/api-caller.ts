import {
  fillPath,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@stewardry/contract';
import type { FastifyInstance } from 'fastify';

interface RawRequest {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body: string | undefined;
}

export type Transport = (request: RawRequest) => Promise<{ statusCode: number; body: string }>;

export function inProcess(app: FastifyInstance): Transport {
  return (request) => app.inject(request);
}

export function overHttp(server: string): Transport {
  return async ({ url, ...request }) => {
    const response = await fetch(server + url, request);
    return { statusCode: response.status, body: await response.text() };
  };
}

/** Calls the API as one user, and throws on a refusal. */
export type Caller = <E extends Endpoint>(
  endpoint: E,
  input?: { params?: ParamsOf<E>; query?: QueryOf<E>; body?: BodyOf<E> },
) => Promise<ReplyOf<E>>;

export function apiCaller(
  send: Transport,
  { token, orgId }: { token?: string; orgId?: string } = {},
): Caller {
  return async (endpoint, { params, query, body } = {}) => {
    const { method, path } = endpoint;
    const search = Object.entries(query ?? {})
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]): [string, string] => [name, String(value)]);
    const url = `${fillPath(path, { orgId, ...params })}?${new URLSearchParams(search).toString()}`;
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token ?? ''}` };
    const reply = await send({ method, url, headers, body: JSON.stringify(body) });
    if (reply.statusCode >= 300)
      throw new Error(`${method} ${url}: ${reply.statusCode} ${reply.body}`);
    return JSON.parse(reply.body) as ReplyOf<typeof endpoint>;
  };
}
