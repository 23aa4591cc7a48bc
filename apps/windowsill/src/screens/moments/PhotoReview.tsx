import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import { useSend } from "../../hooks/useSend";
import type { LocalImage } from "../../ports/images";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TopBar } from "../../ui/TopBar";

type Props = { momentId: string; photo: LocalImage; onDone: () => void };

export function PhotoReview({ momentId, photo, onDone }: Props): ReactElement {
  const { send, status, error } = useSend("photo");
  const footer = (
    <>
      {error && <Notice kind="error" message={error} />}
      <Button
        label="Send this photo"
        busy={status === "sending"}
        onPress={async () => (await send({ id: momentId, image: photo })) && onDone()}
      />
      <Button variant="quiet" label="Use a different one" onPress={onDone} />
    </>
  );
  return (
    <Screen
      title="Photo moment"
      header={<TopBar title="This one?" exit="back" onExit={onDone} />}
      footer={footer}
      style={styles.page}
    >
      <Image
        accessible
        aria-label="The photo you chose"
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={styles.photo}
      />
      <Text variant="caption" tone="softInk" centred>
        Once it’s sent, it can’t be swapped for another.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 0 },
  photo: { flexGrow: 1, minHeight: 200 },
});
