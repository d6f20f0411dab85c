import type { CaptureEntry } from "../../hooks/capture/useCaptureEntry";
import { useLineActions } from "../../hooks/capture/useLineActions";
import { pickSchedule } from "../../lib/tasks/schedule";
import { DEFAULT_TASK_INPUT } from "../../lib/tasks/taskInput";
import { ScheduleSheet } from "../shared/ScheduleSheet";
import { CategorySheet, PrioritySheet } from "../shared/TaskOptionSheets";
import { CameraOverlay } from "./CameraOverlay";
import { PastedLinesSheet } from "./PastedLinesSheet";
import { VoiceSheet } from "./VoiceSheet";

export type CaptureSheetName = "schedule" | "priority" | "category" | "lines" | "voice" | "camera";

interface CaptureSheetProps {
  name: CaptureSheetName;
  entry: CaptureEntry;
  onClose: () => void;
  onFocusInput: () => void;
}

/** The sheet or overlay that the one-line entry has opened. */
export function CaptureSheet({ name, entry, onClose, onFocusInput }: CaptureSheetProps) {
  const { fillTask, createTasks } = useLineActions(entry.defaults);
  const lineProps = { onFillTask: fillTask, onCreateTasks: createTasks, onClose };
  const input = { ...DEFAULT_TASK_INPUT, ...entry.defaults };

  function returnToInput() {
    onClose();
    onFocusInput();
  }

  switch (name) {
    case "schedule":
      return (
        <ScheduleSheet
          schedule={pickSchedule(input)}
          onChange={entry.pickFields}
          onClose={returnToInput}
        />
      );
    case "priority":
      return (
        <PrioritySheet
          selectedValue={input.priority}
          onSelect={(priority) => entry.pickFields({ priority })}
          onClose={returnToInput}
        />
      );
    case "category":
      return (
        <CategorySheet
          selectedValue={input.category}
          onSelect={(category) => entry.pickFields({ category })}
          onClose={returnToInput}
        />
      );
    case "lines":
      return <PastedLinesSheet lines={entry.lines} onSuccess={entry.clearDraft} {...lineProps} />;
    case "voice":
      return <VoiceSheet onText={entry.appendText} onClose={onClose} />;
    case "camera":
      return <CameraOverlay {...lineProps} />;
  }
}
