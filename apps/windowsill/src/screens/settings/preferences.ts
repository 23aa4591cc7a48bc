import type { Me, Topic } from "@windowsill/shared/account";

export type Preferences = Pick<Me, "mutedTopics" | "reminderHour">;

export type Choice = { setting: Topic; on: boolean } | { setting: "reminder"; hour: number | null };

/** The fields that a choice changes, with their new values. */
export function changesFor({ mutedTopics }: Preferences, choice: Choice): Partial<Preferences> {
  if (choice.setting === "reminder") return { reminderHour: choice.hour };
  const others = mutedTopics.filter((topic) => topic !== choice.setting);
  return { mutedTopics: choice.on ? others : [...others, choice.setting] };
}

export function applyChoice(preferences: Preferences, choice: Choice): Preferences {
  return { ...preferences, ...changesFor(preferences, choice) };
}
