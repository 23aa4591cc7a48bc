import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import type { Entry } from "../../sync/sends";
import { Chip } from "../../ui/Chip";
import { Section } from "../../ui/Section";
import { DateRow } from "./DateRow";

const chips = {
  sending: { tone: "dusk", icon: Clock, label: "Sending" },
  waiting: { tone: "dusk", icon: Clock, label: "Waiting to send" },
  refused: { tone: "wax", icon: CircleAlert, label: "Not added" },
} as const;

export function UnsentDates({ entries }: { entries: Entry<"date">[] }): ReactElement {
  return (
    <Section title="In your outbox">
      {entries.map(({ key, body, status, refusal }) => (
        <DateRow
          key={key}
          title={body.title}
          day={body.date}
          tone="dusk"
          detail={refusal?.message}
          onPress={() => router.push("/unsent")}
        >
          <Chip {...chips[status]} />
        </DateRow>
      ))}
    </Section>
  );
}
