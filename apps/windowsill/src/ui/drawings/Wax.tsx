import { type ReactElement, useId } from "react";
import { Circle, ClipPath, Defs, G, Path } from "react-native-svg";

/** How far the wax ran at each bulge and dip around the stamp. */
const REACH = [51, 43, 50, 44, 52, 43, 49, 43, 51, 44, 52, 43, 50, 42, 51, 44, 50, 43, 52, 43];

const corners = REACH.map((reach, index) => {
  const angle = (2 * Math.PI * index) / REACH.length;
  return { x: reach * Math.sin(angle), y: -reach * Math.cos(angle) };
});

const OUTLINE = [...corners, ...corners.slice(0, 1)]
  .map(({ x, y }, index) => {
    const next = corners[(index + 1) % corners.length] ?? { x, y };
    const halfway = `${((x + next.x) / 2).toFixed(1)} ${((y + next.y) / 2).toFixed(1)}`;
    return index === 0 ? `M${halfway}` : `Q${x.toFixed(1)} ${y.toFixed(1)} ${halfway}`;
  })
  .join("");

/** The stamped wax, or the piece of it that lies inside a path. */
export function Wax({ piece }: { piece?: string }): ReactElement {
  const id = useId();
  return (
    <G>
      {piece ? (
        <Defs>
          <ClipPath id={id}>
            <Path d={piece} />
          </ClipPath>
        </Defs>
      ) : null}
      <G clipPath={piece && `url(#${id})`}>
        <Path d={OUTLINE} transform="translate(0 2.5)" fill="#872B23" />
        <Path d={OUTLINE} fill="#B94336" />
        <Circle cy={1} r={33.5} fill="#D8705F" />
        <Circle cy={-0.6} r={33} fill="#872B23" />
        <Circle cy={0.6} r={31.6} fill="#A1362B" />
        <Path
          d="M-36-16A39 39 0 0 1-15-36"
          stroke="#DD7C6B"
          strokeWidth={2.4}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M0 20Q1.5 9 0 1"
          stroke="#F8D2C6"
          strokeWidth={3.2}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M0 5C-13 6-20-2-20-11C-8-12 0-6 0 5ZM0 2C-1-11 7-18 20-18C21-6 13 2 0 2Z"
          fill="#F8D2C6"
        />
      </G>
    </G>
  );
}
