import { hash, verify } from "@node-rs/argon2";
import type { Parsed } from "@windowsill/shared/endpoint";
import type { signInApi } from "@windowsill/shared/signIn";
import { eq } from "drizzle-orm";
import { users } from "../db/schema/accounts";
import type { Dependencies } from "../dependencies";
import { Refusal } from "../lib/refusal";
import { limitGuesses } from "./guesses";
import { startSession } from "./sessions";
import { spendTry } from "./throttles";
import type { Visit } from "./visit";

const NO_MATCH = "That email and password don’t match. You can sign in with a code instead.";

// Keyboards differ in how they compose an accented letter.
function canonical(password: string): string {
  return password.normalize("NFKC");
}

async function matches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  // The same work is done, so that the wait doesn't tell who has an account.
  await hash(canonical(password));
  return false;
}

export async function setPassword({ deps, userId }: Visit, password: string): Promise<void> {
  await spendTry(deps, [["newPasswords", userId]]);
  const passwordHash = await hash(canonical(password));
  await deps.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
}

export function signInWithPassword(
  deps: Dependencies,
  { email, password, deviceName }: Parsed<typeof signInApi.withPassword, "body">,
  network: string,
): Promise<{ token: string }> {
  return limitGuesses(deps, "password", { subject: email, network }, async () => {
    const [user] = await deps.db
      .select({ id: users.id, passwordHash: users.passwordHash })
      .from(users)
      .where(eq(users.email, email));
    const matched = await matches(user?.passwordHash, password);
    if (!user || !matched) throw new Refusal("wrong_credentials", NO_MATCH);
    return startSession(deps.db, user.id, deps.clock.now(), deviceName);
  });
}
