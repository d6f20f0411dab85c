import Calendar from "lucide-react-native/icons/calendar";
import Hash from "lucide-react-native/icons/hash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useTaskSearch } from "../../hooks/tasks/taskQueries";
import { getNodeLabel } from "../../lib/graph/descriptions";
import { toTaskNode } from "../../lib/graph/nodes";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import { normalizeText } from "../../lib/text";
import type { GraphNode } from "../../types/graph";
import type { TaskSummary } from "../../types/tasks";
import { CompactTaskRow } from "../shared/CompactTaskRow";
import { QueryContent } from "../shared/QueryContent";
import { DividedList } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { SheetMessage } from "../ui/SheetMessage";

const MAX_TAG_AND_DATE_COUNT = 5;

interface NodePickerSheetProps {
  title: string;
  /** Its tags and dates are searched. Tasks are searched in the whole account. */
  graphNodes: GraphNode[];
  excludedNodeId?: string;
  onPickNode: (node: GraphNode) => void;
  onClose: () => void;
}

export function NodePickerSheet({
  graphNodes,
  excludedNodeId,
  onPickNode,
  ...sheetProps
}: NodePickerSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const [searchText, setSearchText] = useState("");
  const taskQuery = useTaskSearch({
    searchText,
    excludedTaskIds: excludedNodeId ? [excludedNodeId] : [],
  });
  const phrase = normalizeText(searchText).trim();
  const tagAndDateNodes = graphNodes
    .filter(
      (node) =>
        phrase && node.kind !== "task" && normalizeText(getNodeLabel(node, dates)).includes(phrase),
    )
    .slice(0, MAX_TAG_AND_DATE_COUNT);

  function renderResults(tasks: TaskSummary[]) {
    if (tasks.length + tagAndDateNodes.length === 0) {
      return (
        <SheetMessage>{t(phrase ? "tasks.picker.noResults" : "tasks.picker.empty")}</SheetMessage>
      );
    }
    return (
      <DividedList>
        {tagAndDateNodes.map((node) => (
          <ListRow
            key={node.id}
            icon={node.kind === "tag" ? Hash : Calendar}
            iconColor="hint"
            title={node.kind === "tag" ? node.name : getNodeLabel(node, dates)}
            onPress={() => onPickNode(node)}
          />
        ))}
        {tasks.map((task) => (
          <CompactTaskRow
            key={task.id}
            task={task}
            subtitle={describeSchedule(task, t, dates)}
            onPress={() => onPickNode(toTaskNode(task))}
          />
        ))}
      </DividedList>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      header={
        <SearchField
          autoFocus
          label={t("graph.searchPlaceholder")}
          searchText={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryContent query={taskQuery}>{renderResults}</QueryContent>
    </Sheet>
  );
}
