import { type ReactElement, useId } from "react";
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { useTheme } from "../theme";
import { daylightAt } from "./daylight";

const ARCH = "M30 204V123A120 120 0 0 1 270 123V204Z";
const CLOUD = "M0 0A6 6 0 0 1 2-11.8A10 10 0 0 1 21-15A8 8 0 0 1 33-10A5 5 0 0 1 35 0Z";
const CRESCENT = "M3-16A16.3 16.3 0 1 1-15 6A14.5 14.5 0 0 0 3-16Z";
const STAR = "M0-4Q.6-.6 4 0Q.6 .6 0 4Q-.6 .6-4 0Q-.6-.6 0-4Z";
const STARS = [
  [84, 62, 1.1],
  [116, 32, 0.6],
  [58, 112, 0.7],
  [100, 100, 0.5],
  [178, 28, 0.9],
  [246, 112, 1],
  [208, 128, 0.5],
  [76, 138, 0.45],
] as const;

const woods = {
  light: { frame: "#F0E4D1", sill: "#E4D3B9", shade: "#D5C1A3" },
  dark: { frame: "#38323F", sill: "#4D4657", shade: "#332E3B" },
};

export function WindowView({ hour }: { hour: number }): ReactElement {
  const { scheme } = useTheme();
  const id = useId();
  const sky = daylightAt(hour, scheme);
  const wood = woods[scheme];
  return (
    <G>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={sky.top} />
          <Stop offset={0.82} stopColor={sky.horizon} />
        </LinearGradient>
        <ClipPath id={`${id}arch`}>
          <Path d={ARCH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}arch)`}>
        <Path d={ARCH} fill={`url(#${id}sky)`} />
        <G transform={`translate(${sky.orbAt.x} ${sky.orbAt.y})`} fill={sky.orb}>
          <Circle r={35} opacity={sky.night ? 0.03 : 0.12} />
          <Circle r={27} opacity={sky.night ? 0.05 : 0.2} />
          {sky.night ? <Path d={CRESCENT} /> : <Circle r={19} />}
        </G>
        {sky.night ? (
          STARS.map(([x, y, scale]) => (
            <Path
              key={x}
              d={STAR}
              transform={`translate(${x} ${y}) scale(${scale})`}
              fill={sky.cloud}
            />
          ))
        ) : (
          <G fill={sky.cloud} opacity={0.85}>
            <Path d={CLOUD} transform="translate(60 100) scale(1.1)" />
            <Path d={CLOUD} transform="translate(236 122) scale(-0.8 0.8)" />
          </G>
        )}
        <Path d="M30 172C80 176 120 182 165 170S235 152 270 162V204H30Z" fill={sky.farHill} />
        <Path d="M30 165C70 150 105 162 145 177S230 190 270 180V204H30Z" fill={sky.nearHill} />
      </G>
      <Path d={ARCH} stroke={wood.frame} strokeWidth={6} fill="none" />
      <Rect x={16} y={208} width={268} height={8} rx={3} fill={wood.shade} />
      <Rect y={201} width={300} height={10} rx={5} fill={wood.sill} />
    </G>
  );
}
