import type { Context, Feature } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { coreMigrations } from './db/migrations';
import { account } from './features/account';
import { auth } from './features/auth';
import { chat } from './features/chat';
import { content } from './features/content';
import { editor } from './features/editor';
import { operations } from './features/operations';
import { subscription } from './features/subscription';
import { sync } from './features/sync';
import { createApp } from './http/create-app';
import type { App } from './http/app-type';
import { serveWebApps } from './http/web-apps';
import { createLog } from './log';
import { createMailer } from './mailer';
import { readSettings, type Environment } from './settings';

export const features: Feature[] = [auth, subscription, content, sync, account, chat, editor, operations];

export const jobs = features.flatMap((feature) => feature.jobs ?? []);

export const migrations = features.reduce(
  (all, feature) => ({ ...all, ...feature.migrations }),
  coreMigrations,
);

/** Opens the database, brings it up to date and gathers what features offer. `given` replaces any part. */
export async function openContext(env: Environment, given: Partial<Context> = {}): Promise<Context> {
  const settings = readSettings(env);
  await migrate(settings, migrations);
  const log = createLog(settings);
  const db = await openDatabase(settings, { failFast: true });
  // The features' parts are added below.
  const context = {
    db,
    settings,
    env,
    log,
    now: Date.now,
    mailer: createMailer(settings, log),
    ...given,
  } as Context;
  try {
    for (const feature of features) Object.assign(context, await feature.provide?.(context), given);
  } catch (error) {
    await closeContext(context);
    throw error;
  }
  return context;
}

export async function closeContext({ mailer, db }: Context): Promise<void> {
  await mailer.flush();
  await db.destroy();
}

/** The whole server, ready to listen. */
export async function buildApp(context: Context): Promise<App> {
  const app = await createApp(context.settings, context.log, context.sessions.authenticate);
  for (const { routes } of features) {
    await app.register(async (scope: App) => routes?.(scope, context));
  }
  await serveWebApps(app, context.settings);
  return app;
}
