import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { usePlatform } from "../../contexts/PlatformContext";
import type { TimeOfDay } from "../../types/dates";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";

interface TimePickerProps {
  time: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** Open while it is mounted: Android's own dialog, or the iOS wheel in a sheet. */
export function TimePicker({ time, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const { SystemTimePicker } = usePlatform().views;
  const [pendingTime, setPendingTime] = useState(time);

  if (Platform.OS === "android") {
    return <SystemTimePicker time={time} onChange={onConfirm} onDismiss={onCancel} />;
  }
  return (
    <Sheet
      title={t("dates.time")}
      onClose={onCancel}
      footer={
        <Button
          label={t("common.done")}
          onPress={() => onConfirm(pendingTime)}
          style={layout.grow}
        />
      }
    >
      <SystemTimePicker time={pendingTime} onChange={setPendingTime} onDismiss={onCancel} />
    </Sheet>
  );
}
