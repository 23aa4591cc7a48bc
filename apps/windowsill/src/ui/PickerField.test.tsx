import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateField } from "./DateField";
import { DateTimeField } from "./DateTimeField";

function shownPicker() {
  return Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test("a day is shown, chosen and cleared without shifting", () => {
  const onChange = jest.fn();
  render(<DateField label="Start date" value="2020-02-29" onChange={onChange} clearable />);

  fireEvent.press(screen.getByRole("button", { name: "Start date, 29 February 2020" }));
  act(() => shownPicker().onValueChange({}, new Date(2021, 11, 31, 23, 59)));
  fireEvent.press(screen.getByRole("button", { name: "Clear" }));

  expect(onChange.mock.calls).toEqual([["2021-12-31"], [null]]);
});

test("a moment is reported once both its day and its time are chosen", () => {
  const onChange = jest.fn();
  const moment = new Date(2030, 1, 14, 19, 30);
  render(<DateTimeField label="Opens" value={new Date(2030, 0, 1)} onChange={onChange} />);

  fireEvent.press(screen.getByRole("button", { name: /^Opens/ }));
  for (const mode of Platform.OS === "android" ? ["date", "time"] : ["datetime"]) {
    expect(shownPicker().mode).toBe(mode);
    act(() => shownPicker().onValueChange({}, moment));
  }

  expect(onChange.mock.calls).toEqual([[moment]]);
});
