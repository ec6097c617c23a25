#!/usr/bin/env node
import { buildProgram } from './commands';
import { isStorageFault } from './db/faults';
import { OperatorError } from './operator-error';

try {
  await buildProgram(process.env, console.log).parseAsync();
} catch (error) {
  if (error instanceof OperatorError) console.error(error.message);
  else if (isStorageFault(error))
    console.error(`The database cannot be used: ${error.message || error.code}`);
  else if (error instanceof Error && 'syscall' in error) console.error(error.message);
  else console.error(error);
  process.exitCode = 1;
}
