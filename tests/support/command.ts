import { buildProgram } from '../../apps/server/src/commands';

/** Runs a command in this process, as `runCommand(server.env, 'backup')`, and returns what it printed. */
export async function runCommand(env: Record<string, string>, ...args: string[]): Promise<string> {
  const lines: string[] = [];
  await buildProgram(env, (line) => lines.push(line)).parseAsync(args, { from: 'user' });
  return lines.join('\n');
}
