import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";
import { NEUTRAL_DATE, toLocalDateTime, toTimeOfDay } from "../lib/dates/localTime";
import type { SystemTimePickerProps } from "../types/adapters";

export function SystemTimePicker({ time, onChange, onDismiss }: SystemTimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === "ios" ? "spinner" : "default"}
      value={toLocalDateTime(NEUTRAL_DATE, time)}
      onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
      onDismiss={onDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
