import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import type { App } from './app-type';
import { HttpError } from './errors';

// Expo puts 32 hex digits in a file's name, and Vite puts 8 characters.
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$|[\\/]assets[\\/][^\\/]+-[\w-]{8}\.[\w.]+$/;

function notFound(message = 'There is nothing at this address.'): HttpError {
  return new HttpError(404, 'not_found', message);
}

/** Serves a built app's files, and its page for any other address that a browser opens. */
async function serveFolder(app: App, root: string): Promise<void> {
  const isBuilt = existsSync(join(root, 'index.html'));
  app.setNotFoundHandler((request: FastifyRequest, reply: FastifyReply) => {
    const opensPage =
      ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (!opensPage) throw notFound();
    if (!isBuilt) throw notFound('This app has not been built. Run npm start.');
    return reply.sendFile('index.html');
  });
  if (!isBuilt) return;

  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.removeHeader('cache-control').header('vary', 'accept-encoding');
    done();
  });
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}

export async function serveWebApps(app: App, { WEB_DIR, EDITOR_DIR }: Settings): Promise<void> {
  await app.register(
    async (scope: App) => {
      await serveFolder(scope, EDITOR_DIR);
      scope.get('', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
        reply.redirect('/editor/'),
      );
    },
    { prefix: '/editor' },
  );
  await app.register((scope: App) => serveFolder(scope, WEB_DIR));
}
