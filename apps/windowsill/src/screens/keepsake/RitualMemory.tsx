import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Bubble } from "../../ui/Bubble";
import { Envelope } from "../../ui/drawings/Envelope";
import { Seal } from "../../ui/drawings/Seal";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { Captioned } from "./Captioned";
import type { Memory } from "./memoryRows";

type Props = { ritual: Extract<Memory, { kind: "ritual" }>; isMatch: boolean; partnerName: string };

const ANSWER_LINES = 4;

export function RitualMemory({ ritual, isMatch, partnerName }: Props): ReactElement {
  const { title, text, mine, theirs, matched } = ritual;
  if (!ritual.seen) {
    return <Captioned drawing={<Envelope width={64} />} title={title} caption="Ready to open" />;
  }
  if (ritual.type === "picks") {
    return (
      <Captioned
        drawing={<Seal size={42} />}
        eyebrow={isMatch ? "Matched picks" : undefined}
        title={title}
        caption={matched.join(" · ") || "Five picks to look back on"}
      />
    );
  }

  const [shared] = matched;
  const answers = shared
    ? ([{ tone: "leaf", name: "Both of you", words: shared }] as const)
    : ([
        { tone: "wax", name: "You", words: mine },
        { tone: "dusk", name: partnerName, words: theirs },
      ] as const);
  return (
    <View style={styles.answers}>
      <Text variant="heading">{text}</Text>
      {answers.map(({ words, ...who }) =>
        words ? <Bubble key={who.tone} {...who} text={words} numberOfLines={ANSWER_LINES} /> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.sm } });
