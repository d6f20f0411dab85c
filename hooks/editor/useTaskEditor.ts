import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDates } from "../../contexts/DateContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { getChangedFields } from "../../lib/editor/getChangedFields";
import { resolveSchedule } from "../../lib/tasks/schedule";
import { taskInputSchema, type TaskInput } from "../../lib/tasks/taskInput";
import { writeWithMoves } from "../../services/calendar/reschedule";
import type { ServiceContext } from "../../services/context";
import {
  commitDraft,
  discardDraft,
  loadEditorState,
  type EditorState,
} from "../../services/editor/drafts";
import { useReschedulePrompt } from "../calendar/useReschedulePrompt";
import { setServiceError } from "../formErrors";
import { goBack } from "../navigation";
import { useAccountQuery } from "../useAccountQuery";
import { useRunAction } from "../useRunAction";
import { useDraftAutosave } from "./useDraftAutosave";

/** Loads once for each `loadKey`: later writes must not reset the form. */
export function useEditorState(
  loadKey: string,
  taskId: string | null,
  initialFields: Partial<TaskInput>,
) {
  return useAccountQuery(
    ["editor", loadKey, taskId],
    (context) => loadEditorState(context, taskId, initialFields),
    { staleTime: "static", gcTime: 0 },
  );
}

export function getDiscardRequest(t: TFunction) {
  return {
    title: t("editor.discard.title"),
    message: t("editor.discard.message"),
    confirmLabel: t("editor.discard.confirm"),
    cancelLabel: t("editor.discard.cancel"),
    isDestructive: true,
  };
}

/** A body is stored with its links, so that a rename before the draft is saved breaks none. */
function getDraftChanges(baseInput: TaskInput, values: TaskInput): Partial<TaskInput> {
  const changes = getChangedFields(baseInput, values);
  const hasTextChange = "body" in changes || "links" in changes;
  return hasTextChange ? { ...changes, body: values.body, links: values.links } : changes;
}

export function useTaskEditor({ baseInput, draft, isRestored }: EditorState) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const { requestConfirmation } = useFeedback();
  const { today } = useDates();
  const { requestSuccessorMoves, reschedulePrompt } = useReschedulePrompt();
  const initialValues = { ...baseInput, ...draft.changes };
  const form = useForm<TaskInput>({
    resolver: zodResolver(taskInputSchema),
    defaultValues: initialValues,
  });
  const getDraft = () => ({ ...draft, changes: getDraftChanges(baseInput, form.getValues()) });
  const { flushDraft, stopAutosave } = useDraftAutosave(form, getDraft);
  // The screen still takes taps while it animates away.
  const isSavedRef = useRef(false);

  /** Resolves to the successors to move with the task, or to null to cancel the save. */
  async function askAboutSuccessors() {
    const { taskId } = draft;
    const values = form.getValues();
    const { startDate, dueDate } = resolveSchedule(values, today);
    if (!taskId || dueDate === baseInput.dueDate) return [];
    return requestSuccessorMoves([
      { taskId, startDate, dueDate, successorIds: values.successorIds },
    ]);
  }

  /** Resolves to whether the task is saved. */
  async function saveTask() {
    if (isSavedRef.current) return true;
    await form.handleSubmit(async () => {
      await flushDraft();
      const moves = await askAboutSuccessors();
      if (!moves) return;
      const writeTask = (context: ServiceContext) => commitDraft(context, getDraft());
      await runAction((context) => writeWithMoves(context, moves, writeTask), {
        successMessage: t(draft.taskId ? "editor.saved" : "editor.created"),
        onSuccess: () => {
          isSavedRef.current = true;
          stopAutosave();
          goBack();
        },
        onError: (error) => setServiceError(form, error),
      });
    })();
    return isSavedRef.current;
  }

  async function discardChanges(onDiscarded: () => void) {
    stopAutosave();
    await runAction((context) => discardDraft(context, draft.id));
    onDiscarded();
  }

  async function closeEditor() {
    const hasChanges = Object.keys(getChangedFields(initialValues, form.getValues())).length > 0;
    const isConfirmed =
      !(hasChanges || isRestored) || (await requestConfirmation(getDiscardRequest(t)));
    if (isConfirmed) await discardChanges(goBack);
  }

  return { form, saveTask, discardChanges, closeEditor, reschedulePrompt };
}
