import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { useTaskCompletion } from "../../hooks/tasks/useTaskCompletion";
import type { Task } from "../../types/tasks";
import { StartFocusButton } from "../focus/StartFocusButton";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { ScreenFooter } from "../ui/Screen";

export function TaskFooter({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { toggleDone } = useTaskCompletion();
  return (
    <ScreenFooter>
      <StartFocusButton task={task} />
      <Button
        variant={task.isDone ? "secondary" : "primary"}
        icon={task.isDone ? RotateCcw : Check}
        label={t(task.isDone ? "tasks.actions.reopen" : "tasks.actions.complete")}
        onPress={() => toggleDone(task)}
        style={layout.grow}
      />
    </ScreenFooter>
  );
}
