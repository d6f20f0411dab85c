import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { applyTaskMoves } from "../../services/calendar/reschedule";
import type { TaskMove } from "../../types/calendar";
import { useRunAction } from "../useRunAction";
import { useReschedulePrompt } from "./useReschedulePrompt";

/** `draftMove` holds the dates that the chart shows for a bar from its drag until they are saved. */
export function useBarRescheduling() {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const { requestSuccessorMoves, reschedulePrompt } = useReschedulePrompt();
  const [draftMove, setDraftMove] = useState<TaskMove | null>(null);

  const commitMove = useCallback(
    async (move: TaskMove) => {
      setDraftMove(move);
      const successorMoves = await requestSuccessorMoves([move]);
      if (successorMoves) {
        const moves = [move, ...successorMoves];
        await runAction((context) => applyTaskMoves(context, moves), {
          successMessage: t("calendar.reschedule.moved", { count: moves.length }),
        });
      }
      // Another drag may have begun during the write.
      setDraftMove((currentMove) => (currentMove === move ? null : currentMove));
    },
    [requestSuccessorMoves, runAction, t],
  );

  return { draftMove, setDraftMove, commitMove, reschedulePrompt };
}
