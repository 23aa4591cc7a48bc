import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import type { LeafShape } from "./plantShape";

const sunny = { upper: "#86BB80", lower: "#69A56C" };
const shaded = { upper: "#5C9B66", lower: "#478455" };

export function Leaf({ x, y, side, scale, lift }: LeafShape): ReactElement {
  const green = side === -1 ? sunny : shaded;
  return (
    <G transform={`translate(${x} ${y}) scale(${side * scale} ${scale}) rotate(${-lift})`}>
      <Path d="M0 0C7-13 27-14 41-2C30 12 9 12 0 0Z" fill={green.upper} />
      <Path d="M0 0Q20 1 41-2C30 12 9 12 0 0Z" fill={green.lower} />
      <Path
        d="M2 0Q18 .8 32-.9"
        stroke="#D3E8C6"
        strokeOpacity={0.7}
        strokeWidth={0.9}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
