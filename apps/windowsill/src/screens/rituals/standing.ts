import type { RitualSummary, RitualType } from "@windowsill/shared/rituals";
import { withUnsentSeen } from "../../sync/applyUnsent";
import type { Entry } from "../../sync/sends";

/** Where a ritual stands for this person, counting what is still on their phone. */
export type Standing = RitualSummary["status"] | "unsent" | "refused";

export const typeNames: Record<RitualType, string> = {
  picks: "Five picks",
  wyr: "Would you rather",
  question: "Weekly question",
};

export function standingOf(ritual: RitualSummary, unsent: Entry[]): Standing {
  const { status } = withUnsentSeen(ritual, unsent);
  const answer = unsent.find(({ kind, id }) => kind === "answer" && id === ritual.id);
  const accepted = status !== "unplayed" && status !== "partner_played";
  if (!answer || accepted) return status;
  return answer.status === "refused" ? "refused" : "unsent";
}

export function standingInBrief(
  standing: Standing,
  { partnerName, readOnly }: { partnerName: string; readOnly: boolean },
): string {
  if (readOnly && standing !== "ready" && standing !== "seen") {
    return standing === "unplayed" ? "A quiet day" : "Stayed sealed";
  }
  const words: Record<Standing, string> = {
    unplayed: "Still open",
    partner_played: `${partnerName} has played`,
    unsent: "Waiting to send",
    refused: "Couldn’t be sent",
    waiting: "Yours is sealed",
    ready: "Ready to open",
    seen: "Opened",
  };
  return words[standing];
}

export function routeTo(
  { id, state }: Pick<RitualSummary, "id" | "state">,
  coupleId?: string,
): string {
  const path = `/${state === "revealed" ? "reveal" : "ritual"}/${id}`;
  return coupleId ? `${path}?coupleId=${encodeURIComponent(coupleId)}` : path;
}
