import ChevronDown from "lucide-react-native/icons/chevron-down";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTimerCommands } from "../../hooks/focus/useTimerCommands";
import type { TaskReference } from "../../types/tasks";
import { TaskPickerSheet } from "../shared/TaskPickerSheet";
import { Chip } from "../ui/Chip";

export function LinkedTaskChip({ task }: { task: TaskReference | undefined }) {
  const { t } = useTranslation();
  const { sendCommand } = useTimerCommands();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleLink({ id }: TaskReference) {
    setIsPickerOpen(false);
    return sendCommand({ type: "link", taskId: id === task?.id ? null : id });
  }

  return (
    <>
      <Chip
        icon={Link}
        iconColor="accent"
        trailingIcon={ChevronDown}
        label={task?.title ?? t("focus.link.action")}
        accessibilityLabel={task && t("focus.link.label", { title: task.title })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TaskPickerSheet
          title={t("focus.link.pickerTitle")}
          subtitle={t(task ? "focus.link.unlinkHint" : "focus.link.orderHint")}
          selectedTaskIds={task ? [task.id] : []}
          onToggleTask={toggleLink}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
