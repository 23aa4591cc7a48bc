import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChoiceChip } from "../../ui/ChoiceChip";
import { space } from "../../ui/theme";

type Props = { label: string; options: string[]; value: string; onChange: (value: string) => void };

export function Suggestions({ label, options, value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <ChoiceChip
          key={option}
          label={option}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
