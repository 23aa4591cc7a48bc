import type { Home, Notice } from "@windowsill/shared/home";
import type { RitualSummary } from "@windowsill/shared/rituals";
import type { Entry } from "./sends";

export function withUnsentSeen(ritual: RitualSummary, unsent: Entry[]): RitualSummary {
  const seen = unsent.some(({ kind, id }) => kind === "seen" && id === ritual.id);
  return seen ? { ...ritual, state: "revealed", status: "seen" } : ritual;
}

function isDismissed({ kind, id }: Notice, unsent: Entry[]): boolean {
  return unsent.some(
    (entry) => entry.kind === "dismiss" && entry.body.kind === kind && entry.body.id === id,
  );
}

/** What a person has looked at is no longer news, even before the server has heard. */
export function applyUnsent(home: Home, unsent: Entry[]): Home {
  return {
    ...home,
    ritual: withUnsentSeen(home.ritual, unsent),
    earlier: home.earlier && withUnsentSeen(home.earlier, unsent),
    notices: home.notices.filter((notice) => !isDismissed(notice, unsent)),
  };
}
