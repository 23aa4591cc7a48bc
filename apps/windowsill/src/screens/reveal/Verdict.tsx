import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Animated, StyleSheet } from "react-native";
import { Chip } from "../../ui/Chip";
import { during } from "../../ui/motion";
import { Text } from "../../ui/Text";

type Props = { matched: boolean; settling: Animated.Value; children: string };

export function Verdict({ matched, settling, children }: Props): ReactElement {
  return (
    <Animated.View style={[styles.verdict, { opacity: during(settling, [0, 0.25], [0, 1]) }]}>
      {matched ? (
        <Chip tone="leaf" icon={Check} label={children} />
      ) : (
        <Text tone="softInk">{children}</Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignSelf: "center", justifyContent: "center", minHeight: 30 },
});
