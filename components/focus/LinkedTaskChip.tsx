import ChevronDown from "lucide-react-native/icons/chevron-down";
import Link from "lucide-react-native/icons/link";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useTimerCommands } from "../../hooks/focus/useTimerCommands";
import type { TaskReference, TaskSummary } from "../../types/tasks";
import { TaskPickerSheet } from "../shared/TaskPickerSheet";
import { Chip } from "../ui/Chip";

export function LinkedTaskChip({ task }: { task: TaskReference | undefined }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { sendCommand } = useTimerCommands();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleLink({ id, isDone }: TaskSummary) {
    const isLinked = id === task?.id;
    if (isDone && !isLinked) return showToast({ message: t("focus.link.alreadyDone") });
    setIsPickerOpen(false);
    return sendCommand({ type: "link", taskId: isLinked ? null : id });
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
