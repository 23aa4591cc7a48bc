import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "../../ui/Touchable";
import { Photo } from "./Photo";

export type ShownPhoto = { imageUrl: string; label: string };

type Props = ShownPhoto & { onOpen: ((photo: ShownPhoto) => void) | undefined };

export function PostedPhoto({ imageUrl, label, onOpen }: Props): ReactElement {
  const picture = <Photo source={imageUrl} label={label} />;
  if (!onOpen) return picture;
  return (
    <Touchable
      aria-label={`${label}, show it whole`}
      onPress={() => onOpen({ imageUrl, label })}
      style={styles.button}
    >
      {picture}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
