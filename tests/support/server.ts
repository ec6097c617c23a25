import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { buildApp, closeContext, jobs, openContext } from '../../apps/server/src/app';
import type { Context } from '../../apps/server/src/context';
import type { Database } from '../../apps/server/src/db/schema';
import type { App } from '../../apps/server/src/http/app-type';
import type { Mail } from '../../apps/server/src/mailer';
import { caller, signUp, type Call, type Member } from './api';
import { createStorage, type DatabaseKind } from './storage';

export { databases } from './storage';

export interface ServerOptions {
  now?: () => number;
  /** Settings. Give another server's `env` to share its database. */
  env?: Record<string, string>;
  database?: DatabaseKind;
  /** Replaces parts of what features receive, such as `isPremium`. */
  context?: Partial<Context>;
}

export interface TestServer {
  url: string;
  app: App;
  db: Database;
  context: Context;
  /** Its settings, for a command or a second server. */
  env: Record<string, string>;
  /** What it has mailed, unless SMTP_URL is set. */
  mail: Mail[];
  /** Calls without a token. */
  call: Call;
  signUp: (email?: string, password?: string) => Promise<Member>;
  /** Jobs, such as the purge, run only when a test says. */
  runJobs: () => Promise<void>;
  /** Stops listening, and keeps the data for `restart`. */
  pause: () => Promise<void>;
  /** Starts afresh on the same port and data, whether it was running or paused. */
  restart: () => Promise<void>;
  /** Stops, and removes its data. */
  stop: () => Promise<void>;
}

/** The real server on a loopback port of its own, with empty data and no rate limits. */
export async function startServer(options: ServerOptions = {}): Promise<TestServer> {
  const storage = await createStorage(options.database ?? 'sqlite');
  const env: Record<string, string> = {
    ...storage.env,
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    LOG_ERROR_MESSAGES: 'on',
    ...options.env,
  };
  const mail: Mail[] = [];
  const given: Partial<Context> = {
    ...(options.now && { now: options.now }),
    ...(!env.SMTP_URL && { mailer: { send: (sent) => void mail.push(sent), flush: async () => undefined } }),
    ...options.context,
  };
  let port = 0;
  let running = false;

  async function open() {
    const context = await openContext(env, given);
    const app = await buildApp(context);
    await app.listen({ host: '127.0.0.1', port });
    port = (app.server.address() as AddressInfo).port;
    running = true;
    return { app, context, db: context.db };
  }

  const opened = await open().catch(async (error: unknown) => {
    await storage.remove();
    throw error;
  });
  const url = `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
  const server: TestServer = {
    ...opened,
    url,
    env,
    mail,
    call: caller(url),
    signUp: (email, password) => signUp(url, email, password),
    async runJobs() {
      for (const job of jobs) await job.run(server.context);
    },
    async pause() {
      if (!running) return;
      running = false;
      server.app.server.closeAllConnections();
      await server.app.close();
      await closeContext(server.context);
      // Lets callers in this process see their connections close, so that they don't send on one.
      await setTimeout(10);
    },
    async restart() {
      await server.pause();
      Object.assign(server, await open());
    },
    async stop() {
      await server.pause();
      await storage.remove();
    },
  };
  return server;
}
