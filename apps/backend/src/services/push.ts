import { type Alert, isMuted } from "@windowsill/shared/alerts";
import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, type Slots } from "../db/prepared";
import { sessions, users } from "../db/schema/accounts";
import type { Dependencies } from "../dependencies";
import { describeFailure } from "../lib/failures";
import type { PushService } from "../ports/push";

const findDevices = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select({ pushToken: sessions.pushToken, mutedTopics: users.mutedTopics })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.userId, userId)),
);

async function sendToDevices(
  db: Db,
  push: PushService,
  userId: string,
  alert: Alert,
): Promise<void> {
  const devices = await findDevices(db, { userId });
  await Promise.all(
    devices.map(
      ({ pushToken, mutedTopics }) =>
        pushToken && !isMuted(alert.kind, mutedTopics) && push.send(pushToken, alert),
    ),
  );
}

/** Pushes in the background, unless the person has muted the topic. Badges cover a failure. */
export function pushAlert({ db, push, log }: Dependencies, userId: string, alert: Alert): void {
  if (!push) return;
  sendToDevices(db, push, userId, alert).catch((error: unknown) =>
    log.warn(describeFailure(error), "push not sent"),
  );
}
