import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { space, useTheme } from "./theme";

export type PickerFieldProps = Pick<FieldProps, "label" | "hint" | "error"> & {
  mode: "date" | "datetime";
  value: Date | null;
  onChange: (value: Date) => void;
  /** The field was emptied: by its button, or in a browser by deleting part of the date. */
  onClear: () => void;
  clearable?: boolean;
  min?: Date;
  max?: Date;
};

const patterns = { date: "d MMMM yyyy", datetime: "EEE d MMM yyyy, h:mm aaa" };

export function PickerField({
  mode,
  value,
  onChange,
  onClear,
  clearable,
  min,
  max,
  ...field
}: PickerFieldProps): ReactElement {
  const { scheme } = useTheme();
  const [wheelsShown, setWheelsShown] = useState(false);
  const picker = { value: value ?? new Date(), minimumDate: min, maximumDate: max };
  const shown = value ? format(value, patterns[mode]) : "Choose a date";

  // Android has no dialog for both, so it asks for the day and then the time.
  function openDialogs(): void {
    DateTimePickerAndroid.open({
      ...picker,
      mode: "date",
      onValueChange: (_event, day) => {
        if (mode === "date") onChange(day);
        else
          DateTimePickerAndroid.open({
            mode: "time",
            value: day,
            onValueChange: (_timeEvent, moment) => onChange(moment),
          });
      },
    });
  }

  function toggleWheels(): void {
    Keyboard.dismiss();
    // The wheels report only a change, so the day that they open on could not be chosen otherwise.
    if (!value) onChange(picker.value);
    setWheelsShown(!wheelsShown);
  }

  function clear(): void {
    setWheelsShown(false);
    onClear();
  }

  return (
    <View>
      <Field
        {...field}
        active={wheelsShown}
        trailing={clearable && value && <IconButton icon={X} label="Clear" onPress={clear} />}
      >
        <Touchable
          aria-label={`${field.label}, ${shown}`}
          onPress={Platform.OS === "android" ? openDialogs : toggleWheels}
          style={styles.value}
        >
          <Icon icon={Calendar} size={20} tone="softInk" />
          <Text tone={value ? "ink" : "softInk"} fill>
            {shown}
          </Text>
        </Touchable>
      </Field>
      {wheelsShown && (
        <DateTimePicker
          {...picker}
          mode={mode}
          display="spinner"
          themeVariant={scheme}
          onValueChange={(_event, moment) => onChange(moment)}
          style={styles.wheels}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  wheels: { alignSelf: "center" },
});
