import type { Note } from "@windowsill/shared/notes";
import { countCharacters } from "@windowsill/shared/text";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatInstant } from "../../lib/when";
import { Appear } from "../../ui/Appear";
import { Card } from "../../ui/Card";
import { Seal } from "../../ui/drawings/Seal";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

/** Up to this many characters, a note is set large. */
const FEW_WORDS = 240;
const SEAL = 52;

export function Letter({ note: { body, createdAt } }: { note: Note }): ReactElement {
  const now = useNow();
  return (
    <Appear>
      <Card raised style={styles.letter}>
        <View style={styles.seal}>
          <Seal size={SEAL} />
        </View>
        <Text
          variant={countCharacters(body ?? "") > FEW_WORDS ? "body" : "headline"}
          userText
          selectable
        >
          {body}
        </Text>
        <Text variant="caption" tone="softInk">
          {`Written ${formatInstant(createdAt, now)}`}
        </Text>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  letter: {
    gap: space.xl,
    marginTop: SEAL / 2,
    marginBottom: SEAL,
    padding: space.xl,
    paddingTop: 0,
  },
  seal: { alignSelf: "center", marginTop: -SEAL / 2 },
});
