import Check from "lucide-react-native/icons/check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTaskCompletion } from "../../hooks/tasks/useTaskCompletion";
import { useRunAction } from "../../hooks/useRunAction";
import { formatDuration } from "../../lib/focus/formatDuration";
import { addLogEntry } from "../../services/editor/logEntries";
import type { FinishedFocus } from "../../services/focus/getLinkedTask";
import type { TaskSummary } from "../../types/tasks";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

interface FinishedFocusCardProps extends FinishedFocus {
  task: TaskSummary;
}

export function FinishedFocusCard({ task, durationSeconds, isLogged }: FinishedFocusCardProps) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const { toggleDone } = useTaskCompletion();
  const duration = formatDuration(durationSeconds, t);

  function logProgress() {
    const text = t("focus.finished.logText", { minutes: Math.round(durationSeconds / 60) });
    return runAction(
      (context) => addLogEntry(context, task.id, { type: "progress", text, links: [] }),
      { successMessage: t("focus.finished.loggedToast") },
    );
  }

  return (
    <Card style={layout.stack}>
      <View>
        <Text variant="bodyStrong" color="done">
          {t("focus.finished.title")}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {t("focus.finished.message", { duration, title: task.title })}
        </Text>
      </View>
      <View style={layout.buttonGroup}>
        <Button
          isCompact
          variant="secondary"
          icon={isLogged ? Check : NotebookPen}
          label={t(isLogged ? "focus.finished.logged" : "focus.finished.log")}
          isDisabled={isLogged}
          onPress={logProgress}
          style={layout.grow}
        />
        <Button
          isCompact
          icon={Check}
          label={t("focus.finished.completeTask")}
          onPress={() => toggleDone(task)}
          style={layout.grow}
        />
      </View>
    </Card>
  );
}
