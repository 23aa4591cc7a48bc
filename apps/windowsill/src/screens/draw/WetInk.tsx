import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import {
  CANVAS_SIDE,
  extendTrail,
  type Pen,
  type Point,
  pathOf,
  type Stroke,
  startTrail,
  type Trail,
} from "./drawing";
import { Ink } from "./Ink";

type Props = { side: number; pen: Pen; onStroke: (stroke: Stroke) => void };
type Gesture = { finger: string; corner: Point; trail: Trail };

/** The stroke under the finger. It has a layer of its own, so a frame never redraws the others. */
export function WetInk({ side, pen, onStroke }: Props): ReactElement {
  const gesture = useRef<Gesture>(null);
  const [path, setPath] = useState<string>();

  function onCanvas(x: number, y: number): Point {
    return { x: Math.round((x * CANVAS_SIDE) / side), y: Math.round((y * CANVAS_SIDE) / side) };
  }

  function begin({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, locationX, locationY, pageX, pageY } = nativeEvent;
    const trail = startTrail(onCanvas(locationX, locationY));
    // Android's locations jump once a finger leaves the view, so moves go by the page instead.
    const corner = { x: pageX - locationX, y: pageY - locationY };
    gesture.current = { finger: identifier, corner, trail };
    setPath(pathOf(trail));
  }

  function move({ nativeEvent }: GestureResponderEvent): void {
    if (!gesture.current) return;
    const { finger, corner, trail } = gesture.current;
    const touch = nativeEvent.touches.find(({ identifier }) => identifier === finger);
    if (!touch) return;
    gesture.current.trail = extendTrail(
      trail,
      onCanvas(touch.pageX - corner.x, touch.pageY - corner.y),
    );
    setPath(pathOf(gesture.current.trail));
  }

  function lift(): void {
    if (gesture.current) onStroke({ ...pen, path: pathOf(gesture.current.trail) });
    gesture.current = null;
    setPath(undefined);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Drawing canvas"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={lift}
      onResponderTerminate={lift}
      style={[StyleSheet.absoluteFill, Platform.OS === "web" && styles.inBrowser]}
    >
      <View style={styles.ink}>
        <Ink strokes={path ? [{ ...pen, path }] : []} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inBrowser: { touchAction: "none", userSelect: "none", willChange: "transform" },
  ink: { flex: 1, pointerEvents: "none" },
});
