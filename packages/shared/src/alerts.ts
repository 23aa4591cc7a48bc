import type { Topic } from "./account";

/** A notification, whether it comes by push or is raised on the phone. It holds no content. */
export interface Alert {
  kind: AlertKind;
  /** The id of the thing that it is about, so that a phone shows it once. */
  id: string;
  title: string;
  body: string;
}

const wording = {
  joined: { topic: null, body: "has joined your world" },
  played: { topic: "rituals", body: "has sealed a ritual" },
  ready: { topic: "rituals", body: "has played too. It’s ready to open" },
  doodle: { topic: "doodles", body: "drew you something" },
  nudge: { topic: "nudges", body: "is thinking of you" },
  note: { topic: "notes", body: "left you a sealed note" },
  note_due: { topic: "notes", body: "left a note that you can open now" },
  moment: { topic: "moments", body: "started a photo moment" },
  moment_revealed: { topic: "moments", body: "has added a photo too. Have a look" },
} as const satisfies Record<string, { topic: Topic | null; body: string }>;

export type AlertKind = keyof typeof wording;

export function isMuted(kind: AlertKind, mutedTopics: readonly Topic[]): boolean {
  const { topic } = wording[kind];
  return topic !== null && mutedTopics.includes(topic);
}

export function alertFrom(
  partnerName: string,
  kind: AlertKind,
  id: string,
  emoji?: string | null,
): Alert {
  const body = `${partnerName} ${wording[kind].body}${emoji ? ` ${emoji}` : "."}`;
  return { kind, id, title: "Windowsill", body };
}
