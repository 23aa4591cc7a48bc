import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";
import type { Petals } from "./petals";

const PETAL = "M0 0C-7-7-12-17-9-25C-6-33 6-33 9-25C12-17 7-7 0 0Z";
const ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const RINGS = [
  { shade: "deep", turn: 22.5, scale: 0.96 },
  { shade: "outer", turn: 0, scale: 1.04 },
  { shade: "inner", turn: 22.5, scale: 0.66 },
] as const;

export function Flower({ petals }: { petals: Petals }): ReactElement {
  return (
    <G>
      {RINGS.map(({ shade, turn, scale }) => (
        <G key={shade} transform={`rotate(${turn}) scale(${scale})`}>
          {ANGLES.map((angle) => (
            <Path key={angle} d={PETAL} transform={`rotate(${angle})`} fill={petals[shade]} />
          ))}
        </G>
      ))}
      <Circle r={9} fill="#E5A02F" />
      <Circle r={4} fill="#F8D06C" />
      {ANGLES.map((angle) => (
        <Circle key={angle} cy={-6.4} r={1} transform={`rotate(${angle})`} fill="#FBE3A0" />
      ))}
    </G>
  );
}
