import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import ListTree from "lucide-react-native/icons/list-tree";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toggleItem } from "../../lib/collections";
import type { TaskInput } from "../../lib/tasks/taskInput";
import type { TaskReference } from "../../types/tasks";
import { TaskPickerSheet } from "../shared/TaskPickerSheet";
import { Chip } from "../ui/Chip";

export const LINK_FIELDS = ["predecessorIds", "successorIds", "parentId", "subtaskIds"] as const;

const LINK_ICONS = {
  predecessorIds: Lock,
  successorIds: LockOpen,
  parentId: CornerLeftUp,
  subtaskIds: ListTree,
};

interface TaskLinkChipProps {
  name: (typeof LINK_FIELDS)[number];
  taskId: string | null;
}

/** A field that holds other tasks. */
export function TaskLinkChip({ name, taskId }: TaskLinkChipProps) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<TaskInput, typeof name>({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedTaskIds = [value ?? []].flat();
  const isSingleChoice = name === "parentId";
  const title = t(`editor.links.${name}`);

  function toggleTask(task: TaskReference) {
    if (!isSingleChoice) return onChange(toggleItem(selectedTaskIds, task.id));
    onChange(task.id === value ? null : task.id);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon={LINK_ICONS[name]}
        label={
          isSingleChoice || selectedTaskIds.length === 0
            ? title
            : `${title} ${selectedTaskIds.length}`
        }
        isSelected={selectedTaskIds.length > 0}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TaskPickerSheet
          title={title}
          subtitle={t(`editor.linkHints.${name}`)}
          selectedTaskIds={selectedTaskIds}
          excludedTaskIds={taskId ? [taskId] : []}
          onToggleTask={toggleTask}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
