import Calendar from "lucide-react-native/icons/calendar";
import Repeat from "lucide-react-native/icons/repeat";
import { memo, useState } from "react";
import { useController, useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import { isRepeatKind, pickSchedule, resolveSchedule } from "../../lib/tasks/schedule";
import type { TaskInput } from "../../lib/tasks/taskInput";
import type { Schedule } from "../../types/tasks";
import { ScheduleSheet } from "../shared/ScheduleSheet";
import { CATEGORY_ICONS } from "../shared/taskBadges";
import { CategorySheet, PrioritySheet } from "../shared/TaskOptionSheets";
import { Chip, ChipScroller } from "../ui/Chip";
import { Dot } from "../ui/Dot";
import { FieldError } from "../ui/FieldError";
import { ReminderChip } from "./ReminderChip";
import { TagsChip } from "./TagsChip";
import { LINK_FIELDS, TaskLinkChip } from "./TaskLinkChip";

function ScheduleChip() {
  const { t } = useTranslation();
  const dates = useDates();
  const { control, setValue, clearErrors } = useFormContext<TaskInput>();
  const schedule = useWatch({ control, compute: pickSchedule });
  const [isOpen, setIsOpen] = useState(false);
  const label = describeSchedule(resolveSchedule(schedule, dates.today), t, dates);

  function setSchedule(nextSchedule: Schedule) {
    for (const field of Object.keys(nextSchedule) as (keyof Schedule)[]) {
      setValue(field, nextSchedule[field]);
    }
    clearErrors("startDate");
  }

  return (
    <>
      <Chip
        icon={isRepeatKind(schedule.scheduleKind) ? Repeat : Calendar}
        label={label}
        accessibilityLabel={`${t("tasks.schedule.title")}: ${label}`}
        isSelected={schedule.scheduleKind !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScheduleSheet
          schedule={schedule}
          onChange={setSchedule}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ClassificationChips() {
  const { t } = useTranslation();
  const { value: priority, onChange: setPriority } = useController<TaskInput, "priority">({
    name: "priority",
  }).field;
  const { value: category, onChange: setCategory } = useController<TaskInput, "category">({
    name: "category",
  }).field;
  const [openSheet, setOpenSheet] = useState<"priority" | "category" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Chip
        leading={<Dot color={priority} />}
        label={t(`tasks.priorities.${priority}`)}
        accessibilityLabel={`${t("tasks.priority")}: ${t(`tasks.priorities.${priority}`)}`}
        onPress={() => setOpenSheet("priority")}
      />
      <Chip
        icon={CATEGORY_ICONS[category]}
        iconColor={category}
        label={t(`tasks.categories.${category}`)}
        accessibilityLabel={`${t("tasks.category")}: ${t(`tasks.categories.${category}`)}`}
        onPress={() => setOpenSheet("category")}
      />
      {openSheet === "priority" && (
        <PrioritySheet selectedValue={priority} onSelect={setPriority} onClose={closeSheet} />
      )}
      {openSheet === "category" && (
        <CategorySheet selectedValue={category} onSelect={setCategory} onClose={closeSheet} />
      )}
    </>
  );
}

/** The task's fields other than its text. `taskId` is null for a new task. */
export const TaskOptionChips = memo(function TaskOptionChips({
  taskId,
}: {
  taskId: string | null;
}) {
  const { errors } = useFormState<TaskInput>();
  return (
    <View>
      <View style={styles.fullWidth}>
        <ChipScroller>
          <ScheduleChip />
          <ClassificationChips />
          <ReminderChip />
        </ChipScroller>
        <ChipScroller>
          <TaskLinkChip name="predecessorIds" taskId={taskId} />
          <TaskLinkChip name="parentId" taskId={taskId} />
          <TagsChip />
          <TaskLinkChip name="successorIds" taskId={taskId} />
          <TaskLinkChip name="subtaskIds" taskId={taskId} />
        </ChipScroller>
      </View>
      {(["startDate", ...LINK_FIELDS] as const).map((name) => (
        <FieldError key={name} message={getFieldErrorMessage(errors[name])} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SCREEN_MARGIN } });
