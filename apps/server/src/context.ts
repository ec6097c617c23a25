import type { Command } from 'commander';
import type { FastifyBaseLogger } from 'fastify';
import type { Migrations } from './db/migrate';
import type { Database } from './db/schema';
import type { App } from './http/app-type';
import type { Mailer } from './mailer';
import type { Environment, Settings } from './settings';

/**
 * All that a feature receives. A feature that offers something to the others adds it here from its own
 * folder, by `declare module '../../context'`, and returns it from `provide`.
 */
export interface Context {
  db: Database;
  /** Milliseconds since 1970. */
  now: () => number;
  settings: Settings;
  /** For a feature's own settings: see `parseEnvironment`. */
  env: Environment;
  log: FastifyBaseLogger;
  mailer: Mailer;
}

/** Runs at start and then at intervals, on every server, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run: (context: Context) => Promise<void>;
}

export interface Cli {
  program: Command;
  env: Environment;
  /** Shows the operator a line. Use it instead of the console, so that a test can read it. */
  print: (text: string) => void;
  /** Every feature's, for commands that open a database themselves. */
  migrations: Migrations;
  /** The command that gathers subcommands, such as `content`. Features may share one. */
  group: (name: string, description: string) => Command;
  /** Opens the installation for the length of one command. */
  withContext: (work: (context: Context) => Promise<void>) => Promise<void>;
}

export interface Feature {
  /** By name, `FEATURE-001` and so on. They may run before or after another feature's. */
  migrations?: Migrations;
  /** Called for the server and for commands, after migration, in the order of the list in app.ts. */
  provide?: (context: Context) => Partial<Context> | Promise<Partial<Context>>;
  /** Called for the server only, as a Fastify plugin: its hooks and parsers stay its own. */
  routes?: (app: App, context: Context) => void | Promise<void>;
  commands?: (cli: Cli) => void;
  jobs?: Job[];
}
