import { alertFrom } from "@windowsill/shared/alerts";
import type { Parsed } from "@windowsill/shared/endpoint";
import type { pairingApi } from "@windowsill/shared/pairing";
import { eq, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { dates } from "../db/schema/keepsake";
import { type Couple, couples } from "../db/schema/worlds";
import { addDays, dayIn } from "../domain/days";
import { Refusal } from "../lib/refusal";
import { fillDueDays } from "./dueDays";
import { lockMembership, memberIdsOf, seatMember } from "./membership";
import { pushAlert } from "./push";
import type { Visit } from "./visit";

// In order of id, so that two people joining each other can't deadlock.
const lockBothWorlds = prepared(
  (db, { code, ownId }: Slots<{ code: string; ownId: string | null }>) =>
    db
      .select()
      .from(couples)
      .where(or(eq(couples.inviteCode, code), eq(couples.id, ownId)))
      .orderBy(couples.id)
      .for("update"),
);

const activate = prepared(
  (db, { id, day, dayBefore }: Slots<Record<"id" | "day" | "dayBefore", string>>) =>
    db
      .update(couples)
      .set({ status: "active", pairedOn: day, plantedOn: day, filledThrough: dayBefore })
      .where(eq(couples.id, id))
      .returning(),
);

async function beginLifeTogether(
  tx: Db,
  { id, timezone, startDate }: Couple,
  now: Date,
): Promise<void> {
  const day = dayIn(timezone, now);
  const [couple] = await activate(tx, { id, day, dayBefore: addDays(day, -1) });
  if (couple) await fillDueDays(tx, couple, now);
  if (!startDate) return;
  await tx.insert(dates).values({
    coupleId: id,
    kind: "custom",
    title: "Our anniversary",
    date: startDate,
    yearly: true,
  });
}

export async function joinWorld(
  { deps, userId, now }: Visit,
  { code, ...person }: Parsed<typeof pairingApi.join, "body">,
): Promise<{ id: string }> {
  const { coupleId, to } = await deps.transaction(async (tx) => {
    const ownId = (await lockMembership(tx, userId)) ?? null;
    const locked = await lockBothWorlds(tx, { code, ownId });
    const own = locked.find(({ id }) => id === ownId);
    const invited = locked.find(({ inviteCode }) => inviteCode === code);

    if (own?.status === "active") throw new Refusal("already_paired");
    if (!invited) throw new Refusal("code_not_found");
    if (invited === own) throw new Refusal("own_code");
    if (invited.status !== "pending") throw new Refusal("world_full");
    if (invited.codeExpiresAt <= now) throw new Refusal("code_expired");

    if (own?.status === "pending") await tx.delete(couples).where(eq(couples.id, own.id));
    await seatMember(tx, { coupleId: invited.id, userId, seat: "joiner", ...person });
    await beginLifeTogether(tx, invited, now);
    return { coupleId: invited.id, to: await memberIdsOf(tx, invited.id) };
  });
  deps.events.publish({ to, event: { type: "partner_joined", coupleId } });
  const creatorId = to.find((id) => id !== userId);
  if (creatorId) pushAlert(deps, creatorId, alertFrom(person.displayName, "joined", coupleId));
  return { id: coupleId };
}
