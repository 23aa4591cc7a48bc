import { type AlertKind, alertFrom } from "@windowsill/shared/alerts";
import type { WorldEvent } from "@windowsill/shared/events";
import type { Db } from "../db/database";
import type { Couple } from "../db/schema/worlds";
import { Refusal } from "../lib/refusal";
import { activeWorld } from "./access";
import { lockCouple } from "./coupleLock";
import { pushAlert } from "./push";
import type { Visit, World } from "./visit";

/** One transaction on a world, holding its lock. */
export interface Change extends Visit {
  world: World;
  tx: Db;
  /** The couple's row, once the lock is taken. Other statements queue behind it in any case. */
  couple: Promise<Couple>;
  /** What to do once the transaction has committed, and only then. */
  afterCommit: (() => void)[];
}

export async function changeWorld<T>(
  visit: Visit,
  world: World,
  work: (change: Change) => Promise<T>,
  check?: (couple: Couple) => void,
): Promise<T> {
  const afterCommit: Change["afterCommit"] = [];
  const result = await visit.deps.transaction(async (tx) => {
    const couple = lockCouple(tx, world.id);
    const [, outcome] = await Promise.all([
      couple.then(check),
      work({ ...visit, world, tx, couple, afterCommit }),
    ]);
    return outcome;
  });
  for (const effect of afterCommit) effect();
  return result;
}

/** A change that a closed world does not allow, even one that closed a moment ago. */
export function changeActiveWorld<T>(
  visit: Visit,
  work: (change: Change) => Promise<T>,
): Promise<T> {
  return changeWorld(visit, activeWorld(visit), work, ({ status }) => {
    if (status !== "active") throw new Refusal("world_changed");
  });
}

/** Sends an event to the partner's sockets and, unless told not to, to the visitor's own. */
export function announce(change: Change, event: WorldEvent, audience?: "partner only"): void {
  const to = [change.world.partner?.id, !audience && change.userId].filter(Boolean);
  change.afterCommit.push(() => change.deps.events.publish({ to, event }));
}

export function alertPartner(
  { deps, world, afterCommit }: Change,
  kind: AlertKind,
  id: string,
  emoji?: string | null,
): void {
  const { partner, myName } = world;
  if (partner)
    afterCommit.push(() => pushAlert(deps, partner.id, alertFrom(myName, kind, id, emoji)));
}
