import { stageOf } from "@windowsill/shared/plant";
import type { ReactElement } from "react";
import { G, Path, Polyline } from "react-native-svg";
import { Bud } from "./Bud";
import { Flower } from "./Flower";
import { Leaf } from "./Leaf";
import { petalsOf } from "./petals";
import { plantShape } from "./plantShape";

type Props = { growth: number; generation: number };

export function Greenery({ growth, generation }: Props): ReactElement {
  const stage = stageOf(growth);
  if (stage === "seed") {
    return (
      <G transform={`rotate(10) scale(${1 + growth * 0.05})`}>
        <Path d="M0 0C-10-1-9-14 0-20C9-14 10-1 0 0Z" fill="#DDB06A" />
        <Path d="M0 0C3-6 3-14 0-20C9-14 10-1 0 0Z" fill="#C8954C" />
        {growth > 0 && <Leaf x={0} y={-19} side={-1} scale={0.14 + growth * 0.04} lift={55} />}
      </G>
    );
  }

  const { stem, tip, leaves } = plantShape(growth);
  return (
    <G>
      {leaves.map((leaf) => (
        <Leaf key={leaf.y} {...leaf} />
      ))}
      {(stage === "sprout" || stage === "leaf") && (
        <G>
          <Leaf {...tip} side={-1} scale={0.56} lift={34} />
          <Leaf {...tip} side={1} scale={0.64} lift={42} />
        </G>
      )}
      <Polyline
        points={stem}
        stroke="#4E8C5A"
        strokeWidth={3.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <G transform={`translate(${tip.x} ${tip.y})`}>
        {stage === "bud" && <Bud petals={petalsOf(generation)} />}
        {stage === "bloom" && <Flower petals={petalsOf(generation)} />}
      </G>
    </G>
  );
}
