import type { ReactElement } from "react";
import { type Animated, type DimensionValue, View } from "react-native";
import { Path, Rect } from "react-native-svg";
import { during } from "../motion";
import { Greenery } from "./Greenery";
import { Layer } from "./Layer";

type Props = {
  growth: number;
  generation: number;
  size?: DimensionValue;
  /** From 0 to 1, the plant sways and comes to rest. */
  sway?: Animated.Value;
};

const VIEW_BOX = "-53 -159 106 212";
const SOIL = "50% 75%";

export function Plant({ growth, generation, size = 120, sway }: Props): ReactElement {
  const rotate = sway
    ? during(
        sway,
        [0, 0.25, 0.55, 0.8, 0.94, 1],
        ["0deg", "6deg", "-5deg", "3deg", "-1deg", "0deg"],
      )
    : "0deg";
  return (
    <View aria-hidden style={{ height: size, aspectRatio: 1 / 2 }}>
      <Layer viewBox={VIEW_BOX} style={{ transformOrigin: SOIL, transform: [{ rotate }] }}>
        <Greenery growth={growth} generation={generation} />
      </Layer>
      <Layer viewBox={VIEW_BOX}>
        <Path d="M-30 3C-20-6 20-6 30 3Z" fill="#5E4130" />
        <Path d="M-31 12H31L25.5 47Q24.5 53 18 53H-18Q-24.5 53-25.5 47Z" fill="#C9764D" />
        <Path d="M19 12H31L25.5 47Q24.5 53 18 53H11Q15 52 15.6 47Z" fill="#BD6A43" />
        <Path d="M-31 12H31L29.9 19H-29.9Z" fill="#B0603C" />
        <Rect x={-36} y={1} width={72} height={14} rx={5} fill="#DB8D62" />
        <Rect x={-30} y={4.5} width={20} height={2.4} rx={1.2} fill="#EBAE88" />
        <Path d="M0 41C-10 35-6 27 0 32C6 27 10 35 0 41Z" fill="#E5A37B" />
      </Layer>
    </View>
  );
}
