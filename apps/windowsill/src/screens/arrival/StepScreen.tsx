import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Action, Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TopBar } from "../../ui/TopBar";
import { space } from "../../ui/theme";

type Props = {
  title: string;
  message: string;
  action: Action;
  onBack?: () => void;
  children: ReactNode;
};

/** One short form on the way in. */
export function StepScreen({ title, message, action, onBack, children }: Props): ReactElement {
  return (
    <Screen
      title={title}
      header={<TopBar exit="back" onExit={onBack} />}
      footer={<Button {...action} />}
    >
      <View style={styles.words}>
        <Text variant="title" heading={1}>
          {title}
        </Text>
        <Text tone="softInk">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm, marginBottom: space.sm } });
