import { randomUUID } from "node:crypto";
import type { Parsed } from "@windowsill/shared/endpoint";
import { limits } from "@windowsill/shared/limits";
import type { Invite, pairingApi } from "@windowsill/shared/pairing";
import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, preparedInsert, type Slots } from "../db/prepared";
import { type Couple, couples } from "../db/schema/worlds";
import { DAY_MS, dayIn } from "../domain/days";
import { randomInviteCode } from "../domain/inviteCode";
import { Refusal } from "../lib/refusal";
import { lockCouple } from "./coupleLock";
import { lockMembership, seatMember } from "./membership";
import type { Visit } from "./visit";

type StoredInvite = { inviteCode: string; codeExpiresAt: Date };

const findByCode = prepared((db, { inviteCode }: Slots<{ inviteCode: string }>) =>
  db.select({ id: couples.id }).from(couples).where(eq(couples.inviteCode, inviteCode)),
);

const insertCouple = preparedInsert(couples, [
  "id",
  "timezone",
  "startDate",
  "inviteCode",
  "codeExpiresAt",
  "pairedOn",
  "plantedOn",
  "filledThrough",
]);

const storeInvite = prepared(
  (db, { id, inviteCode, codeExpiresAt }: Slots<StoredInvite & { id: string }>) =>
    db.update(couples).set({ inviteCode, codeExpiresAt }).where(eq(couples.id, id)),
);

async function lockOwnPendingCouple(tx: Db, userId: string): Promise<Couple | null> {
  const coupleId = await lockMembership(tx, userId);
  if (!coupleId) return null;
  const couple = await lockCouple(tx, coupleId);
  if (couple.status === "active") throw new Refusal("already_paired");
  return couple.status === "pending" ? couple : null;
}

async function newInvite(tx: Db, now: Date): Promise<StoredInvite> {
  const inviteCode = randomInviteCode();
  const [taken] = await findByCode(tx, { inviteCode });
  if (taken) return newInvite(tx, now);
  return { inviteCode, codeExpiresAt: new Date(+now + limits.inviteDays * DAY_MS) };
}

export function startWorld(
  { deps, userId, now }: Visit,
  { startDate = null, ...person }: Parsed<typeof pairingApi.start, "body">,
): Promise<Invite & { id: string }> {
  return deps.transaction(async (tx) => {
    if (await lockOwnPendingCouple(tx, userId)) {
      throw new Refusal("already_paired", "You have already started a world.");
    }
    const id = randomUUID();
    const invite = await newInvite(tx, now);
    const { timezone } = person;
    const day = dayIn(timezone, now);
    const days = { pairedOn: day, plantedOn: day, filledThrough: day };
    await insertCouple(tx, { id, timezone, startDate, ...invite, ...days });
    await seatMember(tx, { coupleId: id, userId, seat: "creator", ...person });
    return { id, ...invite, codeExpiresAt: invite.codeExpiresAt.toISOString() };
  });
}

export function renewInvite({ deps, userId, now }: Visit): Promise<Invite> {
  return deps.transaction(async (tx) => {
    const couple = await lockOwnPendingCouple(tx, userId);
    if (!couple) throw new Refusal("no_world");
    const invite = await newInvite(tx, now);
    await storeInvite(tx, { id: couple.id, ...invite });
    return { ...invite, codeExpiresAt: invite.codeExpiresAt.toISOString() };
  });
}
