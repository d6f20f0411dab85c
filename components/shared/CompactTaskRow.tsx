import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import { openTask } from "../../hooks/navigation";
import type { TaskSummary } from "../../types/tasks";
import { ListRow, type ListRowProps } from "../ui/ListRow";

function getStatusIcon(task: TaskSummary): Pick<ListRowProps, "icon" | "iconColor"> {
  if (task.isDone) return { icon: CircleCheck, iconColor: "done" };
  return { icon: task.isBlocked ? Lock : Circle, iconColor: "hint" };
}

/** A compact row with the task's status. By default it opens the task. */
export function CompactTaskRow({
  task,
  ...rowProps
}: { task: TaskSummary } & Partial<ListRowProps>) {
  return (
    <ListRow
      title={task.title}
      {...getStatusIcon(task)}
      onPress={() => openTask(task.id)}
      {...rowProps}
    />
  );
}
