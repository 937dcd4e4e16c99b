import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Config } from './config/config.ts';

/** JSON lines on standard error. */
export function openLog(config: Config, destination: DestinationStream = process.stderr): Logger {
  return pino(
    { level: config.logLevel, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}

/** Only what names the fault. Errors also carry query values and request addresses, which may be secrets. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code }: NodeJS.ErrnoException = error;
  return { type: name, message, code, stack };
}
