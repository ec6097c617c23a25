import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { OperatorError } from '../operator-error';
import type { App } from './app-type';

/** Prometheus metrics, on a port of their own so that no proxy rule can publish them by mistake. */
export function serveMetrics(app: App, host: string, port: number): void {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer a request.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10, 30],
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    durations.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
    done();
  });

  const server = createServer((request, response) => {
    if (request.url !== '/metrics') response.writeHead(404).end();
    else
      void register
        .metrics()
        .then((text) => response.setHeader('content-type', register.contentType).end(text));
  });
  app.addHook('onReady', async () => {
    await once(server.listen(port, host), 'listening').catch((error: Error) => {
      throw new OperatorError(`METRICS_PORT cannot be used: ${error.message}`);
    });
  });
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
