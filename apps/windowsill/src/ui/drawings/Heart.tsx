import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../theme";

type Props = { size?: number; color?: string };

export const HEART_OUTLINE =
  "M24.5 42C13 34 4.5 27 4.5 17.5C4.5 7 19 3.5 23.5 15C28 2.5 43.5 5.5 43.5 16.5C43.5 26 34 33 24.5 42Z";

export function Heart({ size = 48, color }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? colors.wax;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        stroke={ink}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={HEART_OUTLINE} fill={ink} fillOpacity={0.16} strokeWidth={2.6} />
        <Path d="M10.5 18Q10.5 13.5 14.5 13" fill="none" strokeWidth={2} />
      </Svg>
    </View>
  );
}
