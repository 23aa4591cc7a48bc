import { isDeepStrictEqual } from "node:util";
import type { Parsed } from "@windowsill/shared/endpoint";
import {
  type Answer,
  findAnswerProblem,
  type Ritual,
  type ritualsApi,
} from "@windowsill/shared/rituals";
import { eq } from "drizzle-orm";
import { prepared, type Slots } from "../db/prepared";
import { answers, rituals } from "../db/schema/rituals";
import { MATCHES_WORTH_KEEPING } from "../domain/matches";
import { type RitualHeading, viewRitual } from "../domain/ritualSeal";
import { otherSeat } from "../domain/seats";
import { Refusal } from "../lib/refusal";
import { recordAction } from "./actions";
import { alertPartner, announce } from "./change";
import { remember } from "./remember";
import { findRitual, type RitualRow, ritualIn } from "./ritualStore";
import { readRitual } from "./rituals";
import { type Delivery, receive, type Send } from "./sends";

type Progress = Pick<RitualHeading, "state" | "awaiting">;
type Signature = { ritualId: string; coupleId: string; userId: string; submittedAt: Date };

const storeAnswer = prepared((db, slots: Slots<Answer & Signature & Progress>) => {
  const { ritualId, coupleId, userId, values, because, submittedAt, state, awaiting } = slots;
  const answer = { ritualId, coupleId, userId, values, because, submittedAt };
  return db
    .with(db.$with("answer").as(db.insert(answers).values(answer)))
    .update(rituals)
    .set({ state, awaiting })
    .where(eq(rituals.id, ritualId));
});

function refuseIfPartial({ type, prompts }: RitualRow, { values, because }: Answer): void {
  const problem = findAnswerProblem(prompts, values);
  if (problem) throw new Refusal("bad_input", problem);
  if (because !== null && type !== "wyr") {
    throw new Refusal("bad_input", "Only a would-you-rather takes a “because”.");
  }
}

async function seal(delivery: Delivery, before: RitualRow, answer: Answer): Promise<Ritual> {
  const { tx, world, userId, now } = delivery;
  const { id: ritualId, coupleId, day } = before;
  const progress: Progress =
    before.state === "open"
      ? { state: "half", awaiting: otherSeat(world.seat) }
      : { state: "revealed", awaiting: "both" };
  const bothAnswers = [...before.answers, { ...answer, userId, line: null }];
  const { ritual, revealed } = viewRitual({ ...before, ...progress, answers: bothAnswers }, world);
  const matched = (revealed?.matches ?? 0) >= MATCHES_WORTH_KEEPING;

  await storeAnswer(tx, { ...answer, ...progress, ritualId, coupleId, userId, submittedAt: now });
  if (matched) await remember(tx, { coupleId, kind: "match", refId: ritualId, day });
  if (revealed) await remember(tx, { coupleId, kind: "ritual", refId: ritualId, day });
  await recordAction(delivery, "answer", { revealsRitual: revealed !== null });
  announce(delivery, { type: revealed ? "ritual_revealed" : "ritual_played", ritualId });
  alertPartner(delivery, revealed ? "ready" : "played", ritualId);
  return ritual;
}

export function answerRitual(
  send: Send,
  id: string,
  { values, because = null }: Parsed<typeof ritualsApi.answer, "body">,
): Promise<Ritual> {
  const answer: Answer = { values, because };
  return receive(
    send,
    async (delivery) => {
      const stored = ritualIn(delivery.world, await findRitual(delivery.tx, id));
      refuseIfPartial(stored, answer);
      const { ritual } = viewRitual(stored, delivery.world);
      if (!ritual.mine) return seal(delivery, stored, answer);
      if (!isDeepStrictEqual(ritual.mine, answer)) throw new Refusal("already_answered");
      return ritual;
    },
    () => readRitual(send, id),
  );
}
