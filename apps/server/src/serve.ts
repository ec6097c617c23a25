import type { AddressInfo } from 'node:net';
import { buildApp, jobs } from './app';
import type { Context } from './context';
import type { App } from './http/app-type';
import { startJobs } from './jobs';
import { OperatorError } from './operator-error';

// Longer than the companion may take to answer.
const STOP_LIMIT_MS = 35_000;

function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Returns a function that closes the app as soon as its requests are answered, whatever connections remain. */
function prepareToStop(app: App): () => Promise<void> {
  let unanswered = 0;
  app.server.on('request', (_request, response) => {
    unanswered++;
    response.once('close', () => unanswered--);
  });
  return async () => {
    const deadline = performance.now() + STOP_LIMIT_MS;
    const watch = setInterval(() => {
      if (unanswered === 0 || performance.now() > deadline) app.server.closeAllConnections();
    }, 50);
    await app.close().finally(() => clearInterval(watch));
  };
}

/** Serves until it is told to stop, then finishes the requests and jobs in hand. */
export async function serve(context: Context): Promise<void> {
  const { settings, log } = context;
  const stopped = stopSignal();
  const app = await buildApp(context);
  const stopApp = prepareToStop(app);
  await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (error: NodeJS.ErrnoException) => {
      await stopApp();
      if (!error.syscall) throw error;
      const cause = error.code === 'EADDRINUSE' ? 'it is in use' : error.message;
      throw new OperatorError(`Cannot listen on port ${settings.PORT}: ${cause}. Set PORT to another.`);
    });
  const stopJobs = startJobs(jobs, context);

  const { port } = app.server.address() as AddressInfo;
  if (settings.mode === 'local') console.log(`Ready at http://127.0.0.1:${port}`);
  else log.info({ port, url: settings.PUBLIC_URL }, 'ready');

  await stopped;
  log.info('stopping');
  await Promise.all([stopApp(), stopJobs()]);
}
