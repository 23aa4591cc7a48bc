import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "./Chip";
import { layout, space, type Tone } from "./theme";

type Props = { message: string; icon?: LucideIcon; tone?: Tone };

export function Banner({ message, icon, tone = "dusk" }: Props): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Chip label={message} icon={icon} tone={tone} style={styles.strip} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: layout.gutter, paddingTop: space.sm },
  strip: { alignSelf: "stretch", justifyContent: "center", paddingVertical: space.sm },
});
