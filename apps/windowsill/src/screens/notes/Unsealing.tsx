import { type Note, notesApi } from "@windowsill/shared/notes";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Easing } from "react-native";
import { useCommand } from "../../hooks/useCommand";
import { Envelope } from "../../ui/drawings/Envelope";
import { haptics } from "../../ui/haptics";
import { ease, useMotionValue } from "../../ui/motion";
import { Notice } from "../../ui/Notice";

type Props = { id: string; onOpened: (note: Note) => void };

/** The seal breaks only once the server has let the note out. */
export function Unsealing({ id, onOpened }: Props): ReactElement {
  const open = useCommand(notesApi.open);
  const opening = useMotionValue(0);

  async function unseal(): Promise<void> {
    const opened = await open.run({ id });
    if (!opened) return;
    haptics.seal();
    ease(opening, 1, { duration: 1200, easing: Easing.linear }).start(() => onOpened(opened.reply));
  }

  const begin = useEffectEvent(unseal);
  useEffect(() => void begin(), []);

  return (
    <>
      <Envelope width={260} opening={opening} holds="letter" />
      {open.error && (
        <Notice
          kind="error"
          message={open.error}
          action={{ label: "Try again", onPress: unseal }}
        />
      )}
    </>
  );
}
