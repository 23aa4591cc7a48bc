import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Text } from "../../ui/Text";

const SHORT_PROMPT = 48;
const SMALL_PHONE = 360;

/** The largest type that leaves room for the answers. */
export function PromptText({ children }: { children: string }): ReactElement {
  const roomy = useWindowDimensions().width >= SMALL_PHONE;
  const [short, long] = roomy
    ? (["display", "headline"] as const)
    : (["headline", "heading"] as const);
  return (
    <Text
      variant={children.length > SHORT_PROMPT ? long : short}
      heading={2}
      centred
      style={styles.prompt}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // As wide as on its card, so that the reveal breaks its lines in the same places.
  prompt: { alignSelf: "center", width: "100%", maxWidth: 310 },
});
