import { ritualsApi, wordsFor } from "@windowsill/shared/rituals";
import Eye from "lucide-react-native/icons/eye";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useRead } from "../../hooks/useRead";
import { formatDay } from "../../lib/when";
import type { Entry, SendKind } from "../../sync/sends";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { DoodleTile } from "../doodles/DoodleTile";
import { Photo } from "../moments/Photo";

/** Partners see each other's screens, so these stay hidden until asked for. */
const SEALED: SendKind[] = ["answer", "note", "photo"];

function Words({ lines }: { lines: (string | null | undefined)[] }): ReactElement {
  return (
    <Text userText selectable>
      {lines.filter(Boolean).join("\n")}
    </Text>
  );
}

function AnswerWords({ entry: { id = "", body } }: { entry: Entry<"answer"> }): ReactElement {
  const prompts = useRead(ritualsApi.read, { id }).data?.prompts ?? [];
  const chosen = body.values.map((value, place) => {
    const prompt = prompts[place];
    return prompt ? wordsFor(prompt, value) : value;
  });
  return <Words lines={[...chosen, body.because]} />;
}

export function UnsentContent({ entry }: { entry: Entry }): ReactNode {
  const [shown, setShown] = useState(!SEALED.includes(entry.kind));
  const nothingToSpoil = entry.refusal?.code === "moment_expired";
  if (!shown && !nothingToSpoil) {
    return <Button variant="secondary" icon={Eye} label="Show me" onPress={() => setShown(true)} />;
  }
  switch (entry.kind) {
    case "answer":
      return <AnswerWords entry={entry} />;
    case "doodle":
      return <DoodleTile source={entry.image} label="Your doodle" size={140} />;
    case "photo":
      return <Photo source={entry.image} label="Your photo" whole style={styles.photo} />;
    case "line":
      return <Words lines={[entry.body.text ?? "Your line will be removed."]} />;
    case "nudge":
      return <Words lines={[`Thinking of you ${entry.body.emoji ?? ""}`]} />;
    case "note":
      return <Words lines={[entry.body.body]} />;
    case "moment":
      return <Words lines={[entry.body.prompt]} />;
    case "date":
      return <Words lines={[entry.body.title, formatDay(entry.body.date, "full")]} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1 } });
