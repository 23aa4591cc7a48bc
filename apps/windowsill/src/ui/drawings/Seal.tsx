import type { ReactElement } from "react";
import { type Animated, View } from "react-native";
import { during } from "../motion";
import { useReducedMotion } from "../useReducedMotion";
import { Layer } from "./Layer";
import { Wax } from "./Wax";

type Props = {
  size?: number;
  /** From 0 to 1, the seal cracks, and its halves part and fade. */
  broken?: Animated.Value | Animated.AnimatedInterpolation<number>;
};

const VIEW_BOX = "-52 -52 104 104";
const CRACK = "M4-52L-4-28L6-12L-5 6L5 24L-3 52";
const SIDES = [-1, 1];

export function Seal({ size = 52, broken }: Props): ReactElement {
  const reach = useReducedMotion() ? 0 : 1;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {broken &&
        SIDES.map((side) => {
          const away = side * reach;
          const transform = [
            { translateX: during(broken, [0, 0.3, 1], [0, away * size * 0.05, away * size * 0.4]) },
            { translateY: during(broken, [0.3, 1], [0, reach * size * 0.25]) },
            { rotate: during(broken, [0, 1], ["0deg", `${away * 22}deg`]) },
          ];
          return (
            <Layer
              key={side}
              viewBox={VIEW_BOX}
              style={{ opacity: during(broken, [0.65, 1], [1, 0]), transform }}
            >
              <Wax piece={`${CRACK}H${side * 52}V-52Z`} />
            </Layer>
          );
        })}
      <Layer viewBox={VIEW_BOX} style={broken && { opacity: during(broken, [0, 0.02], [1, 0]) }}>
        <Wax />
      </Layer>
    </View>
  );
}
