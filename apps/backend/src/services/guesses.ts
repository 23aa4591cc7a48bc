import type { RefusalCode } from "@windowsill/shared/refusals";
import type { Dependencies } from "../dependencies";
import { Refusal } from "../lib/refusal";
import {
  type Allowance,
  checkThrottle,
  countTry,
  refundTry,
  spendTry,
  type Throttle,
} from "./throttles";

const secrets = {
  code: { own: ["wrongCodes", "wrongCodesDaily"], shared: "networkWrongSignIns" },
  password: { own: ["wrongPasswords"], shared: "networkWrongSignIns" },
  invite: { own: ["wrongInvites"], shared: "networkWrongInvites" },
} satisfies Record<string, { own: Allowance[]; shared: Allowance }>;

const wrongGuesses: RefusalCode[] = [
  "wrong_credentials",
  "code_not_found",
  "code_expired",
  "world_full",
];

/**
 * Runs a guess at a secret, counting it if it is wrong. The subject (an e-mail address or an
 * account) pays beforehand, which holds against guesses made at once. The network pays afterwards,
 * so that any number of people on it can be right at once.
 */
export async function limitGuesses<T>(
  deps: Dependencies,
  secret: keyof typeof secrets,
  guesser: { subject: string; network: string },
  guess: () => Promise<T>,
): Promise<T> {
  const own = secrets[secret].own.map((allowance): Throttle => [allowance, guesser.subject]);
  const shared: Throttle = [secrets[secret].shared, guesser.network];
  await checkThrottle(deps, shared);
  await spendTry(deps, own);
  let wrong = false;
  try {
    return await guess();
  } catch (error) {
    wrong = error instanceof Refusal && wrongGuesses.includes(error.code);
    throw error;
  } finally {
    await (wrong ? countTry(deps, shared) : refundTry(deps, own));
  }
}
