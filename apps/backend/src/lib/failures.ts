interface Failure {
  kind: string;
  code?: string;
  frames?: string[];
}

// SQLSTATEs for a database that is lost, full, read-only or giving up on a transaction; then the
// driver's own codes and the system's network errors.
const OUTAGE =
  /^(08|53|57|25006|25P03|40|CONNECT|(QUEUE|QUERY)_TIMEOUT|E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_))/;
const UNIQUE_VIOLATION = "23505";

function codeOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return "code" in error && typeof error.code === "string" ? error.code : codeOf(error.cause);
}

/** What may be logged of an error. Its message is left out, as it can hold a query's values. */
export function describeFailure(error: unknown): Failure {
  if (!(error instanceof Error)) return { kind: typeof error };
  const { stack = "", message } = error;
  const frames = stack
    .split("\n")
    .filter((line) => /^\s+at /.test(line) && !message.includes(line));
  return { kind: error.constructor.name, code: codeOf(error), frames: frames.map((f) => f.trim()) };
}

export function isOutage(error: unknown): boolean {
  return OUTAGE.test(codeOf(error) ?? "");
}

export function isDuplicate(error: unknown): boolean {
  return codeOf(error) === UNIQUE_VIOLATION;
}
