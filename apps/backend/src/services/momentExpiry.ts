import { and, eq, lte } from "drizzle-orm";
import { moments } from "../db/schema/gifts";
import { members } from "../db/schema/worlds";
import type { Dependencies } from "../dependencies";
import { storedAsOpen } from "./momentStore";

/** Closes lapsed moments and tells both partners. Reads go by the clock and don't wait for this. */
export async function expireMoments({ db, clock, events }: Dependencies): Promise<void> {
  const lapsed = db.$with("lapsed").as(
    db
      .update(moments)
      .set({ state: "expired" })
      .where(and(storedAsOpen, lte(moments.expiresAt, clock.now())))
      .returning({ id: moments.id, coupleId: moments.coupleId }),
  );
  const rows = await db
    .with(lapsed)
    .select({ momentId: lapsed.id, userId: members.userId })
    .from(lapsed)
    .innerJoin(members, eq(members.coupleId, lapsed.coupleId));
  for (const { momentId, userId } of rows) {
    events.publish({ to: [userId], event: { type: "moment_changed", momentId } });
  }
}
