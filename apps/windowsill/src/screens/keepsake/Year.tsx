import { keepsakeApi } from "@windowsill/shared/keepsake";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../hooks/useRead";
import { formatDay } from "../../lib/when";
import { Loaded } from "../../shell/Loaded";
import { FormScroll } from "../../ui/FormScroll";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { layout, space } from "../../ui/theme";
import { BlankPage } from "./BlankPage";
import { PeriodCard } from "./PeriodCard";

type Props = { coupleId: string | undefined; empty: ReactElement };

type StepperProps = { year: number; first: number; last: number; onChange: (year: number) => void };

function YearStepper({ year, first, last, onChange }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      {first < last && (
        <IconButton
          icon={ChevronLeft}
          label="Earlier year"
          disabled={year <= first}
          onPress={() => onChange(year - 1)}
        />
      )}
      <Text variant="headline" heading={2} aria-live="polite" centred fill>
        {year}
      </Text>
      {first < last && (
        <IconButton
          icon={ChevronRight}
          label="Later year"
          disabled={year >= last}
          onPress={() => onChange(year + 1)}
        />
      )}
    </View>
  );
}

export function Year({ coupleId, empty }: Props): ReactElement {
  const [earlier, setEarlier] = useState<number>();
  const latest = useRead(keepsakeApi.year, { query: { coupleId } }).data;
  const shown = useRead(keepsakeApi.year, { query: { coupleId, year: earlier } });
  const nothingYet = latest?.months.length === 0 && latest.firstYear === latest.lastYear;
  const quietYear = <BlankPage message="The arrows lead to other years." />;
  return (
    <FormScroll style={styles.page}>
      {latest && !nothingYet && (
        <YearStepper
          year={earlier ?? latest.year}
          first={latest.firstYear}
          last={latest.lastYear}
          onChange={(year) => setEarlier(year < latest.year ? year : undefined)}
        />
      )}
      <Loaded key={earlier} query={shown}>
        {({ months }) => {
          if (months.length === 0) return nothingYet ? empty : quietYear;
          return months.map((month) => (
            <PeriodCard
              key={month.month}
              period={month}
              title={formatDay(month.from, "month")}
              coupleId={coupleId}
            />
          ));
        }}
      </Loaded>
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, padding: layout.gutter, paddingTop: space.xs },
  stepper: { flexDirection: "row", alignItems: "center", minHeight: layout.target },
});
