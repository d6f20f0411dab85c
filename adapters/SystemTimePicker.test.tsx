import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { SystemTimePicker } from "./SystemTimePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function renderPicker() {
  const onChange = jest.fn();
  render(<SystemTimePicker time="08:05" onChange={onChange} onDismiss={jest.fn()} />);
  return { onChange, pickerProps: DateTimePicker.mock.lastCall[0] };
}

test("opens at the given local time", () => {
  const { pickerProps } = renderPicker();

  expect(pickerProps.value.toTimeString()).toMatch(/^08:05/);
});

test("reports the picked local time as HH:mm", () => {
  const { onChange, pickerProps } = renderPicker();

  pickerProps.onValueChange({}, new Date(2001, 0, 10, 17, 5));

  expect(onChange).toHaveBeenCalledWith("17:05");
});

test("keeps the library's callbacks across renders", () => {
  const { onValueChange, onDismiss } = renderPicker().pickerProps;

  screen.rerender(<SystemTimePicker time="08:05" onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(DateTimePicker.mock.lastCall[0]).toMatchObject({ onValueChange, onDismiss });
});

test("reports the picked time to the latest onChange", () => {
  const { pickerProps } = renderPicker();
  const onChange = jest.fn();
  screen.rerender(<SystemTimePicker time="08:05" onChange={onChange} onDismiss={jest.fn()} />);

  pickerProps.onValueChange({}, new Date(2001, 0, 10, 17, 5));

  expect(onChange).toHaveBeenCalledWith("17:05");
});
