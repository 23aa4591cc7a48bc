import type { ReactElement, ReactNode } from "react";
import { Pictured } from "../../ui/Pictured";
import { Text } from "../../ui/Text";

type Props = { drawing: ReactNode; title: string; eyebrow?: string; caption?: string };

export function Captioned({ drawing, title, eyebrow, caption }: Props): ReactElement {
  return (
    <Pictured picture={drawing}>
      {eyebrow ? (
        <Text variant="eyebrow" tone="leaf">
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="heading">{title}</Text>
      {caption ? (
        <Text variant="caption" tone="softInk">
          {caption}
        </Text>
      ) : null}
    </Pictured>
  );
}
