import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { isLoopbackHost } from './addresses';
import type { App } from './app-type';
import { HttpError } from './errors';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|true-client-ip|cf-connecting-ip)$/;

// A load balancer asks these directly, and they say nothing about anyone.
const PROBES = ['/health', '/ready'];

function hostnameOf(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname : '';
}

/** Local mode gives premium away and has no TLS, so it must not be reachable through a tunnel or a web page. */
function localRefusal(
  { headers, hostname, socket }: FastifyRequest,
  { PRIVATE_ADDRESS }: Settings,
): string | null {
  const isOurs = (name: string): boolean => isLoopbackHost(name) || name === PRIVATE_ADDRESS;
  if (Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))) return 'a forwarded request';
  if (!isOurs(hostname)) return 'that host name';
  if (PRIVATE_ADDRESS && socket.localAddress && !isOurs(socket.localAddress)) return 'that network';
  if (headers.origin !== undefined && !isOurs(hostnameOf(headers.origin))) return 'that origin';
  return null;
}

/** Expo's development server serves the app from another port of this machine. */
function allowOrigin(reply: FastifyReply, origin: string): void {
  reply.headers({
    'access-control-allow-origin': origin,
    'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
    'access-control-allow-headers': 'authorization, content-type, if-none-match',
    'access-control-expose-headers': 'etag, retry-after',
    'access-control-max-age': 600,
    vary: 'origin',
  });
}

export function guardMode(app: App, settings: Settings): void {
  if (settings.mode === 'production') {
    app.addHook('onRequest', (request, _reply, done) => {
      if (request.protocol === 'https' || PROBES.includes(request.url)) done();
      else done(new HttpError(403, 'https_required', `Plain HTTP is refused. Use ${settings.PUBLIC_URL}.`));
    });
    return;
  }
  app.addHook('onRequest', (request, reply, done) => {
    const refused = localRefusal(request, settings);
    if (refused) {
      const message = `Local mode refuses ${refused}. To serve other machines, set PUBLIC_URL.`;
      return done(new HttpError(403, 'local_only', message));
    }
    const { origin } = request.headers;
    if (origin) allowOrigin(reply, origin);
    if (origin && request.method === 'OPTIONS') reply.code(204).send();
    else done();
  });
}
