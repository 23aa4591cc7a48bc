import type { Moment } from "@windowsill/shared/moments";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Entry } from "../../sync/sends";
import { Appear } from "../../ui/Appear";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { FittedTitle } from "../gifts/FittedTitle";
import { MomentPhotos } from "./MomentPhotos";
import { MomentTime } from "./MomentTime";
import { explain, promptOf } from "./momentView";
import type { ShownPhoto } from "./PostedPhoto";
import { WholePhoto } from "./WholePhoto";

type Props = { moment: Moment; partnerName: string; now: Date; queued: Entry<"photo"> | undefined };

export function MomentDetail({ moment, partnerName, now, queued }: Props): ReactElement {
  const [whole, setWhole] = useState<ShownPhoto>();
  const stillThere = [moment.mine, moment.theirs].some(
    (photo) => photo?.imageUrl === whole?.imageUrl,
  );
  return (
    <>
      <View style={styles.words}>
        <View style={styles.time}>
          <MomentTime moment={moment} now={now} />
        </View>
        <FittedTitle>{promptOf(moment)}</FittedTitle>
      </View>
      <Appear key={moment.state}>
        <MomentPhotos
          moment={moment}
          partnerName={partnerName}
          queued={queued?.image}
          onOpen={setWhole}
          loose
        />
      </Appear>
      <Text tone="softInk" aria-live="polite" centred style={styles.below}>
        {explain(moment, partnerName, queued !== undefined)}
      </Text>
      {whole && stillThere && <WholePhoto {...whole} onClose={() => setWhole(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, paddingBottom: space.sm },
  time: { alignSelf: "center" },
  below: { alignSelf: "center", maxWidth: 260 },
});
