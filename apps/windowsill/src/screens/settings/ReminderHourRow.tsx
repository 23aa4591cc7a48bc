import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatTime } from "../../lib/when";
import { ChoiceChip } from "../../ui/ChoiceChip";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { SheetRow } from "./SheetRow";

type Props = { hour: number; onChange: (hour: number) => void };

const partsOfDay = {
  Morning: [6, 7, 8, 9, 10, 11],
  Afternoon: [12, 13, 14, 15, 16, 17],
  Evening: [18, 19, 20, 21, 22, 23],
  Night: [0, 1, 2, 3, 4, 5],
};

function onTheHour(hour: number): string {
  return formatTime(new Date(2001, 0, 15, hour)).replace(":00", "");
}

function Hours({ hour, onChange }: Props): ReactElement[] {
  return Object.entries(partsOfDay).map(([part, hours]) => (
    <View key={part} style={styles.part}>
      <Text variant="eyebrow" tone="softInk">
        {part}
      </Text>
      <View role="radiogroup" aria-label={part} style={styles.hours}>
        {hours.map((option) => (
          <ChoiceChip
            key={option}
            label={onTheHour(option)}
            selected={option === hour}
            onPress={() => onChange(option)}
            style={styles.hour}
          />
        ))}
      </View>
    </View>
  ));
}

export function ReminderHourRow({ hour, onChange }: Props): ReactElement {
  function sheet(close: () => void): ReactElement {
    function pick(picked: number): void {
      onChange(picked);
      close();
    }
    return (
      <Sheet visible title="Remind me at" onClose={close}>
        <Hours hour={hour} onChange={pick} />
      </Sheet>
    );
  }

  return <SheetRow icon={Clock} title="Remind me at" detail={onTheHour(hour)} sheet={sheet} />;
}

const styles = StyleSheet.create({
  part: { gap: space.sm },
  hours: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  hour: { flexGrow: 1, flexBasis: "30%", justifyContent: "center", paddingHorizontal: space.sm },
});
