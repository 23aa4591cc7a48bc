import { alertFrom } from "@windowsill/shared/alerts";
import { and, eq, lte, not } from "drizzle-orm";
import { notes } from "../db/schema/gifts";
import { couples, members } from "../db/schema/worlds";
import type { Dependencies } from "../dependencies";
import { pushAlert } from "./push";
import { joins, partners } from "./visit";

/** Tells each recipient, once, that a note's time has come. */
export async function announceDueNotes(deps: Dependencies): Promise<void> {
  const { db, clock, events } = deps;
  const due = db.$with("due").as(
    db
      .update(notes)
      .set({ announced: true })
      .where(and(not(notes.announced), lte(notes.openAt, clock.now())))
      .returning({ id: notes.id, coupleId: notes.coupleId, userId: notes.userId }),
  );
  const rows = await db
    .with(due)
    .select({ noteId: due.id, authorName: members.displayName, recipientId: partners.userId })
    .from(due)
    .innerJoin(members, and(eq(members.coupleId, due.coupleId), eq(members.userId, due.userId)))
    .innerJoin(couples, joins.couple)
    .innerJoin(partners, joins.partner)
    .where(eq(couples.status, "active"));

  for (const { noteId, authorName, recipientId } of rows) {
    events.publish({ to: [recipientId], event: { type: "note_due", noteId } });
    pushAlert(deps, recipientId, alertFrom(authorName, "note_due", noteId));
  }
}
