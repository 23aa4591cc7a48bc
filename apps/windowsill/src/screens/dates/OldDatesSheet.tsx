import { type DateEntry, datesApi } from "@windowsill/shared/dates";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import type { ReactElement } from "react";
import { useRead } from "../../hooks/useRead";
import { daysBetween, formatDay } from "../../lib/when";
import { Loaded } from "../../shell/Loaded";
import { EmptyState } from "../../ui/EmptyState";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { DateRow } from "./DateRow";

type Props = { coupleId: string; onClose: () => void };

function latestFirst(dates: DateEntry[]): DateEntry[] {
  return [...dates].sort((one, other) => daysBetween(one.date, other.date));
}

/** A closed world's dates. Nothing counts down to them any more. */
export function OldDatesSheet({ coupleId, onClose }: Props): ReactElement {
  const list = useRead(datesApi.list, { query: { coupleId } });
  return (
    <Sheet visible title="Dates" onClose={onClose}>
      <Loaded query={list}>
        {({ dates }) =>
          dates.length === 0 ? (
            <EmptyState icon={CalendarHeart} title="No dates were kept" />
          ) : (
            <Section>
              {latestFirst(dates).map(({ id, title, date, kind }) => (
                <DateRow
                  key={id}
                  title={title}
                  day={date}
                  tone={kind === "milestone" ? "leaf" : "dusk"}
                  detail={formatDay(date, "weekdayFull")}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Sheet>
  );
}
