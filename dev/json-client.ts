import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

/** What scripts read of most replies. */
export interface Saved {
  id: string;
  lines: Saved[];
  items: Saved[];
  nextCursor: string | null;
}

/** Calls paths under one institution, and throws on a refusal. */
export interface JsonClient {
  get<Reply = Saved>(path: string): Promise<Reply>;
  post<Reply = Saved>(path: string, body?: object): Promise<Reply>;
  patch<Reply = Saved>(path: string, body?: object): Promise<Reply>;
  delete<Reply = Saved>(path: string): Promise<Reply>;
}

/** On `node:http`, which adds less to a timing than `fetch` does. */
export function jsonClient(base: string, token: string): JsonClient {
  const agent = new Agent({ keepAlive: true });
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const caller =
    (method: string) =>
    async <Reply>(path: string, body?: object): Promise<Reply> => {
      const sent = request(base + path, {
        method,
        agent,
        headers: { ...headers, 'idempotency-key': randomUUID() },
      }).end(JSON.stringify(body));
      const [response] = (await once(sent, 'response')) as [IncomingMessage];
      const reply = await text(response);
      if (Number(response.statusCode) >= 300)
        throw new Error(`${method} ${path}: ${response.statusCode} ${reply}`);
      return JSON.parse(reply) as Reply;
    };
  return {
    get: caller('GET'),
    post: caller('POST'),
    patch: caller('PATCH'),
    delete: caller('DELETE'),
  };
}
