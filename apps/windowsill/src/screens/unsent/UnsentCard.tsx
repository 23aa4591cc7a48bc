import type { RefusalCode } from "@windowsill/shared/refusals";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { useTask } from "../../hooks/useTask";
import { formatInstant } from "../../lib/when";
import type { Entry, SendKind } from "../../sync/sends";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { space } from "../../ui/theme";
import { KeepPhoto } from "./KeepPhoto";
import { UnsentContent } from "./UnsentContent";

const titles: Partial<Record<SendKind, string>> = {
  answer: "Your answer",
  line: "A line to remember",
  doodle: "A doodle",
  nudge: "A nudge",
  note: "A sealed note",
  moment: "A photo moment",
  photo: "A photo",
  date: "A date",
};

const PAST_RETRYING: readonly string[] = [
  "world_changed",
  "nudge_stale",
  "moment_expired",
  "already_answered",
  "photo_posted",
] satisfies RefusalCode[];

type Props = { entry: Entry; onDiscard: () => void };

export function UnsentCard({ entry, onDiscard }: Props): ReactElement {
  const retry = useTask(useAccount().outbox.retry);
  const { key, kind, queuedAt, refusal, status } = entry;

  return (
    <Card role="group" aria-label={titles[kind]}>
      <View>
        <Text variant="heading" heading={2}>
          {titles[kind]}
        </Text>
        <Text variant="caption" tone="softInk">
          {`Made ${formatInstant(queuedAt, new Date())}`}
        </Text>
      </View>
      <UnsentContent entry={entry} />
      {refusal ? (
        <Notice kind="error" message={refusal.message} />
      ) : (
        <Chip
          tone="dusk"
          icon={Clock}
          label={status === "waiting" ? "Waiting to send" : "Sending"}
        />
      )}
      {kind === "photo" && refusal && <KeepPhoto image={entry.image} />}
      <View style={styles.actions}>
        <Button variant="quiet" compact label="Discard" onPress={onDiscard} />
        {!PAST_RETRYING.includes(refusal?.code ?? "") && (
          <Button
            variant="secondary"
            compact
            label="Try again"
            busy={retry.busy}
            onPress={() => retry.run(key)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: space.md },
});
