import type { ComponentProps, ReactElement } from "react";
import { Modal } from "react-native";
import { Screen } from "./Screen";
import { TopBar } from "./TopBar";

type Props = Omit<ComponentProps<typeof Screen>, "header"> & {
  heading: string;
  onClose: () => void;
};

/** A whole screen laid over the open one, for looking at one thing closely. */
export function Overlay({ heading, onClose, ...screen }: Props): ReactElement {
  return (
    <Modal
      aria-label={heading}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Screen {...screen} header={<TopBar title={heading} onExit={onClose} />} />
    </Modal>
  );
}
