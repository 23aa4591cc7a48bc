import type { Moment } from "@windowsill/shared/moments";

/** A moment closes on screen when its time is up, without waiting for a new read. */
export function momentAt(moment: Moment, now: Date): Moment {
  const lapsed = moment.state === "open" && new Date(moment.expiresAt) <= now;
  return lapsed ? { ...moment, state: "expired", partnerPosted: false } : moment;
}

export function promptOf({ prompt }: Pick<Moment, "prompt">): string {
  return prompt ?? "A photo moment";
}

export function explain(
  { state, mine, theirs, partnerPosted }: Moment,
  partnerName: string,
  queued: boolean,
): string {
  if (state === "revealed") {
    return mine || theirs
      ? "Kept in your keepsake. Tap a photo to see all of it."
      : "Both photos have been removed.";
  }
  if (state === "expired") {
    return mine
      ? "This moment has closed, so your photo stays private to you."
      : "This moment has closed.";
  }
  if (partnerPosted) return "Once yours is in, you’ll both see them side by side.";
  return mine || queued
    ? `Only you can see yours until ${partnerName} adds one too.`
    : "One photo each. They stay hidden until both are in.";
}

export const deletionWarnings: Record<Moment["state"], string> = {
  open: "It will be removed, and this moment will end for both of you.",
  revealed: "Your half of this pair will be removed for both of you, and from your keepsake.",
  expired: "Only you can see it, and it will be gone for good.",
};
