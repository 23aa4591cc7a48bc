import { and, eq, gt, gte, type SQL, sql } from "drizzle-orm";
import { throttles } from "../db/schema/accounts";
import type { Dependencies } from "../dependencies";
import { Refusal } from "../lib/refusal";
import { hashToken } from "../lib/tokens";

const MINUTE_MS = 60_000;
export const LONGEST_THROTTLE_MINUTES = 24 * 60;

/** A network is a campus or a mobile carrier as often as a home, so its allowances are wide. */
const allowances = {
  mailedCodes: { tries: 5, minutes: 10 },
  mailedCodesDaily: { tries: 30, minutes: LONGEST_THROTTLE_MINUTES },
  wrongCodes: { tries: 5, minutes: 10 },
  wrongCodesDaily: { tries: 30, minutes: LONGEST_THROTTLE_MINUTES },
  wrongPasswords: { tries: 10, minutes: 15 },
  newPasswords: { tries: 10, minutes: 15 },
  wrongInvites: { tries: 10, minutes: 15 },
  networkMailedCodes: { tries: 100, minutes: 10 },
  networkWrongSignIns: { tries: 200, minutes: 10 },
  networkAppleNonces: { tries: 200, minutes: 10 },
  networkWrongInvites: { tries: 60, minutes: 15 },
};
export type Allowance = keyof typeof allowances;

/** An allowance, and whose it is: an e-mail address, an account or a network. */
export type Throttle = [allowance: Allowance, holder: string];

function keyOf(throttle: Throttle): string {
  return hashToken(throttle.join(" "));
}

// The window reaches both ways, so that a clock which is set back locks nobody out.
function isCounting([allowance]: Throttle, now: Date): SQL {
  const age = sql`abs(extract(epoch from ${throttles.startedAt} - ${now.toISOString()}::timestamptz))`;
  return sql`(${throttles.tries} > 0 and ${age} < ${allowances[allowance].minutes * 60})`;
}

function tooMany([allowance]: Throttle, startedAt: Date, now: Date): Refusal {
  const minutes = Math.ceil(
    allowances[allowance].minutes - Math.max(0, +now - +startedAt) / MINUTE_MS,
  );
  const [count, unit] =
    minutes > 90 ? [Math.ceil(minutes / 60), "hour" as const] : [minutes, "minute" as const];
  const when = new Intl.RelativeTimeFormat("en").format(count, unit);
  return new Refusal("throttled", `That’s too many tries for now. Please try again ${when}.`);
}

export async function refundTry({ db }: Dependencies, spent: Throttle[]): Promise<void> {
  for (const throttle of spent) {
    await db
      .update(throttles)
      .set({ tries: sql`${throttles.tries} - 1` })
      .where(and(eq(throttles.key, keyOf(throttle)), gt(throttles.tries, 0)));
  }
}

/** Refuses if an allowance is used up, and spends none of it. */
export async function checkThrottle(
  { db, clock }: Dependencies,
  throttle: Throttle,
): Promise<void> {
  const now = clock.now();
  const usedUp = gte(throttles.tries, allowances[throttle[0]].tries);
  const [row] = await db
    .select()
    .from(throttles)
    .where(and(eq(throttles.key, keyOf(throttle)), isCounting(throttle, now), usedUp));
  if (row) throw tooMany(throttle, row.startedAt, now);
}

/** Counts a try if one is left. It is one statement, so tries made at once can't slip past. */
export async function countTry({ db, clock }: Dependencies, throttle: Throttle): Promise<boolean> {
  const now = clock.now();
  const counting = isCounting(throttle, now);
  const counted = await db
    .insert(throttles)
    .values({ key: keyOf(throttle), tries: 1, startedAt: now })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        tries: sql`case when ${counting} then ${throttles.tries} + 1 else 1 end`,
        startedAt: sql`case when ${counting} then ${throttles.startedAt} else excluded.started_at end`,
      },
      setWhere: sql`not ${counting} or ${throttles.tries} < ${allowances[throttle[0]].tries}`,
    })
    .returning({ key: throttles.key });
  return counted.length > 0;
}

/** Takes one try from each allowance, or refuses and takes none. */
export async function spendTry(deps: Dependencies, wanted: Throttle[]): Promise<void> {
  for (const [index, throttle] of wanted.entries()) {
    if (await countTry(deps, throttle)) continue;
    await refundTry(deps, wanted.slice(0, index));
    await checkThrottle(deps, throttle);
    throw new Refusal("throttled");
  }
}
