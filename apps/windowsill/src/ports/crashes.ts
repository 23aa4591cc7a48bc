export interface CrashReporter {
  /** Sends the kind of error and where it was thrown, never its message. */
  report(error: unknown): void;
}
