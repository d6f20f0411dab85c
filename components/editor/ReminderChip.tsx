import type { TFunction } from "i18next";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { pickSchedule, resolveSchedule } from "../../lib/tasks/schedule";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { Chip } from "../ui/Chip";
import { OptionSheet } from "../ui/OptionSheet";

const MINUTES_PER_DAY = 1440;
const LEAD_MINUTE_OPTIONS = [null, 0, 5, 15, 30, 60, MINUTES_PER_DAY];

function describeReminder(leadMinutes: number | null, t: TFunction): string {
  if (leadMinutes === null) return t("editor.reminder.off");
  if (leadMinutes === 0) return t("editor.reminder.atTime");
  if (leadMinutes === 60) return t("editor.reminder.hourBefore");
  if (leadMinutes === MINUTES_PER_DAY) return t("editor.reminder.dayBefore");
  return t("editor.reminder.minutesBefore", { leadMinutes });
}

export function ReminderChip() {
  const { t } = useTranslation();
  const { today } = useDates();
  const { value: leadMinutes, onChange } = useController<TaskInput, "reminderLeadMinutes">({
    name: "reminderLeadMinutes",
  }).field;
  const schedule = useWatch({ compute: (values: TaskInput) => pickSchedule(values) });
  const [isOpen, setIsOpen] = useState(false);
  const hasDueTime = resolveSchedule(schedule, today).dueTime !== null;
  const title = t("editor.reminder.title");
  const description = describeReminder(leadMinutes, t);

  return (
    <>
      <Chip
        icon={leadMinutes === null ? BellOff : Bell}
        label={hasDueTime ? description : title}
        accessibilityLabel={hasDueTime ? `${title}: ${description}` : title}
        isSelected={hasDueTime && leadMinutes !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          subtitle={hasDueTime ? undefined : t("editor.reminder.needsTime")}
          options={LEAD_MINUTE_OPTIONS.map((value) => ({
            value,
            title: describeReminder(value, t),
          }))}
          selectedValue={leadMinutes}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
