import type { DateEntry } from "@windowsill/shared/dates";
import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { Chip } from "../../ui/Chip";
import { Section } from "../../ui/Section";
import type { Tone } from "../../ui/theme";
import { DateRow } from "./DateRow";
import { daysToGo, describeDate } from "./dateWords";

type Props = { dates: DateEntry[]; today: string; onEdit: (entry: DateEntry) => void };

type Group = { title: string; tone: Tone; holds: (entry: DateEntry) => boolean };

const groups: Group[] = [
  { title: "Coming up", tone: "wax", holds: ({ kind, nextOn }) => kind === "custom" && !!nextOn },
  { title: "Milestones", tone: "leaf", holds: ({ kind }) => kind === "milestone" },
  {
    title: "Looking back",
    tone: "dusk",
    holds: ({ kind, nextOn }) => kind === "custom" && !nextOn,
  },
];

export function DateSections({ dates, today, onEdit }: Props): ReactElement[] {
  function row(entry: DateEntry, tone: Tone): ReactElement {
    const { id, title, date, nextOn, kind } = entry;
    return (
      <DateRow
        key={id}
        title={title}
        day={nextOn ?? date}
        tone={tone}
        detail={describeDate(entry)}
        onPress={kind === "custom" ? () => onEdit(entry) : undefined}
      >
        {kind === "custom" && nextOn !== null && (
          <Chip
            tone="leaf"
            icon={nextOn === today ? Heart : undefined}
            label={daysToGo(date, nextOn, today)}
          />
        )}
      </DateRow>
    );
  }

  return groups
    .filter(({ holds }) => dates.some(holds))
    .map(({ title, tone, holds }) => (
      <Section key={title} title={title}>
        {dates.filter(holds).map((entry) => row(entry, tone))}
      </Section>
    ));
}
