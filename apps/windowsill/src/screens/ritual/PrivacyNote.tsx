import type { ReactElement } from "react";
import { pinnedText } from "../../ui/largeText";
import { Text } from "../../ui/Text";

export function PrivacyNote({ fill }: { fill?: boolean }): ReactElement {
  return (
    <Text variant="caption" tone="softInk" centred fill={fill} {...(fill && pinnedText)}>
      Only you can see this until you have both played.
    </Text>
  );
}
