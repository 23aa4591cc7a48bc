import type { Moment } from "@windowsill/shared/moments";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { MomentPhotos } from "./MomentPhotos";
import { MomentTime } from "./MomentTime";
import { promptOf } from "./momentView";

type Props = { moment: Moment; partnerName: string; now: Date; onPress: () => void };

export function MomentCard({ moment, partnerName, now, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <View style={styles.words}>
        <MomentTime moment={moment} now={now} />
        <Text variant="heading" userText>
          {promptOf(moment)}
        </Text>
      </View>
      <MomentPhotos moment={moment} partnerName={partnerName} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm } });
