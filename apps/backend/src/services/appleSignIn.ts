import { randomUUID } from "node:crypto";
import type { Parsed } from "@windowsill/shared/endpoint";
import type { signInApi } from "@windowsill/shared/signIn";
import { and, eq, isNull } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/schema/accounts";
import { takeTurn } from "../db/takeTurn";
import type { Dependencies } from "../dependencies";
import { describeFailure } from "../lib/failures";
import { Refusal } from "../lib/refusal";
import { randomToken } from "../lib/tokens";
import type { AppleIdentity, AppleService } from "../ports/apple";
import { keepSecret, redeemSecret } from "./oneTimeSecrets";
import { accountFor, startSession } from "./sessions";
import { spendTry } from "./throttles";

const NOT_AVAILABLE = "Sign in with Apple isn’t available just now. Please use your email.";
const NOT_CONFIRMED = "Apple couldn’t confirm that sign-in. Please try again.";

function appleOf({ apple }: Dependencies): AppleService {
  if (!apple) throw new Refusal("unavailable", NOT_AVAILABLE);
  return apple;
}

function nonceSecret(nonce: string): string {
  return `nonce ${nonce}`;
}

export async function issueAppleNonce(
  deps: Dependencies,
  network: string,
): Promise<{ nonce: string }> {
  appleOf(deps);
  await spendTry(deps, [["networkAppleNonces", network]]);
  const nonce = randomToken();
  await keepSecret(deps.db, nonceSecret(nonce), deps.clock.now());
  return { nonce };
}

/** A verified address leads to that address's account, unless another Apple ID has it. */
async function accountOf(tx: Db, { subject, email }: AppleIdentity, now: Date): Promise<string> {
  await takeTurn(tx, `apple ${subject}`);
  const [known] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.appleSubject, subject));
  if (known) return known.id;
  if (email) {
    const [joined] = await tx
      .update(users)
      .set({ appleSubject: subject })
      .where(and(eq(users.id, await accountFor(tx, email, now)), isNull(users.appleSubject)))
      .returning({ id: users.id });
    if (joined) return joined.id;
  }
  const id = randomUUID();
  await tx.insert(users).values({ id, appleSubject: subject, createdAt: now });
  return id;
}

/** Deleting the account revokes this token. Sign-in doesn't depend on getting it. */
async function keepRefreshToken(deps: Dependencies, subject: string, code: string): Promise<void> {
  try {
    const appleRefreshToken = await appleOf(deps).exchange(code, subject);
    await deps.db.update(users).set({ appleRefreshToken }).where(eq(users.appleSubject, subject));
  } catch (error) {
    deps.log.warn(describeFailure(error), "apple code not exchanged");
  }
}

export async function signInWithApple(
  deps: Dependencies,
  { identityToken, authorizationCode, deviceName }: Parsed<typeof signInApi.withApple, "body">,
): Promise<{ token: string }> {
  const identity = await appleOf(deps)
    .verify(identityToken)
    .catch((error: unknown) => {
      deps.log.error(describeFailure(error), "apple keys not fetched");
      throw new Refusal("unavailable", NOT_AVAILABLE);
    });
  if (!identity) throw new Refusal("wrong_credentials", NOT_CONFIRMED);
  const now = deps.clock.now();
  const session = await deps.transaction(async (tx) => {
    if (!(await redeemSecret(tx, nonceSecret(identity.nonce), now))) {
      throw new Refusal("wrong_credentials", NOT_CONFIRMED);
    }
    return startSession(tx, await accountOf(tx, identity, now), now, deviceName);
  });
  if (authorizationCode) await keepRefreshToken(deps, identity.subject, authorizationCode);
  return session;
}
