import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { CANVAS_SIDE, type Stroke } from "./drawing";

const Line = memo(function Line({ color, width, path }: Stroke): ReactElement {
  return (
    <Path
      d={path}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

export function Ink({ strokes }: { strokes: Stroke[] }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIDE} ${CANVAS_SIDE}`}>
      {strokes.map((stroke, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: strokes only come and go at the end.
        <Line key={place} {...stroke} />
      ))}
    </Svg>
  );
}
