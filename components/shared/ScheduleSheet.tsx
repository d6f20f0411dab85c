import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import {
  changeScheduleKind,
  getDisplayedKind,
  isRepeatKind,
  resolveSchedule,
} from "../../lib/tasks/schedule";
import { REPEAT_KINDS, type Schedule } from "../../types/tasks";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import { DatePicker, DatePickerSheet } from "./DatePicker";
import { RepeatOptions } from "./RepeatOptions";
import { TimePicker } from "./TimePicker";

const QUICK_KINDS = ["today", "tomorrow", "thisWeek", null] as const;
const DEFAULT_TIME = "09:00";

interface ScheduleSheetProps {
  /** May be unresolved: a relative kind with no `dueDate` gets its date when the task is saved. */
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
  onClose: () => void;
}

export function ScheduleSheet({ schedule, onChange, onClose }: ScheduleSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [openPicker, setOpenPicker] = useState<"time" | "startDate" | null>(null);
  const resolved = resolveSchedule(schedule, dates.today);
  const isRepeating = isRepeatKind(schedule.scheduleKind);

  function updateSchedule(changes: Partial<Schedule>) {
    setOpenPicker(null);
    onChange({ ...schedule, ...changes });
  }

  return (
    <Sheet
      title={t("tasks.schedule.title")}
      subtitle={describeSchedule(resolved, t, dates)}
      isFullHeight
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} style={layout.grow} />}
    >
      <SegmentedControl
        options={[
          { value: false, label: t("tasks.schedule.once") },
          { value: true, label: t("tasks.schedule.repeat") },
        ]}
        selectedValue={isRepeating}
        onSelect={(shouldRepeat) =>
          onChange(changeScheduleKind(resolved, shouldRepeat ? "daily" : "today"))
        }
      />
      <View style={layout.chipGroup}>
        {(isRepeating ? REPEAT_KINDS : QUICK_KINDS).map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(kind ? `tasks.scheduleKinds.${kind}` : "tasks.sections.noDate")}
            isSelected={kind === getDisplayedKind(resolved, dates.today)}
            onPress={() => onChange(changeScheduleKind(resolved, kind))}
          />
        ))}
      </View>
      {isRepeating ? (
        <RepeatOptions schedule={resolved} onChange={updateSchedule} />
      ) : (
        <DatePicker
          selectedDate={resolved.dueDate}
          onSelectDate={(dueDate) => updateSchedule({ scheduleKind: "date", dueDate })}
        />
      )}
      <ListCard>
        {resolved.scheduleKind && (
          <View style={layout.row}>
            <View style={layout.fill}>
              <ListRow
                icon={Clock}
                title={t("dates.time")}
                value={resolved.dueTime ? dates.formatTime(resolved.dueTime) : t("common.none")}
                hasChevron={!resolved.dueTime}
                onPress={() => setOpenPicker("time")}
              />
            </View>
            {resolved.dueTime !== null && (
              <IconButton
                variant="plain"
                icon={X}
                label={t("common.removeItem", { label: t("dates.time") })}
                onPress={() => updateSchedule({ dueTime: null })}
              />
            )}
          </View>
        )}
        <ListRow
          icon={CalendarArrowUp}
          title={t("tasks.schedule.startDate")}
          value={resolved.startDate ? dates.formatShortDate(resolved.startDate) : t("common.none")}
          hasChevron
          onPress={() => setOpenPicker("startDate")}
        />
      </ListCard>
      {openPicker === "time" && (
        <TimePicker
          time={resolved.dueTime ?? DEFAULT_TIME}
          onConfirm={(dueTime) => updateSchedule({ dueTime })}
          onCancel={() => setOpenPicker(null)}
        />
      )}
      {openPicker === "startDate" && (
        <DatePickerSheet
          title={t("tasks.schedule.startDate")}
          selectedDate={resolved.startDate}
          onSelectDate={(startDate) => updateSchedule({ startDate })}
          onClear={isRepeating ? undefined : () => updateSchedule({ startDate: null })}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Sheet>
  );
}
