import type { Moment } from "@windowsill/shared/moments";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Entry } from "../../sync/sends";
import { Appear } from "../../ui/Appear";
import { Overlay } from "../../ui/Overlay";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { MomentPhotos } from "./MomentPhotos";
import { MomentTime } from "./MomentTime";
import { explain, promptOf } from "./momentView";
import { Photo } from "./Photo";
import type { ShownPhoto } from "./PostedPhoto";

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
        <Text variant="title" heading={2} userText centred>
          {promptOf(moment)}
        </Text>
      </View>
      <Appear key={moment.state}>
        <MomentPhotos
          moment={moment}
          partnerName={partnerName}
          queued={queued?.image}
          onOpen={setWhole}
        />
      </Appear>
      <Text tone="softInk" aria-live="polite" centred>
        {explain(moment, partnerName)}
      </Text>
      {whole && stillThere && (
        <Overlay
          title="Photo moment"
          heading={whole.label}
          onClose={() => setWhole(undefined)}
          scroll={false}
          style={styles.whole}
        >
          <Photo source={whole.imageUrl} label={whole.label} whole />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, paddingBottom: space.sm },
  time: { alignSelf: "center" },
  whole: { padding: 0 },
});
