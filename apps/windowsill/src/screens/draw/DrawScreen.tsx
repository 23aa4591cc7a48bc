import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { useUnsent } from "../../hooks/useUnsent";
import { DrawingBoard } from "./DrawingBoard";
import { SentDoodle } from "./SentDoodle";

const NO_SWIPE_BACK = { gestureEnabled: false };

export function DrawScreen(): ReactElement {
  const waiting = useUnsent("doodle").filter(({ refusal }) => !refusal);
  const [sentKey, setSentKey] = useState(waiting.at(-1)?.key);
  return (
    <>
      <Stack.Screen options={NO_SWIPE_BACK} />
      {sentKey ? (
        <SentDoodle sendKey={sentKey} onDrawAnother={() => setSentKey(undefined)} />
      ) : (
        <DrawingBoard onQueued={setSentKey} />
      )}
    </>
  );
}
