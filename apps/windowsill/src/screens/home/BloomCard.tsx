import { bloomTitle } from "@windowsill/shared/plant";
import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Appear } from "../../ui/Appear";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { useAnnouncement } from "../../ui/useAnnouncement";

type Props = { generation: number; onDismiss: () => void };

export function BloomCard({ generation, onDismiss }: Props): ReactElement {
  const title = bloomTitle(generation);
  useAnnouncement(title);
  return (
    <Appear>
      <Card tone="leaf">
        <View role="status" aria-live="polite" collapsable={false}>
          <Text variant="headline" heading={2} centred>
            {title}
          </Text>
          <Text variant="caption" tone="softInk" centred>
            You grew this together. It’s in your keepsake now, and a new seed is already in the pot.
          </Text>
        </View>
        <Button
          variant="secondary"
          compact
          icon={Sprout}
          label="Meet the new seed"
          onPress={onDismiss}
        />
      </Card>
    </Appear>
  );
}
