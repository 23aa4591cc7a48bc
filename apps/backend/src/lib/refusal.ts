import { type RefusalCode, refusals } from "@windowsill/shared/refusals";

/** A "no" that the caller is meant to read. Any other error is answered without its details. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string = refusals[code][1]) {
    super(message);
    this.code = code;
  }
}
