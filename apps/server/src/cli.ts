#!/usr/bin/env node
import { Command } from 'commander';
import { closeContext, features, openContext } from './app';
import type { Cli } from './context';
import { isStorageFault } from './db/faults';
import { OperatorError } from './operator-error';
import { serve } from './serve';

const program = new Command('bible-devotional-habit')
  .description(
    'Serves and looks after the app, its back office and its API. Settings come from the environment.',
  )
  .showHelpAfterError();

const cli: Cli = {
  program,
  group: (name, description) =>
    program.commands.find((command) => command.name() === name) ??
    program.command(name).description(description),
  async withContext(work) {
    const context = await openContext(process.env);
    try {
      await work(context);
    } finally {
      await closeContext(context);
    }
  },
};

program
  .command('serve', { isDefault: true })
  .description('serve the web app, the back office and the API (the default)')
  .action(() => cli.withContext(serve));
for (const feature of features) feature.commands?.(cli);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError) console.error(error.message);
  else if (isStorageFault(error))
    console.error(`The database cannot be used: ${error.message || error.code}`);
  else console.error(error);
  process.exitCode = 1;
}
