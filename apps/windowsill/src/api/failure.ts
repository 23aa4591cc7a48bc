import { isWorthRetrying } from "@windowsill/shared/refusals";

const UNREACHABLE = "unreachable";

/** Why a call failed. It holds nothing of the request, so it is safe to show and to report. */
export class CallFailure extends Error {
  override readonly name = "CallFailure";
  readonly code: string;

  constructor({ code, message }: { code: string; message: string }) {
    super(message);
    this.code = code;
  }
}

export function unreachable(): CallFailure {
  return new CallFailure({
    code: UNREACHABLE,
    message: "Windowsill can’t be reached. Check your connection and try again.",
  });
}

export function codeOf(error: unknown): string | null {
  return error instanceof CallFailure ? error.code : null;
}

export function isUnreachable(error: unknown): boolean {
  return codeOf(error) === UNREACHABLE;
}

/** Whether the server said no, and would say so again. */
export function isFinalRefusal(error: unknown): error is CallFailure {
  return error instanceof CallFailure && !isUnreachable(error) && !isWorthRetrying(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof CallFailure ? error.message : "That didn’t work. Please try again.";
}
