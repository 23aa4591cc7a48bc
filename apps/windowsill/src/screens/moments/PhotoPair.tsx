import type { Moment } from "@windowsill/shared/moments";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "../../ui/Touchable";
import { NoPhoto } from "./NoPhoto";
import { Photo } from "./Photo";
import { PhotoFrame, SideBySide } from "./PhotoFrame";

export type ShownPhoto = { imageUrl: string; label: string };

type Props = Pick<Moment, "mine" | "theirs"> & {
  partnerName: string | null;
  /** Makes each photo a button. Leave it out inside a card that can itself be pressed. */
  onOpen?: (photo: ShownPhoto) => void;
};

type HalfProps = Pick<Props, "onOpen"> & { photo: Moment["mine"]; label: string };

function Half({ photo, label, onOpen }: HalfProps): ReactElement {
  if (!photo) return <NoPhoto message="Photo removed" />;
  const picture = <Photo source={photo.imageUrl} label={label} />;
  if (!onOpen) return picture;
  return (
    <Touchable
      aria-label={`${label}, show it whole`}
      onPress={() => onOpen({ ...photo, label })}
      style={styles.button}
    >
      {picture}
    </Touchable>
  );
}

export function PhotoPair({ mine, theirs, partnerName, onOpen }: Props): ReactElement {
  const name = partnerName ?? "Your partner";
  return (
    <SideBySide>
      <PhotoFrame name="You" tone="wax">
        <Half photo={mine} label="Your photo" onOpen={onOpen} />
      </PhotoFrame>
      <PhotoFrame name={name} tone="dusk">
        <Half photo={theirs} label={`${name}’s photo`} onOpen={onOpen} />
      </PhotoFrame>
    </SideBySide>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
