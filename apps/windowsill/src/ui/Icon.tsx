import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type Color, useTheme } from "./theme";

type Props = { icon: LucideIcon; size?: number; tone?: Color };

export function Icon({ icon: Glyph, size = 22, tone = "ink" }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} strokeWidth={1.9} />
    </View>
  );
}
