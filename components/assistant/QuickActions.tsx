import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { getReportPeriod } from "../../lib/assistant/periods";
import { REPORT_KINDS, type ChatRequest, type ReportKind } from "../../types/assistant";
import type { TaskReference } from "../../types/tasks";
import { TaskPickerSheet } from "../shared/TaskPickerSheet";
import { Chip, ChipScroller } from "../ui/Chip";

interface QuickActionsProps {
  onSplit: (task: TaskReference) => void;
  onAsk: () => void;
  onRequestReport: (request: ChatRequest) => void;
}

export function QuickActions({ onSplit, onAsk, onRequestReport }: QuickActionsProps) {
  const { t } = useTranslation();
  const { today, formatDateRange } = useDates();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function requestReport(kind: ReportKind) {
    const { fromDate, toDate } = getReportPeriod(kind, today);
    const text = t("assistant.reportRequest", {
      report: t(`assistant.actions.${kind}`),
      dates: formatDateRange(fromDate, toDate),
    });
    onRequestReport({ kind, text });
  }

  return (
    <>
      <ChipScroller>
        <Chip label={t("assistant.actions.split")} onPress={() => setIsPickerOpen(true)} />
        <Chip label={t("assistant.actions.question")} onPress={onAsk} />
        {REPORT_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`assistant.actions.${kind}`)}
            onPress={() => requestReport(kind)}
          />
        ))}
      </ChipScroller>
      {isPickerOpen && (
        <TaskPickerSheet
          title={t("assistant.actions.split")}
          selectedTaskIds={[]}
          onToggleTask={(task) => {
            setIsPickerOpen(false);
            onSplit(task);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
