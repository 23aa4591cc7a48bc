import { type ReactElement, useEffect } from "react";
import { Animated, StyleSheet } from "react-native";
import { G, Path, Rect } from "react-native-svg";
import { during, ease, useMotionValue } from "../motion";
import { useTheme } from "../theme";
import { useReducedMotion } from "../useReducedMotion";
import { Layer } from "./Layer";
import { Seal } from "./Seal";

type Props = {
  width?: number;
  /** The seal is pressed on when this turns true. */
  waxed?: boolean;
  /** From 0 to 1, the seal breaks, the flap lifts and what it holds rises. */
  opening?: Animated.Value;
  holds?: keyof typeof contents;
};

const VIEW_BOX = "0 0 280 190";
const FLAP = "M10 0H270Q277 0 277 5L152 112Q140 121 128 112L3 5Q3 0 10 0Z";

const papers = {
  light: { inside: "#DFCBA9", side: "#F1E2C9", base: "#F5E9D3", flap: "#FCF2E0", fold: "#DFCCAC" },
  dark: { inside: "#A8957A", side: "#CDBCA1", base: "#D5C5AB", flap: "#E2D4BC", fold: "#B5A284" },
};

const contents = {
  cards: [
    { place: "translate(24 20) rotate(-4)", fill: "#FBE9E3", ink: "#B23F33" },
    { place: "translate(142 12) rotate(4)", fill: "#E8EAF8", ink: "#4B5596" },
  ],
  letter: [{ place: "translate(26 16) scale(2 1)", fill: "#FFFFFF", ink: "#4B5596" }],
};

export function Envelope({
  width = 280,
  waxed = true,
  opening,
  holds = "cards",
}: Props): ReactElement {
  const { scheme, shadow } = useTheme();
  const reducedMotion = useReducedMotion();
  const sealed = useMotionValue(0);
  const fade = (reducedMotion && opening) || sealed;
  const motion = (!reducedMotion && opening) || sealed;
  const paper = papers[scheme];
  const height = (width * 190) / 280;

  const pressed = useMotionValue(Number(waxed));
  useEffect(() => ease(pressed, Number(waxed)).start(), [pressed, waxed]);
  const stamp = {
    opacity: pressed,
    transform: [{ scale: during(pressed, [0, 1], [reducedMotion ? 1 : 1.9, 1]) }],
  };

  const envelope = {
    width,
    height,
    // Room for the lifted flap, which the envelope sinks to make.
    marginVertical: height * (opening ? 0.3 : 0.05),
    borderRadius: width / 28,
    backgroundColor: paper.inside,
    boxShadow: shadow,
    opacity: during(fade, [0, 1], [1, 0]),
    transform: [
      { translateY: during(motion, [0.3, 0.7], [0, height * 0.3]) },
      { rotate: during(motion, [0, 0.5], ["-3deg", "0deg"]) },
    ],
  };
  const closedFlap = [{ scaleY: during(motion, [0.3, 0.48], [1, 0]) }];
  const liftedFlap = [{ scaleY: during(motion, [0.48, 0.66], [0, -1]) }];
  const rise = [
    { translateY: during(motion, [0.6, 0.85, 1], [0, -height * 0.31, -height * 0.36]) },
  ];

  return (
    <Animated.View aria-hidden style={[styles.envelope, envelope]}>
      <Layer viewBox={VIEW_BOX} style={[styles.hinged, { transform: liftedFlap }]}>
        <Path d={FLAP} fill={paper.side} />
      </Layer>
      <Layer viewBox={VIEW_BOX} style={{ transform: rise }}>
        {contents[holds].map(({ place, fill, ink }) => (
          <G key={place} transform={place} stroke={ink} strokeLinecap="round">
            <Rect width={114} height={156} rx={12} fill={fill} strokeOpacity={0.18} />
            <Path d="M18 24H42" strokeWidth={5} />
            <Path d="M18 48H94M18 64H82M18 80H60" strokeWidth={5} strokeOpacity={0.22} />
          </G>
        ))}
      </Layer>
      <Layer viewBox={VIEW_BOX}>
        <Path
          d="M0 10Q0 5 4 2L140 108L276 2Q280 5 280 10V180Q280 190 270 190H10Q0 190 0 180Z"
          fill={paper.side}
        />
        <Path
          d="M3 187L128 98Q140 90 152 98L277 187Q274 190 270 190H10Q6 190 3 187Z"
          fill={paper.base}
        />
        <Path d="M4 186L122 102M276 186L158 102" stroke={paper.fold} strokeWidth={1.4} />
      </Layer>
      <Layer viewBox={VIEW_BOX} style={[styles.hinged, { transform: closedFlap }]}>
        <Path d={FLAP} transform="scale(1 1.03)" fill={paper.fold} />
        <Path d={FLAP} fill={paper.flap} />
      </Layer>
      <Animated.View style={[styles.seal, stamp]}>
        <Seal size={width * 0.3} broken={opening && during(motion, [0, 0.4], [0, 1])} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  envelope: { alignSelf: "center", pointerEvents: "none" },
  hinged: { transformOrigin: "50% 0%" },
  seal: { position: "absolute", top: "36%", left: 0, right: 0, alignItems: "center" },
});
