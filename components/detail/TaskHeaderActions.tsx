import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { openTaskSplit } from "../../hooks/assistant/assistantNavigation";
import { goBack, openTaskEditor } from "../../hooks/navigation";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useRunAction } from "../../hooks/useRunAction";
import { isRepeatKind } from "../../lib/tasks/schedule";
import { deleteRelation } from "../../services/editor/relations";
import type { Task } from "../../types/tasks";
import { IconButton } from "../ui/IconButton";
import { MenuSheet, type MenuItem } from "../ui/MenuSheet";

export function TaskHeaderActions({ task }: { task: Task }) {
  const { t } = useTranslation();
  const actions = useTaskActions();
  const { runAction } = useRunAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { effectiveDate, parentId } = task;

  const menuItems: MenuItem[] = [
    {
      title: t(task.isPinned ? "tasks.actions.unpin" : "tasks.actions.pin"),
      icon: task.isPinned ? PinOff : Pin,
      onPress: () => actions.togglePinned(task),
    },
  ];
  if (isRepeatKind(task.scheduleKind) && effectiveDate) {
    menuItems.push({
      title: t("tasks.actions.skip"),
      icon: SkipForward,
      onPress: () => actions.skipDate(task.id, effectiveDate),
    });
  }
  if (parentId) {
    const edge = { kind: "parentChild", fromTaskId: parentId, toTaskId: task.id } as const;
    menuItems.push({
      title: t("detail.detach"),
      icon: Unlink,
      onPress: () =>
        runAction((context) => deleteRelation(context, edge), {
          successMessage: t("detail.relationRemoved"),
        }),
    });
  }
  menuItems.push({
    title: t("common.delete"),
    icon: Trash,
    isDestructive: true,
    onPress: () => actions.deleteTask(task, goBack),
  });

  return (
    <>
      <IconButton
        icon={Sparkles}
        label={t("assistant.split.action")}
        onPress={() => openTaskSplit(task.id)}
      />
      <IconButton icon={Pencil} label={t("common.edit")} onPress={() => openTaskEditor(task.id)} />
      <IconButton icon={Ellipsis} label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet title={task.title} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
