import { TextField } from "../../components/ui/TextField";
import type { SystemTimePickerProps } from "../../types/adapters";

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Stands in for the system's time picker with a field that takes `HH:mm`. */
export function TextTimePicker({ time, onChange }: SystemTimePickerProps) {
  function reportValidTime(text: string) {
    const paddedText = text.padStart(5, "0");
    if (TIME_PATTERN.test(paddedText)) onChange(paddedText);
  }
  return <TextField label="HH:mm" autoFocus defaultValue={time} onChangeText={reportValidTime} />;
}
