import Plus from "lucide-react-native/icons/plus";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { openTask } from "../../hooks/navigation";
import { useTaskCompletion } from "../../hooks/tasks/useTaskCompletion";
import { useRowLimit } from "../../hooks/useRowLimit";
import { useRunAction } from "../../hooks/useRunAction";
import { createTask } from "../../services/tasks/saveTask";
import type { Task, TaskSummary } from "../../types/tasks";
import { ListCard } from "../ui/Card";
import { Checkbox } from "../ui/Checkbox";
import { Icon } from "../ui/Icon";
import { Input } from "../ui/Input";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";
import { usePendingPress } from "../ui/usePendingPress";

function NewSubtaskRow({ parent }: { parent: Task }) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const inputRef = useRef<TextInput>(null);
  const [title, setTitle] = useState("");
  const hasTitle = title.trim() !== "";

  const { runPress: addSubtask } = usePendingPress(async () => {
    if (!hasTitle) return;
    const { id: parentId, category, priority } = parent;
    await runAction(
      (context) => createTask(context, { title, parentId, category, priority, scheduleKind: null }),
      {
        onSuccess: () => {
          inputRef.current?.clear();
          setTitle("");
        },
      },
    );
  });

  return (
    <View style={styles.newRow}>
      <Icon icon={Plus} color="accent" />
      <Input
        ref={inputRef}
        label={t("detail.addSubtask")}
        placeholder={t("detail.addSubtask")}
        enterKeyHint="done"
        submitBehavior={hasTitle ? "submit" : "blurAndSubmit"}
        onChangeText={setTitle}
        onSubmitEditing={addSubtask}
        style={styles.input}
      />
      {hasTitle && <TextButton label={t("common.add")} onPress={addSubtask} />}
    </View>
  );
}

export function SubtaskSection({ task, subtasks }: { task: Task; subtasks: TaskSummary[] }) {
  const { t } = useTranslation();
  const { toggleDone } = useTaskCompletion();
  const { rowLimit, loadNextPage } = useRowLimit();
  return (
    <View>
      <SectionTitle title={t("detail.subtasks")} count={subtasks.length || undefined} />
      <ListCard>
        {subtasks.slice(0, rowLimit).map((subtask) => (
          <View key={subtask.id} style={styles.subtaskRow}>
            <Checkbox
              label={subtask.title}
              isChecked={subtask.isDone}
              onToggle={() => toggleDone(subtask)}
            />
            <View style={layout.fill}>
              <ListRow
                title={subtask.title}
                titleColor={subtask.isDone ? "hint" : "text"}
                hasChevron
                onPress={() => openTask(subtask.id)}
              />
            </View>
          </View>
        ))}
        {subtasks.length > rowLimit && (
          <TextButton label={t("common.showMore")} onPress={loadNextPage} />
        )}
        <NewSubtaskRow parent={task} />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  subtaskRow: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.md },
  newRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  input: { flex: 1, minHeight: 48 },
});
