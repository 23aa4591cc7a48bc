import type { Prompt, Reveal, Ritual, RitualSummary } from "@windowsill/shared/rituals";
import { countMatches } from "./matches";
import type { Seat } from "./seats";

export interface RitualHeading extends Omit<RitualSummary, "status"> {
  awaiting: Seat | "both" | null;
}

export type StoredAnswer = Reveal["mine"] & { userId: string };

export interface StoredRitual extends RitualHeading {
  prompts: Prompt[];
  answers: StoredAnswer[];
}

interface Viewer {
  userId: string;
  seat: Seat;
}

interface RitualView {
  ritual: Ritual;
  /** Null while the ritual is sealed. */
  revealed: Pick<Reveal, "mine" | "theirs" | "matches"> | null;
}

function statusFor({ state, awaiting }: RitualHeading, seat: Seat): RitualSummary["status"] {
  if (state === "open") return "unplayed";
  const awaitsViewer = awaiting === seat || awaiting === "both";
  if (state === "half") return awaitsViewer ? "partner_played" : "waiting";
  return awaitsViewer ? "ready" : "seen";
}

export function summariseRitual(heading: RitualHeading, seat: Seat): RitualSummary {
  const { id, day, type, title, state } = heading;
  return { id, day, type, title, state, status: statusFor(heading, seat) };
}

function withoutAuthor({ values, because, line }: StoredAnswer): Reveal["mine"] {
  return { values, because, line };
}

/** All that a viewer may see of a ritual. No answer leaves the server by any other way. */
export function viewRitual(stored: StoredRitual, viewer: Viewer): RitualView {
  const mine = stored.answers.find(({ userId }) => userId === viewer.userId);
  const ritual: Ritual = {
    ...summariseRitual(stored, viewer.seat),
    prompts: stored.prompts,
    mine: mine ? { values: mine.values, because: mine.because } : null,
  };
  if (stored.state !== "revealed" || !mine) return { ritual, revealed: null };

  const theirs = stored.answers.find(({ userId }) => userId !== viewer.userId);
  const comparable = theirs && stored.type !== "question";
  return {
    ritual,
    revealed: {
      mine: withoutAuthor(mine),
      theirs: theirs ? withoutAuthor(theirs) : null,
      matches: comparable ? countMatches(mine.values, theirs.values) : null,
    },
  };
}
