import { type DateEntry, datesApi } from "@windowsill/shared/dates";
import type { ReactElement } from "react";
import { useRead } from "../../hooks/useRead";
import { daysBetween, formatDay } from "../../lib/when";
import { Loaded } from "../../shell/Loaded";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { BlankPage } from "../keepsake/BlankPage";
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
            <BlankPage message="No dates were kept in this world." />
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
