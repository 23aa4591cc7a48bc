import { destination, type Logger, pino } from "pino";

/**
 * JSON lines, written in blocks: at least once a second, and on exit. If nothing reads them they
 * are dropped at 16 MB, so that the server carries on.
 */
export function createStdoutLog(level: string): Logger {
  const blocks = { sync: false, minLength: 4096, periodicFlush: 1000, maxLength: 16 * 1024 * 1024 };
  return pino({ level, base: null }, destination(blocks));
}
