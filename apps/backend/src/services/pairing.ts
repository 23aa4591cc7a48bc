import { randomUUID } from "node:crypto";
import { alertFrom } from "@windowsill/shared/alerts";
import type { Parsed } from "@windowsill/shared/endpoint";
import { limits } from "@windowsill/shared/limits";
import type { Invite, pairingApi } from "@windowsill/shared/pairing";
import { eq, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/schema/accounts";
import { dates } from "../db/schema/keepsake";
import { type Couple, couples, members } from "../db/schema/worlds";
import { addDays, DAY_MS, dayIn } from "../domain/days";
import { randomInviteCode } from "../domain/inviteCode";
import { Refusal } from "../lib/refusal";
import { lockCouple } from "./coupleLock";
import { fillDueDays } from "./dueDays";
import { lockMembership, memberIdsOf } from "./membership";
import { pushAlert } from "./push";
import type { Visit } from "./visit";

async function lockOwnPendingCouple(tx: Db, userId: string): Promise<Couple | null> {
  const coupleId = await lockMembership(tx, userId);
  if (!coupleId) return null;
  const couple = await lockCouple(tx, coupleId);
  if (couple.status === "active") throw new Refusal("already_paired");
  return couple.status === "pending" ? couple : null;
}

async function newInvite(tx: Db, now: Date): Promise<{ inviteCode: string; codeExpiresAt: Date }> {
  const inviteCode = randomInviteCode();
  const [taken] = await tx
    .select({ id: couples.id })
    .from(couples)
    .where(eq(couples.inviteCode, inviteCode));
  if (taken) return newInvite(tx, now);
  return { inviteCode, codeExpiresAt: new Date(+now + limits.inviteDays * DAY_MS) };
}

export function startWorld(
  { deps, userId, now }: Visit,
  { startDate, ...person }: Parsed<typeof pairingApi.start, "body">,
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
    await tx.insert(couples).values({ id, timezone, startDate, ...invite, ...days });
    await tx.insert(members).values({ coupleId: id, userId, seat: "creator", ...person });
    await tx.update(users).set(person).where(eq(users.id, userId));
    return { id, ...invite, codeExpiresAt: invite.codeExpiresAt.toISOString() };
  });
}

export function renewInvite({ deps, userId, now }: Visit): Promise<Invite> {
  return deps.transaction(async (tx) => {
    const couple = await lockOwnPendingCouple(tx, userId);
    if (!couple) throw new Refusal("no_world");
    const invite = await newInvite(tx, now);
    await tx.update(couples).set(invite).where(eq(couples.id, couple.id));
    return { ...invite, codeExpiresAt: invite.codeExpiresAt.toISOString() };
  });
}

async function beginLifeTogether(tx: Db, couple: Couple, now: Date): Promise<void> {
  const { id: coupleId, startDate } = couple;
  const day = dayIn(couple.timezone, now);
  const beginning = {
    status: "active",
    pairedOn: day,
    plantedOn: day,
    filledThrough: addDays(day, -1),
  } as const;
  await tx.update(couples).set(beginning).where(eq(couples.id, coupleId));
  await fillDueDays(tx, { ...couple, ...beginning }, now);
  if (startDate) {
    await tx.insert(dates).values({
      coupleId,
      kind: "custom",
      title: "Our anniversary",
      date: startDate,
      yearly: true,
    });
  }
}

export async function joinWorld(
  { deps, userId, now }: Visit,
  { code, ...person }: Parsed<typeof pairingApi.join, "body">,
): Promise<{ id: string }> {
  const { coupleId, to } = await deps.transaction(async (tx) => {
    const ownId = await lockMembership(tx, userId);
    // Both worlds are locked in order of id, so two people joining each other can't deadlock.
    const locked = await tx
      .select()
      .from(couples)
      .where(or(eq(couples.inviteCode, code), ownId ? eq(couples.id, ownId) : undefined))
      .orderBy(couples.id)
      .for("update");
    const own = locked.find(({ id }) => id === ownId);
    const invited = locked.find(({ inviteCode }) => inviteCode === code);

    if (own?.status === "active") throw new Refusal("already_paired");
    if (!invited) throw new Refusal("code_not_found");
    if (invited === own) throw new Refusal("own_code");
    if (invited.status !== "pending") throw new Refusal("world_full");
    if (invited.codeExpiresAt <= now) throw new Refusal("code_expired");

    if (own?.status === "pending") await tx.delete(couples).where(eq(couples.id, own.id));
    await tx.insert(members).values({ coupleId: invited.id, userId, seat: "joiner", ...person });
    await tx.update(users).set(person).where(eq(users.id, userId));
    await beginLifeTogether(tx, invited, now);
    return { coupleId: invited.id, to: await memberIdsOf(tx, invited.id) };
  });
  deps.events.publish({ to, event: { type: "partner_joined", coupleId } });
  const creatorId = to.find((id) => id !== userId);
  if (creatorId) pushAlert(deps, creatorId, alertFrom(person.displayName, "joined", coupleId));
  return { id: coupleId };
}
