import type { Note } from "@windowsill/shared/notes";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import type { World } from "../../hooks/useWorld";
import { formatCountdown } from "../../lib/countdown";
import { formatInstant } from "../../lib/when";
import { Card } from "../../ui/Card";
import { Seal } from "../../ui/drawings/Seal";
import { Icon } from "../../ui/Icon";
import { Pictured } from "../../ui/Pictured";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { addressOf } from "./addressOf";
import { stateAt } from "./noteState";

type Props = { note: Note; world: World; onPress: () => void };

function wordsFor(note: Note, due: boolean, { readOnly }: World, now: Date): [string, string] {
  const written = `Written ${formatInstant(note.createdAt, now)}`;
  if (due) return [note.fromMe ? "Theirs to open" : "Ready to open", written];
  if (readOnly) return ["Only you", written];
  return [
    `Opens in ${formatCountdown(note.openAt, now)}`,
    `Locked until ${formatInstant(note.openAt, now)}`,
  ];
}

export function SealedNoteCard({ note, world, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const now = useNow(1000);
  const due = stateAt(note, now, world.readOnly) === "due";
  const ready = due && !note.fromMe;
  const locked = !due && !note.fromMe;
  const [title, detail] = wordsFor(note, due, world, now);
  const { line, tone } = addressOf(note, world.partnerName);

  return (
    <Card
      raised={ready}
      onPress={locked ? undefined : onPress}
      style={ready && { borderColor: colors.wax }}
    >
      <Pictured
        picture={<Seal />}
        trailing={<Icon icon={locked ? Lock : ChevronRight} size={18} tone="softInk" />}
      >
        <Text variant="eyebrow" tone={tone}>
          {line}
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="softInk">
          {detail}
        </Text>
      </Pictured>
    </Card>
  );
}
