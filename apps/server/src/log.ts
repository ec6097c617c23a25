import type { FastifyBaseLogger } from 'fastify';
import { destination, pino } from 'pino';
import { isStorageFault } from './db/faults';
import type { Settings } from './settings';

/** An error's message and fields can quote what a member wrote, so the log gets its kind and place. */
function describeError(error: unknown, withMessage: boolean): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    message: withMessage || isStorageFault(error) ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

export function createLog(settings: Settings): FastifyBaseLogger {
  const output = destination({ sync: true, maxLength: 1_000_000 });
  // A log that cannot be written, as on a full disk, must not stop the server.
  output.on('error', () => undefined);
  return pino(
    {
      level: settings.LOG_LEVEL ?? (settings.mode === 'production' ? 'info' : 'warn'),
      formatters: { level: (level) => ({ level }) },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: (error: unknown) => describeError(error, settings.LOG_ERROR_MESSAGES),
        req: () => undefined,
        res: () => undefined,
      },
      // Given no words of its own, pino would use the error's message.
      hooks: {
        logMethod([first, message], write) {
          const unsafe = message === undefined || message === (first as { err?: Error }).err?.message;
          write.call(this, first as object, typeof first === 'object' && unsafe ? 'event' : message);
        },
      },
    },
    output,
  );
}
