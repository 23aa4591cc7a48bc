import { type DateEntry, datesApi } from "@windowsill/shared/dates";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../hooks/useRead";
import { useUnsent } from "../../hooks/useUnsent";
import { Loaded } from "../../shell/Loaded";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { DateSections } from "./DateSections";
import { DateSheet } from "./DateSheet";
import { UnsentDates } from "./UnsentDates";

export function DatesScreen(): ReactElement {
  const list = useRead(datesApi.list);
  const unsent = useUnsent("date");
  const [sheet, setSheet] = useState<{ entry?: DateEntry }>();
  const add = { label: "Add a date", onPress: () => setSheet({}) };
  const isEmpty = list.data?.dates.length === 0 && unsent.length === 0;

  return (
    <Screen title="Dates">
      <View style={styles.top}>
        <Text variant="title" heading={1} fill>
          Dates
        </Text>
        {!isEmpty && <IconButton icon={Plus} variant="primary" {...add} />}
      </View>
      {unsent.length > 0 && <UnsentDates entries={unsent} />}
      {isEmpty ? (
        <EmptyState
          icon={CalendarHeart}
          title="Days worth keeping"
          message="Add the day you met, a birthday or your next trip. Milestones arrive here by themselves."
          action={add}
        />
      ) : (
        <Loaded query={list}>
          {(loaded) => <DateSections {...loaded} onEdit={(entry) => setSheet({ entry })} />}
        </Loaded>
      )}
      {sheet && <DateSheet entry={sheet.entry} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { flexDirection: "row" } });
