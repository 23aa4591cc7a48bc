import { randomInt } from "node:crypto";
import type { Parsed } from "@windowsill/shared/endpoint";
import type { signInApi } from "@windowsill/shared/signIn";
import type { Dependencies } from "../dependencies";
import { describeFailure } from "../lib/failures";
import { Refusal } from "../lib/refusal";
import type { Mail } from "../ports/mail";
import { limitGuesses } from "./guesses";
import { keepSecret, redeemSecret, SECRET_MINUTES } from "./oneTimeSecrets";
import { accountFor, startSession } from "./sessions";
import { refundTry, spendTry, type Throttle } from "./throttles";

const NOT_MAILED = "We couldn’t send the email just now. Please try again in a moment.";
const WRONG_CODE = "That code isn’t right, or it has expired. Check it, or ask for a new one.";

function codeSecret(email: string, code: string): string {
  return `code ${code} for ${email}`;
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: "Your Windowsill sign-in code",
    text: [
      `Your Windowsill code is ${code}`,
      `It works once, within ${SECRET_MINUTES} minutes. Please don’t share it with anyone.`,
      "If you didn’t ask for it, there is nothing you need to do.",
    ].join("\n\n"),
  };
}

export async function sendCode(deps: Dependencies, email: string, network: string): Promise<void> {
  const throttles: Throttle[] = [
    ["networkMailedCodes", network],
    ["mailedCodes", email],
    ["mailedCodesDaily", email],
  ];
  await spendTry(deps, throttles);
  const code = `${randomInt(1_000_000)}`.padStart(6, "0");
  try {
    await deps.mail.send(codeMail(email, code));
  } catch (error) {
    deps.log.error(describeFailure(error), "mail not sent");
    await refundTry(deps, throttles);
    throw new Refusal("unavailable", NOT_MAILED);
  }
  await keepSecret(deps.db, codeSecret(email, code), deps.clock.now());
}

export function signInWithCode(
  deps: Dependencies,
  { email, code, deviceName }: Parsed<typeof signInApi.withCode, "body">,
  network: string,
): Promise<{ token: string }> {
  const now = deps.clock.now();
  return limitGuesses(deps, "code", { subject: email, network }, () =>
    deps.transaction(async (tx) => {
      if (!(await redeemSecret(tx, codeSecret(email, code), now))) {
        throw new Refusal("wrong_credentials", WRONG_CODE);
      }
      return startSession(tx, await accountFor(tx, email, now), now, deviceName);
    }),
  );
}
