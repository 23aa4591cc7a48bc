import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { saveDoodle } from "../../adapters/doodleFile";
import { useAccount } from "../../hooks/useAccount";
import { useDraft } from "../../hooks/useDraft";
import { NOT_STORED } from "../../hooks/useSend";
import { useTask } from "../../hooks/useTask";
import { useWorld } from "../../hooks/useWorld";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { pinnedText } from "../../ui/largeText";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TopBar } from "../../ui/TopBar";
import { space } from "../../ui/theme";
import { Canvas } from "./Canvas";
import {
  brushes,
  drawingSchema,
  inks,
  isFull,
  type Pen,
  visibleStrokes,
  withStroke,
} from "./drawing";
import { PenTray } from "./PenTray";

const SHORT_NAME = 9;

export function DrawingBoard({ onQueued }: { onQueued: (key: string) => void }): ReactElement {
  const { outbox } = useAccount();
  const { partnerName } = useWorld();
  const [drawing, setDrawing, forgetDrawing] = useDraft("doodle", drawingSchema, []);
  const [pen, setPen] = useState<Pen>({ color: inks[0].color, width: brushes[0].width });
  const ink = useRef<View>(null);
  const strokes = visibleStrokes(drawing);
  const full = isFull(drawing);

  const send = useTask(async () => {
    if (!ink.current) return;
    const uri = await saveDoodle(ink.current);
    const { key } = await outbox.send("doodle", { image: { uri, type: "image/png" } });
    forgetDrawing();
    onQueued(key);
  });

  const footer = (
    <>
      {full && <Notice message="This page is full of ink. Send it, or undo a little." />}
      {send.error && <Notice kind="error" message={NOT_STORED} />}
      <Button label="Send" disabled={strokes.length === 0} busy={send.busy} onPress={send.run} />
      <View style={styles.links}>
        <Button
          variant="quiet"
          icon={Images}
          label="Doodles"
          onPress={() => router.navigate("/doodles")}
        />
        <Button
          variant="quiet"
          icon={Smartphone}
          label="Widget setup"
          onPress={() => router.navigate("/widget")}
        />
      </View>
    </>
  );

  return (
    <Screen
      title="Draw"
      header={<TopBar title="Draw" />}
      footer={footer}
      scroll={false}
      style={styles.board}
    >
      <View style={styles.heading}>
        <Text
          variant={partnerName.length > SHORT_NAME ? "strong" : "headline"}
          heading={2}
          fill
          {...pinnedText}
        >
          {`For ${partnerName}`}
        </Text>
        <IconButton
          icon={Undo2}
          label="Undo"
          variant="outlined"
          disabled={drawing.length === 0 || send.busy}
          onPress={() => setDrawing(drawing.slice(0, -1))}
        />
        <IconButton
          icon={Trash}
          label="Clear"
          variant="outlined"
          disabled={strokes.length === 0 || send.busy}
          onPress={() => setDrawing([...drawing, "clear"])}
        />
      </View>
      <Canvas
        strokes={strokes}
        pen={full || send.busy ? null : pen}
        onStroke={(stroke) => setDrawing(withStroke(drawing, stroke))}
        inkRef={ink}
      />
      <PenTray pen={pen} onChange={setPen} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: space.md,
    maxHeight: 540,
    marginVertical: "auto",
    paddingTop: 0,
    paddingBottom: space.xs,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
