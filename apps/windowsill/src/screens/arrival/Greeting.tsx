import { type Stage, stageStart } from "@windowsill/shared/plant";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { WindowScene } from "../../ui/drawings/WindowScene";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";

type Props = { stage: Stage; title: string; message: string };

/** On a short phone the window shrinks, to leave the controls under it in view. */
function sceneWidth(screenHeight: number): number {
  return Math.max(130, Math.min(300, screenHeight - 480));
}

export function Greeting({ stage, title, message }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.greeting}>
      <WindowScene
        hour={new Date().getHours()}
        growth={stageStart[stage]}
        generation={1}
        width={sceneWidth(height)}
      />
      <Text variant="title" heading={1} centred style={styles.title}>
        {title}
      </Text>
      <Text tone="softInk" centred>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: space.sm, marginBottom: space.xs },
  title: { marginTop: space.xs, maxWidth: 260, alignSelf: "center" },
});
