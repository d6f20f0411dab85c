import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { NEUTRAL_DATE, toLocalDateTime, toTimeOfDay } from "../lib/dates/localTime";
import type { SystemTimePickerProps } from "../types/adapters";

export function SystemTimePicker({ time, onChange, onDismiss }: SystemTimePickerProps) {
  // On Android, a new callback resets the open dialog to `time`, so both callbacks stay stable.
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const reportChange = useCallback(
    (_event: unknown, date: Date) => callbacksRef.current.onChange(toTimeOfDay(date)),
    [],
  );
  const reportDismissal = useCallback(() => callbacksRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === "ios" ? "spinner" : "default"}
      value={toLocalDateTime(NEUTRAL_DATE, time)}
      onValueChange={reportChange}
      onDismiss={reportDismissal}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
