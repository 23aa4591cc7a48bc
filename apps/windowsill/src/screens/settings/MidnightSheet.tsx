import { pairingApi } from "@windowsill/shared/pairing";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCommand } from "../../hooks/useCommand";
import { Card } from "../../ui/Card";
import { FormSheet } from "../../ui/FormSheet";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import type { Midnight } from "./midnights";

type Props = { midnights: Midnight[]; present: string; onClose: () => void };

export function MidnightSheet({ midnights, present, onClose }: Props): ReactElement {
  const [timezone, setTimezone] = useState(present);
  const move = useCommand(pairingApi.setTimezone);

  async function save(): Promise<void> {
    if (timezone === present || (await move.run({ body: { timezone } }))) onClose();
  }

  return (
    <FormSheet
      title="Whose midnight starts the day?"
      save={{ label: "Save", busy: move.busy, onPress: save }}
      error={move.error}
      edited={false}
      onClose={onClose}
    >
      <Text tone="softInk">
        Each ritual arrives for you both at once. If it’s already tomorrow there, the next one comes
        now, and today’s stays open.
      </Text>
      <View role="radiogroup" aria-label="Whose midnight" style={styles.choices}>
        {midnights.map(({ zone, title, detail }) => {
          const picked = zone === timezone;
          const mark = <Icon icon={picked ? CircleCheck : Circle} tone={picked ? "wax" : "edge"} />;
          return (
            <Card
              key={zone}
              role="radio"
              aria-checked={picked}
              tone={picked ? "wax" : undefined}
              onPress={() => setTimezone(zone)}
              style={styles.choice}
            >
              <ListRow title={title} detail={detail} leading={mark} />
            </Card>
          );
        })}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm }, choice: { padding: 0 } });
