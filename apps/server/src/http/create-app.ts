import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { LogController, type FastifyBaseLogger, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { requireTokens, type Authenticate } from './access';
import type { App } from './app-type';
import { rateLimited, sendError } from './errors';
import { guardMode } from './guards';
import { acceptOnlyJson } from './json';
import { describeApi } from './openapi';

const BODY_LIMIT_BYTES = 256 * 1024;

// Generous, since a whole church may share one address.
const REQUESTS_A_MINUTE = 12_000;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite runs as WebAssembly, and react-native-web writes its styles into the page.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function tlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): object {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return {};
  try {
    const https = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(https);
    return { https };
  } catch (error) {
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE cannot be used: ${(error as Error).message}`);
  }
}

function logRequests(app: App): void {
  // The route's pattern is logged and the address asked for is not, since that can hold a token.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}

/** Fastify with what holds for every route: guards, limits, headers, tokens and errors. */
export async function createApp(
  settings: Settings,
  log: FastifyBaseLogger,
  authenticate: Authenticate,
): Promise<App> {
  const options: FastifyServerOptions = {
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: sendError,
    ...tlsOptions(settings),
  };
  const app = fastify(options).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  acceptOnlyJson(app);
  if (log.level === 'info') logRequests(app);
  if (settings.METRICS_PORT !== undefined) {
    const { serveMetrics } = await import('./metrics');
    serveMetrics(app, settings.METRICS_HOST, settings.METRICS_PORT);
  }

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: settings.mode === 'production' && { includeSubDomains: false },
    // Under `no-referrer` a browser posts our own forms with the origin "null", which local mode refuses.
    referrerPolicy: { policy: 'same-origin' },
  });
  guardMode(app, settings);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  if (settings.RATE_LIMITS) {
    await app.register(rateLimit, {
      max: REQUESTS_A_MINUTE,
      errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
    });
  }
  requireTokens(app, authenticate);
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await describeApi(app);
  return app;
}
