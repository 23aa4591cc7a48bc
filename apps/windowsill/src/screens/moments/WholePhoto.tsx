import type { ReactElement } from "react";
import { Modal } from "react-native";
import { Screen } from "../../ui/Screen";
import { TopBar } from "../../ui/TopBar";
import { Photo } from "./Photo";
import type { ShownPhoto } from "./PostedPhoto";

export function WholePhoto({
  imageUrl,
  label,
  onClose,
}: ShownPhoto & { onClose: () => void }): ReactElement {
  return (
    <Modal
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Screen
        title="Photo moment"
        header={<TopBar title={label} onExit={onClose} />}
        scroll={false}
        style={{ padding: 0 }}
      >
        <Photo source={imageUrl} label={label} whole />
      </Screen>
    </Modal>
  );
}
