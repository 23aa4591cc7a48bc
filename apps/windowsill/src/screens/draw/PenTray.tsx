import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../../ui/Touchable";
import { radius, useTheme } from "../../ui/theme";
import { brushes, inks, type Pen } from "./drawing";

type WellProps = {
  name: string;
  color: string;
  size: number;
  chosen: boolean;
  onPress: () => void;
};

function Well({ name, color, size, chosen, onPress }: WellProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.well, { borderColor: chosen ? color : "transparent" }]}
    >
      <View style={{ width: size, height: size, borderRadius: size, backgroundColor: color }} />
    </Touchable>
  );
}

export function PenTray({
  pen,
  onChange,
}: {
  pen: Pen;
  onChange: (pen: Pen) => void;
}): ReactElement {
  const { colors } = useTheme();
  const group = [styles.group, { backgroundColor: colors.card, borderColor: colors.line }];
  return (
    <View style={styles.tray}>
      <View role="radiogroup" aria-label="Colour" style={group}>
        {inks.map(({ name, color }) => (
          <Well
            key={name}
            name={name}
            color={color}
            size={30}
            chosen={color === pen.color}
            onPress={() => onChange({ ...pen, color })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Brush" style={group}>
        {brushes.map(({ name, width }) => (
          <Well
            key={name}
            name={name}
            color={colors.ink}
            size={Math.round(width * 0.38)}
            chosen={width === pen.width}
            onPress={() => onChange({ ...pen, width })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: "row", justifyContent: "space-between" },
  group: { flexDirection: "row", padding: 2, borderWidth: 1, borderRadius: radius.pill },
  well: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
