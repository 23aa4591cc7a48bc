import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Appear } from "./Appear";
import { space, useTheme } from "./theme";

/** Long enough that a quick answer never flashes a spinner. */
const GRACE_MS = 200;

export function LoadingState({ label = "Loading" }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Appear delay={GRACE_MS} style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.wax} />
    </Appear>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
});
