import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../refusal';

const FINGERPRINTED = /[.-][0-9a-f]{32}\./;

function asksForPage(request: FastifyRequest, apiRoots: ReadonlySet<string>): boolean {
  const [, root = ''] = request.url.split(/[/?]/);
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  const namesFile = /\.\w+$/.test(request.url.split('?')[0] ?? '');
  return isRead && !apiRoots.has(root) && !namesFile;
}

/** Serves the built web app. Every page address that isn't the API's gets its one HTML file. */
export async function serveWebApp(
  app: FastifyInstance,
  folder: string | undefined,
  apiPaths: readonly string[],
): Promise<void> {
  const apiRoots = new Set(apiPaths.map((path) => path.split('/')[1] ?? ''));
  if (folder !== undefined) {
    await app.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const lasting = FINGERPRINTED.test(file);
        void reply.header(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (folder === undefined || !asksForPage(request, apiRoots)) throw notFound();
    return reply.sendFile('index.html');
  });
}
