import { doodlesApi } from "@windowsill/shared/doodles";
import { pathTo } from "@windowsill/shared/endpoint";
import type { Home } from "@windowsill/shared/home";
import type { Dependencies } from "../dependencies";
import { coupleDay } from "../domain/calendar";
import { addDays, startOfDay } from "../domain/days";
import { plantAt } from "../domain/growth";
import { noticesShowing } from "../domain/notices";
import { summariseRitual } from "../domain/ritualSeal";
import { streakOn } from "../domain/streak";
import { Refusal } from "../lib/refusal";
import { hashToken } from "../lib/tokens";
import { catchUp } from "./dueDays";
import { selectHome } from "./homeQuery";

async function readHomeOn(
  deps: Dependencies,
  request: { tokenHash: string; now: Date; day: string | null },
): Promise<Home> {
  const [row] = await selectHome(deps.db, request);
  if (!row) throw new Refusal("signed_out");
  const { member, partner, couple, ritual, earlier, doodle } = row;
  if (!member || !partner || !couple) throw new Refusal("no_world");

  const today = request.day ?? coupleDay(couple, request.now);
  if (ritual?.day !== today) {
    if (request.day) throw new Error("A day that was just filled has no ritual");
    await catchUp(deps, couple.id, request.now);
    return readHomeOn(deps, { ...request, day: today });
  }
  const now = request.now.toISOString();
  return {
    coupleId: couple.id,
    now,
    nextDayAt: startOfDay(couple.timezone, addDays(today, 1)).toISOString(),
    timezone: couple.timezone,
    myName: member.name,
    partner,
    plant: plantAt(couple.points),
    streak: { current: streakOn(today, couple, couple.skippedDays), best: couple.bestStreak },
    ritual: summariseRitual(ritual, member.seat),
    earlier: earlier && summariseRitual(earlier, member.seat),
    doodle: doodle && { ...doodle, imageUrl: pathTo(doodlesApi.image, doodle.id) },
    notices: noticesShowing(member.notices, now),
  };
}

export function readHome(deps: Dependencies, token: string): Promise<Home> {
  return readHomeOn(deps, { tokenHash: hashToken(token), now: deps.clock.now(), day: null });
}
