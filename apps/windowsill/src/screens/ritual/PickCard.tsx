import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../ui/Card";
import { FocusPoint } from "../../ui/FocusPoint";
import { layout, radius } from "../../ui/theme";
import { Options } from "./Options";
import { PromptText } from "./PromptText";

type Props = ComponentProps<typeof Options> & { current: boolean };

export function PickCard({ current, ...options }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <FocusPoint active={current} style={styles.prompt}>
        <PromptText>{options.prompt.text}</PromptText>
      </FocusPoint>
      <Options {...options} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    marginHorizontal: layout.gutter,
    padding: layout.gutter,
    borderRadius: radius.xl,
  },
  prompt: { flexGrow: 1, justifyContent: "center" },
});
