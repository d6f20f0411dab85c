import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import type { ImportTask } from "../../lib/spreadsheet/importTask";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import type { ImportPreview } from "../../services/spreadsheet/previewImport";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { CountTile } from "../ui/CountTile";
import { ImportFindings } from "./ImportFindings";
import { PagedRows } from "./PagedRows";
import { ProgressFooter } from "./ProgressFooter";

interface ImportPreviewSheetProps {
  fileName: string;
  preview: ImportPreview;
  /** Null until the import starts. */
  progressFraction: number | null;
  onConfirm: (shouldSkipDuplicates: boolean) => unknown;
  onClose: () => void;
}

function NewTaskRow({ task: { input, status } }: { task: ImportTask }) {
  const { t } = useTranslation();
  const dates = useDates();
  const isDone = status === "done";
  const details = [
    ...(isDone ? [t("tasks.sections.completed")] : []),
    describeSchedule(input, t, dates),
    t("tasks.priorityLabel", { priority: t(`tasks.priorities.${input.priority}`) }),
    ...input.tags.map((path) => `#${path}`),
  ];
  return (
    <ListRow
      icon={isDone ? CircleCheck : Circle}
      iconColor={isDone ? "done" : "outline"}
      title={input.title}
      subtitle={details.join(" · ")}
    />
  );
}

export function ImportPreviewSheet(props: ImportPreviewSheetProps) {
  const { fileName, preview, progressFraction, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const [shouldSkipDuplicates, setShouldSkipDuplicates] = useState(true);
  const { tasks, skippedRows, duplicateIdByIndex } = preview;
  const newTasks = useMemo(
    () => tasks.filter((_, index) => !(shouldSkipDuplicates && duplicateIdByIndex.has(index))),
    [tasks, shouldSkipDuplicates, duplicateIdByIndex],
  );
  const skippedCount = skippedRows.length + tasks.length - newTasks.length;
  const isImporting = progressFraction !== null;

  const footer = isImporting ? (
    <ProgressFooter label={t("spreadsheet.import.progress")} fraction={progressFraction} />
  ) : (
    <>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={onClose}
        style={layout.grow}
      />
      <Button
        label={
          newTasks.length > 0
            ? t("spreadsheet.import.confirm", { count: newTasks.length })
            : t("spreadsheet.import.nothingToImport")
        }
        isDisabled={newTasks.length === 0}
        onPress={() => onConfirm(shouldSkipDuplicates)}
        style={layout.grow}
      />
    </>
  );

  return (
    <Sheet
      title={t("spreadsheet.import.title")}
      subtitle={t("spreadsheet.import.fileSummary", { fileName, count: preview.rowCount })}
      onClose={() => !isImporting && onClose()}
      footer={footer}
    >
      <View style={layout.row}>
        <CountTile count={newTasks.length} label={t("spreadsheet.import.ready")} tone="done" />
        <CountTile
          count={skippedCount}
          label={t("spreadsheet.import.willBeSkipped")}
          tone="urgent"
        />
      </View>
      {duplicateIdByIndex.size > 0 && (
        <SwitchRow
          title={t("spreadsheet.import.skipDuplicates", { count: duplicateIdByIndex.size })}
          subtitle={t("spreadsheet.import.duplicateRule")}
          isOn={shouldSkipDuplicates}
          onChange={setShouldSkipDuplicates}
          disabled={isImporting}
        />
      )}
      <ImportFindings preview={preview} />
      <PagedRows
        title={t("spreadsheet.import.newTasks")}
        items={newTasks}
        renderRow={(task, index) => <NewTaskRow key={index} task={task} />}
      />
    </Sheet>
  );
}
