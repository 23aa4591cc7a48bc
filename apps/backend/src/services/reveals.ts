import type { Reveal } from "@windowsill/shared/rituals";
import { and, eq } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { answers, rituals } from "../db/schema/rituals";
import { viewRitual } from "../domain/ritualSeal";
import { otherSeat, type Seat } from "../domain/seats";
import { Refusal } from "../lib/refusal";
import { announce, type Change, changeWorld } from "./change";
import { findRitual, type RitualRow, ritualIn } from "./ritualStore";
import { findOwnRitual } from "./rituals";
import { receive, type Send } from "./sends";
import type { Visit, World } from "./visit";

const storeAwaiting = prepared(
  (db, { id, awaiting }: Slots<{ id: string; awaiting: Seat | null }>) =>
    db.update(rituals).set({ awaiting }).where(eq(rituals.id, id)),
);

const storeLine = prepared(
  (db, { id, userId, line }: Slots<{ id: string; userId: string; line: string | null }>) =>
    db
      .update(answers)
      .set({ line })
      .where(and(eq(answers.ritualId, id), eq(answers.userId, userId))),
);

function unseal(stored: RitualRow, world: World): Reveal {
  const { ritual, revealed } = viewRitual(stored, world);
  if (!revealed) throw new Refusal("sealed", "This stays sealed until you have both played.");
  return {
    ...ritual,
    ...revealed,
    talk: stored.talk,
    partnerName: world.partner?.name ?? null,
    readOnly: world.endedAt !== null,
  };
}

export async function readReveal(visit: Visit, id: string): Promise<Reveal> {
  const { stored, world } = await findOwnRitual(visit, id);
  return unseal(stored, world);
}

export function markRevealSeen(send: Send, id: string): Promise<void> {
  return receive(send, async ({ tx, world }) => {
    const stored = ritualIn(world, await findRitual(tx, id));
    if (unseal(stored, world).status === "seen") return;
    const awaiting = stored.awaiting === "both" ? otherSeat(world.seat) : null;
    await storeAwaiting(tx, { id, awaiting });
  });
}

export async function setLine(send: Send, id: string, line: string | null): Promise<Reveal> {
  async function write(change: Change): Promise<Reveal> {
    const { tx, world, userId } = change;
    const reveal = unseal(ritualIn(world, await findRitual(tx, id)), world);
    await storeLine(tx, { id, userId, line });
    announce(change, { type: "line_changed", ritualId: id });
    return { ...reveal, mine: { ...reveal.mine, line } };
  }

  // A closed world takes nothing new, but an author can still take a line back.
  const world = line === null ? (await findOwnRitual(send, id)).world : null;
  if (world?.endedAt) return changeWorld(send, world, write);
  return receive(send, write, () => readReveal(send, id));
}
