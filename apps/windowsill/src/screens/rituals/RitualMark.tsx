import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Feather from "lucide-react-native/icons/feather";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Seal } from "../../ui/drawings/Seal";
import { Icon } from "../../ui/Icon";
import { radius, type Tone, useTheme } from "../../ui/theme";
import type { Standing } from "./standing";

const unsealed: Partial<Record<Standing, { icon: LucideIcon; tone: Tone }>> = {
  unplayed: { icon: Feather, tone: "wax" },
  unsent: { icon: Clock, tone: "wax" },
  refused: { icon: CircleAlert, tone: "wax" },
  seen: { icon: MailOpen, tone: "leaf" },
};

/** The wax seal is worn only while something is sealed. */
export function RitualMark({ standing, size }: { standing: Standing; size: number }): ReactElement {
  const { colors } = useTheme();
  const mark = unsealed[standing];
  if (!mark) return <Seal size={size} />;
  const disc = { width: size, height: size, backgroundColor: colors[`${mark.tone}Tint`] };
  return (
    <View style={[styles.disc, disc]}>
      <Icon {...mark} size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
