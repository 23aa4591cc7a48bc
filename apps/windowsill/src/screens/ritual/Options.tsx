import { type Prompt, wordsFor } from "@windowsill/shared/rituals";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choice } from "../../ui/Choice";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { radius, space, useTheme } from "../../ui/theme";

type Props = { prompt: Prompt; chosen: string | undefined; onChoose: (value: string) => void };

function Option({ prompt, chosen, onChoose, value }: Props & { value: string }): ReactElement {
  const { colors } = useTheme();
  const checked = value === chosen;
  return (
    <Choice chosen={checked} onPress={() => onChoose(value)} ground="paper" style={styles.option}>
      <Text variant="heading" tone={checked ? "wax" : "ink"} centred>
        {wordsFor(prompt, value)}
      </Text>
      {checked && (
        <View style={[styles.tick, { backgroundColor: colors.wax }]}>
          <Icon icon={Check} size={15} tone="onWax" />
        </View>
      )}
    </Choice>
  );
}

export function Options(props: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.prompt.text} style={styles.options}>
      <Option {...props} value="A" />
      <Text variant="caption" tone="softInk" centred>
        or
      </Text>
      <Option {...props} value="B" />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
  option: {
    justifyContent: "center",
    minHeight: 92,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  tick: { position: "absolute", top: -9, right: -5, padding: 5, borderRadius: radius.pill },
});
