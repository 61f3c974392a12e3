import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { endpointsByModule } from '@stewardry/contract/api';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { sql } from 'kysely';
import {
  acceptEmptyJsonBodies,
  describeApi,
  sendError,
  serveRoutes,
  serveWebApp,
  type Dependencies,
} from '#platform';
import manifest from '../package.json' with { type: 'json' };
import { hooks } from './hooks';
import { routes } from './routes';

export interface AppOptions extends Dependencies {
  /** The built web app, where this server is to serve it. */
  webFolder?: string;
  /** Where the web app may also be served from, besides `publicUrl`. */
  otherOrigins?: string[];
  logger?: FastifyServerOptions['logger'];
  trustProxy?: FastifyServerOptions['trustProxy'];
}

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { webFolder, otherOrigins = [], logger, trustProxy, ...dependencies } = options;
  const app = fastify({ logger, trustProxy, frameworkErrors: sendError });
  app.setErrorHandler(sendError);
  acceptEmptyJsonBodies(app);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'upgrade-insecure-requests': dependencies.publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
  await app.register(cors, {
    origin: [dependencies.publicUrl, ...otherOrigins],
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    credentials: true,
    maxAge: 3600,
  });
  await app.register(cookie);
  await app.register(multipart);

  let description: object | undefined;
  app.get(
    '/openapi.json',
    () => (description ??= describeApi(endpointsByModule, manifest.version)),
  );
  app.get('/health', async (_request, reply) => {
    await dependencies.db.transact('read', null, (db) => sql`select`.execute(db));
    return reply
      .header('cache-control', 'no-store')
      .send({ status: 'ok', version: manifest.version });
  });
  serveRoutes(app, { ...dependencies, hooks }, routes);
  await serveWebApp(
    app,
    webFolder,
    routes.map(({ endpoint }) => endpoint.path),
  );
  return app;
}
