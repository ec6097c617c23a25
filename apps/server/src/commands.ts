import { Command } from 'commander';
import { closeContext, features, migrations, openContext } from './app';
import type { Cli } from './context';
import { serve } from './serve';
import type { Environment } from './settings';

export function buildProgram(env: Environment, print: (text: string) => void): Command {
  const program = new Command('bible-devotional-habit')
    .description(
      'Serves and looks after the app, its back office and its API. Settings come from the environment.',
    )
    .showHelpAfterError();

  const cli: Cli = {
    program,
    env,
    print,
    migrations,
    group: (name, description) =>
      program.commands.find((command) => command.name() === name) ??
      program.command(name).description(description),
    async withContext(work) {
      const context = await openContext(env);
      try {
        await work(context);
      } finally {
        await closeContext(context);
      }
    },
  };

  const serveCommand = program
    .command('serve', { isDefault: true })
    .description('serve the web app, the back office and the API (the default)')
    .allowExcessArguments()
    .action(async () => {
      const [unknown] = serveCommand.args;
      if (unknown) program.error(`error: unknown command '${unknown}'`);
      await cli.withContext(serve);
    });
  for (const feature of features) feature.commands?.(cli);
  return program;
}
