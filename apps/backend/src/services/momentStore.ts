import { eq, sql } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { moments, photos } from "../db/schema/gifts";
import type { StoredMoment, StoredPhoto } from "../domain/momentSeal";

/** What `viewMoment` takes. It names both partners' photos, sealed or not. */
export const storedMomentColumns = {
  id: moments.id,
  coupleId: moments.coupleId,
  prompt: moments.prompt,
  state: moments.state,
  startedBy: moments.startedBy,
  startedAt: moments.startedAt,
  expiresAt: moments.expiresAt,
  photos: sql<StoredPhoto[]>`(
    select coalesce(json_agg(json_build_object('id', ${photos.id}, 'userId', ${photos.userId})), '[]')
    from ${photos} where ${eq(photos.momentId, moments.id)})`,
};

/** Written out, not bound, so that a prepared plan can use the index of open moments. */
export const storedAsOpen = sql`${moments.state} = 'open'`;

export const findMoment = prepared((db, { id }: Slots<{ id: string }>) =>
  db.select(storedMomentColumns).from(moments).where(eq(moments.id, id)),
);

export const setMomentState = prepared(
  (db, { id, state }: Slots<Pick<StoredMoment, "id" | "state">>) =>
    db.update(moments).set({ state }).where(eq(moments.id, id)),
);
