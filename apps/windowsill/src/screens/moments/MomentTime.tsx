import type { Moment } from "@windowsill/shared/moments";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { formatCountdown } from "../../lib/countdown";
import { formatNearDay } from "../../lib/when";
import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";

function TimeLeft({ until }: { until: string }): ReactElement {
  return (
    <Chip tone="leaf" icon={Clock} label={`Closes in ${formatCountdown(until, useNow(1000))}`} />
  );
}

export function MomentTime({ moment, now }: { moment: Moment; now: Date }): ReactElement {
  if (moment.state === "open") return <TimeLeft until={moment.expiresAt} />;
  return (
    <Text variant="eyebrow" tone="softInk">
      {formatNearDay(moment.startedAt, now)}
    </Text>
  );
}
