/**
 * Calls the API as an outside program would. `get`, `post`, `patch` and `delete` give the reply's
 * body and throw on a refusal. The same four under `try` give `{ status, body, headers }`.
 */
export function httpClient(base, token?) {
  async function send(method, path, body?, headers = {}) {
    const isForm = body instanceof FormData;
    const response = await fetch(base + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: content, headers: response.headers };
  }

  async function succeed(method, path, body?, headers?) {
    const reply = await send(method, path, body, headers);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  const verbs = (call) => ({
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?, headers?) => call('POST', path, body, headers),
    patch: (path, body, headers?) => call('PATCH', path, body, headers),
    delete: (path, headers?) => call('DELETE', path, undefined, headers),
  });
  return { ...verbs(succeed), try: verbs(send), send };
}
