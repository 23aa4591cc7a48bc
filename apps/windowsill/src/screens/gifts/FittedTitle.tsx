import type { ReactElement } from "react";
import { Text } from "../../ui/Text";
import { useShortScreen } from "../../ui/useShortScreen";

const FEW_WORDS = 28;

type Props = { heading?: 1 | 2; children: string };

/** A long name or prompt is set smaller, to leave room for the picture. */
export function FittedTitle({ heading = 2, children }: Props): ReactElement {
  const smaller = useShortScreen() ? "heading" : "headline";
  return (
    <Text
      variant={children.length > FEW_WORDS ? smaller : "title"}
      heading={heading}
      userText
      centred
    >
      {children}
    </Text>
  );
}
