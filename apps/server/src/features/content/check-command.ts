import { statSync } from 'node:fs';
import type { Cli } from '../../context';
import { OperatorError } from '../../operator-error';

export function checkCommand({ group, print }: Cli): void {
  group('content', 'work with devotionals, paths and notes')
    .command('check')
    .description("check the library's files: references, quotations, lengths, quizzes and repeats")
    .argument('[folder]', 'the folder that holds them', 'content')
    .action(async (folder: string) => {
      if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
        throw new OperatorError(`There is no folder ${folder}. Name the one that holds the library's files.`);
      }
      const { checkLibrary, describeFinding } = await import('@devotional/content/files');
      const findings = await checkLibrary(folder);
      for (const finding of findings) print(`${folder}/${describeFinding(finding)}`);
      if (findings.length > 0) throw new OperatorError(`Faults found: ${findings.length}.`);
      print('The library has no faults.');
    });
}
