import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "./Chip";
import { layout, space } from "./theme";

type Props = { message: string; icon?: LucideIcon };

export function Banner({ message, icon }: Props): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Chip label={message} icon={icon} tone="dusk" style={styles.strip} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: layout.gutter, paddingTop: space.sm },
  strip: { alignSelf: "stretch", justifyContent: "center", paddingVertical: space.sm },
});
