import { useCallback, useState } from "react";
import { useAccount } from "../../contexts/AccountContext";
import { previewReschedule, type ReschedulePreview } from "../../services/calendar/reschedule";
import type { DateChange, SuccessorMove } from "../../types/calendar";
import { useRunAction } from "../useRunAction";

export interface ReschedulePrompt extends ReschedulePreview {
  /** Takes the moves to apply, or null to cancel. */
  closePrompt: (moves: SuccessorMove[] | null) => void;
}

/** Asks whether successors follow a date change. Render `RescheduleSheet` while there is a prompt. */
export function useReschedulePrompt() {
  const { serviceContext } = useAccount();
  const { showErrorToast } = useRunAction();
  const [reschedulePrompt, setReschedulePrompt] = useState<ReschedulePrompt | null>(null);

  /**
   * Call it before writing `changes`. Resolves to the moves for `applyTaskMoves`, with no prompt if
   * there are none. Resolves to null if the user cancels, or after reporting a failed preview.
   */
  const requestSuccessorMoves = useCallback(
    async (changes: readonly DateChange[]): Promise<SuccessorMove[] | null> => {
      const preview = await previewReschedule(serviceContext, changes).catch(showErrorToast);
      if (!preview) return null;
      if (preview.moves.length === 0) return [];

      const moves = await new Promise<SuccessorMove[] | null>((closePrompt) =>
        setReschedulePrompt({ ...preview, closePrompt }),
      );
      setReschedulePrompt(null);
      return moves;
    },
    [serviceContext, showErrorToast],
  );

  return { requestSuccessorMoves, reschedulePrompt };
}
