import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getDragMode } from "../../lib/calendar/ganttGeometry";
import { shiftDates } from "../../lib/calendar/taskDates";
import type { GanttBar, TaskMove } from "../../types/calendar";

const HOLD_DURATION_MS = 300;

export interface BarDragHandlers {
  /** Called with the dates under the finger, and with null if the drag changes nothing. */
  onDraftMove: (move: TaskMove | null) => void;
  onCommitMove: (move: TaskMove) => unknown;
}

interface BarDragOptions extends BarDragHandlers {
  /** Has the stored dates. */
  bar: GanttBar;
  /** The bar's position in the view that has the gesture. */
  barLeft: number;
  barWidth: number;
  dayWidth: number;
}

interface DragState {
  /** `touchX` and `barWidth` are as they were when the drag began. */
  touchX: number;
  barWidth: number;
  dayOffset: number;
}

/** Returns the gesture that moves a held bar, or either end of it, by whole days. */
export function useBarDrag(options: BarDragOptions) {
  const { bar, barLeft, barWidth, dayWidth, onDraftMove, onCommitMove } = options;
  const dragState = useSharedValue<DragState>({ touchX: 0, barWidth, dayOffset: 0 });

  function toMove({ touchX, barWidth, dayOffset }: DragState): TaskMove {
    return { taskId: bar.id, ...shiftDates(bar, getDragMode(touchX, barWidth), dayOffset) };
  }

  function updateDrag(state: DragState) {
    onDraftMove(toMove(state));
  }

  function startDrag(state: DragState) {
    void impactAsync(ImpactFeedbackStyle.Medium);
    updateDrag(state);
  }

  function finishDrag(state: DragState, isReleased: boolean) {
    const move = toMove(state);
    const hasChanged = move.startDate !== bar.startDate || move.dueDate !== bar.dueDate;
    if (isReleased && hasChanged) onCommitMove(move);
    else onDraftMove(null);
  }

  return Gesture.Pan()
    .enabled(bar.status !== "done")
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart((event) => {
      dragState.set({ touchX: event.x - barLeft, barWidth, dayOffset: 0 });
      scheduleOnRN(startDrag, dragState.get());
    })
    .onUpdate((event) => {
      const dayOffset = Math.round(event.translationX / dayWidth);
      if (dayOffset === dragState.get().dayOffset) return;
      dragState.set({ ...dragState.get(), dayOffset });
      scheduleOnRN(updateDrag, dragState.get());
    })
    .onEnd((_event, isReleased) => scheduleOnRN(finishDrag, dragState.get(), isReleased));
}
