import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useState } from "react";
import { ActivityIndicator } from "react-native";
import { useServices } from "../../hooks/useServices";
import { useTask } from "../../hooks/useTask";
import { counted } from "../../lib/counted";
import { ListRow } from "../../ui/ListRow";
import { useTheme } from "../../ui/theme";
import { Outcome } from "./Outcome";

export function RestoreRow(): ReactElement {
  const { billing } = useServices();
  const { colors } = useTheme();
  const [result, setResult] = useState<string>();
  const restore = useTask(async () => {
    setResult(undefined);
    const { length } = (await billing?.restore()) ?? [];
    setResult(
      length > 0
        ? `${counted(length, "purchase")} restored.`
        : "There are no purchases to restore.",
    );
  });
  return (
    <Outcome kind={restore.error ? "error" : "info"} message={restore.error ?? result}>
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        trailing={restore.busy && <ActivityIndicator aria-hidden color={colors.wax} />}
        onPress={restore.run}
      />
    </Outcome>
  );
}
