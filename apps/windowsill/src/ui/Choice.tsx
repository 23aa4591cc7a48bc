import type { ComponentProps, ReactElement } from "react";
import { Touchable } from "./Touchable";
import { useTheme } from "./theme";

type Props = ComponentProps<typeof Touchable> & { chosen: boolean; ground?: "card" | "paper" };

/** A radio button or checkbox of any shape, which turns to wax when it is chosen. */
export function Choice({ chosen, ground = "card", style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const look = chosen
    ? { backgroundColor: colors.waxTint, borderColor: colors.wax }
    : { backgroundColor: colors[ground], borderColor: colors.line };
  return <Touchable role="radio" {...props} aria-checked={chosen} style={[look, style]} />;
}
