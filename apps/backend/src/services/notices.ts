import type { Notice, NoticeKind } from "@windowsill/shared/home";
import { and, eq, sql } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { members } from "../db/schema/worlds";
import type { NoticeBoard } from "../domain/notices";
import { otherSeat, type Seat, seats } from "../domain/seats";
import type { Change } from "./change";
import { receive, type Send } from "./sends";

type About = Pick<Notice, "kind" | "id">;

interface NewNotice extends About {
  seat?: Seat;
  at?: Date;
  until?: Date;
  detail?: string | null;
}

const pin = prepared(
  (db, { coupleId, seat, board }: Slots<{ coupleId: string; seat: Seat; board: NoticeBoard }>) =>
    db
      .update(members)
      .set({ notices: sql`${members.notices} || ${board}` })
      .where(and(eq(members.coupleId, coupleId), eq(members.seat, seat))),
);

const unpin = prepared(
  (db, { coupleId, from, kind, id }: Slots<About & { coupleId: string; from: readonly Seat[] }>) =>
    db
      .update(members)
      .set({ notices: sql`${members.notices} - ${kind}::text` })
      .where(
        and(
          eq(members.coupleId, coupleId),
          sql`${members.seat} = any(${from})`,
          sql`${members.notices} -> ${kind}::text ->> 'id' = ${id}`,
        ),
      ),
);

/** Puts a badge on Home: the partner's, from now on, unless the notice says otherwise. */
export async function leaveNotice({ tx, world, now }: Change, notice: NewNotice): Promise<void> {
  const { kind, id, seat = otherSeat(world.seat), at = now, until, detail = null } = notice;
  const board = { [kind]: { id, at: at.toISOString(), until: until?.toISOString(), detail } };
  await pin(tx, { coupleId: world.id, seat, board });
}

/** Takes a notice back from whoever has it. */
export async function withdrawNotice(
  { tx, world }: Change,
  kind: NoticeKind,
  id: string,
): Promise<void> {
  await unpin(tx, { coupleId: world.id, from: seats, kind, id });
}

export function dismissNotice(send: Send, about: About): Promise<void> {
  return receive(send, async ({ tx, world }) => {
    await unpin(tx, { coupleId: world.id, from: [world.seat], ...about });
  });
}
