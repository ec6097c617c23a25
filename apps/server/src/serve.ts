import type { AddressInfo } from 'node:net';
import { buildApp, jobs } from './app';
import type { Context } from './context';
import { startJobs } from './jobs';
import { OperatorError } from './operator-error';

const STOP_LIMIT_MS = 35_000;

function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Serves until it is told to stop, then finishes the requests and jobs in hand. */
export async function serve(context: Context): Promise<void> {
  const { settings, log } = context;
  const stopped = stopSignal();
  const app = await buildApp(context);
  await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (error: NodeJS.ErrnoException) => {
      await app.close();
      if (error.code !== 'EADDRINUSE') throw error;
      throw new OperatorError(`Port ${error.message.split(':').at(-1)} is in use. Set PORT to another.`);
    });
  const stopJobs = startJobs(jobs, context);

  const { port } = app.server.address() as AddressInfo;
  if (settings.mode === 'local') console.log(`Ready at http://127.0.0.1:${port}`);
  else log.info({ port, url: settings.PUBLIC_URL }, 'ready');

  await stopped;
  log.info('stopping');
  setTimeout(() => app.server.closeAllConnections(), STOP_LIMIT_MS).unref();
  await Promise.all([app.close(), stopJobs()]);
}
