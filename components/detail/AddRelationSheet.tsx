import Calendar from "lucide-react-native/icons/calendar";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import Hash from "lucide-react-native/icons/hash";
import Link from "lucide-react-native/icons/link";
import ListTree from "lucide-react-native/icons/list-tree";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRunAction } from "../../hooks/useRunAction";
import { createRelation } from "../../services/editor/relations";
import type { RelationEdge } from "../../types/notes";
import { DatePickerSheet } from "../shared/DatePicker";
import { TagPickerSheet } from "../shared/TagPickerSheet";
import { TaskPickerSheet } from "../shared/TaskPickerSheet";
import { DividedList } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

/** With `isIncoming`, the edge runs from the picked task to this one. */
const CHOICES = [
  { name: "predecessor", icon: Lock, kind: "dependency", isIncoming: true },
  { name: "successor", icon: LockOpen, kind: "dependency", isIncoming: false },
  { name: "parent", icon: CornerLeftUp, kind: "parentChild", isIncoming: true },
  { name: "subtask", icon: ListTree, kind: "parentChild", isIncoming: false },
  { name: "reference", icon: Link, kind: "reference", isIncoming: false },
  { name: "tag", icon: Hash, kind: "tag" },
  { name: "date", icon: Calendar, kind: "dateMention" },
] as const;

/** Asks for the kind of relation, and then for its other end. */
export function AddRelationSheet({ taskId, onClose }: { taskId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const [choice, setChoice] = useState<(typeof CHOICES)[number] | null>(null);

  function addRelation(edge: RelationEdge) {
    return runAction((context) => createRelation(context, edge), {
      successMessage: t("detail.relationAdded"),
      onSuccess: onClose,
    });
  }

  if (!choice) {
    return (
      <Sheet title={t("detail.addRelation")} onClose={onClose}>
        <DividedList>
          {CHOICES.map((option) => (
            <ListRow
              key={option.name}
              hasChevron
              icon={option.icon}
              title={t(`detail.relationChoices.${option.name}`)}
              onPress={() => setChoice(option)}
            />
          ))}
        </DividedList>
      </Sheet>
    );
  }

  const sheetProps = { title: t(`detail.relationChoices.${choice.name}`), onClose };
  if (choice.kind === "tag") {
    return (
      <TagPickerSheet
        {...sheetProps}
        canCreate
        selectedPaths={[]}
        onToggleTag={(tagPath) => addRelation({ kind: "tag", fromTaskId: taskId, tagPath })}
      />
    );
  }
  if (choice.kind === "dateMention") {
    return (
      <DatePickerSheet
        {...sheetProps}
        selectedDate={null}
        onSelectDate={(toDate) => addRelation({ kind: "dateMention", fromTaskId: taskId, toDate })}
      />
    );
  }
  const { kind, isIncoming } = choice;
  return (
    <TaskPickerSheet
      {...sheetProps}
      selectedTaskIds={[]}
      excludedTaskIds={[taskId]}
      onToggleTask={({ id }) =>
        addRelation({
          kind,
          fromTaskId: isIncoming ? id : taskId,
          toTaskId: isIncoming ? taskId : id,
        })
      }
    />
  );
}
