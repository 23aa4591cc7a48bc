import { pathTo } from "@windowsill/shared/endpoint";
import { stageNames } from "@windowsill/shared/plant";
import { type WidgetContent, widgetApi } from "@windowsill/shared/widget";
import { eq } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { sessions } from "../db/schema/accounts";
import { couples, members } from "../db/schema/worlds";
import type { Dependencies } from "../dependencies";
import { plantAt } from "../domain/growth";
import { Refusal } from "../lib/refusal";
import { hashToken, randomToken } from "../lib/tokens";
import { changeActiveWorld } from "./change";
import { readFile } from "./files";
import { latestDoodle } from "./homeQuery";
import { joins, partners, type Visit } from "./visit";

const selectWidget = prepared((db, { tokenHash }: Slots<{ tokenHash: string }>) =>
  db
    .select({ points: couples.points, partnerName: partners.displayName, doodle: latestDoodle })
    .from(sessions)
    .innerJoin(members, joins.member)
    .innerJoin(couples, joins.couple)
    .innerJoin(partners, joins.partner)
    .where(eq(sessions.widgetTokenHash, tokenHash)),
);

const storeToken = prepared((db, slots: Slots<{ sessionId: string; tokenHash: string }>) =>
  db
    .update(sessions)
    .set({ widgetTokenHash: slots.tokenHash })
    .where(eq(sessions.id, slots.sessionId)),
);

export function issueWidgetToken(visit: Visit): Promise<{ token: string }> {
  const token = randomToken();
  return changeActiveWorld(visit, async ({ tx, sessionId }) => {
    await storeToken(tx, { sessionId, tokenHash: hashToken(token) });
    return { token };
  });
}

export async function readWidget({ db }: Dependencies, token: string): Promise<WidgetContent> {
  const [row] = await selectWidget(db, { tokenHash: hashToken(token) });
  if (!row) throw new Refusal("signed_out");
  const { stage } = plantAt(row.points);
  if (!row.doodle) return { stage, caption: stageNames[stage], doodle: null };
  const { id } = row.doodle;
  const doodle = { id, imageUrl: pathTo(widgetApi.image, id) };
  return { stage, caption: `From ${row.partnerName}`, doodle };
}

export async function readWidgetImage(
  deps: Dependencies,
  token: string,
  id: string,
): Promise<Uint8Array> {
  const { doodle } = await readWidget(deps, token);
  if (doodle?.id !== id) throw new Refusal("not_found");
  return readFile(deps, id);
}
