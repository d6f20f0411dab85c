import { useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useDates } from "../../contexts/DateContext";
import { getChangedFields } from "../../lib/editor/getChangedFields";
import { draftBaseSchema } from "../../lib/editor/rebaseDraft";
import { resolveSchedule } from "../../lib/tasks/schedule";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { writeWithMoves } from "../../services/calendar/reschedule";
import type { ServiceContext } from "../../services/context";
import {
  commitDraft,
  discardDraft,
  hasText,
  loadEditorState,
  type EditorState,
} from "../../services/editor/drafts";
import { useReschedulePrompt } from "../calendar/useReschedulePrompt";
import { setServiceError } from "../formErrors";
import { goBack } from "../navigation";
import { useAccountQuery } from "../useAccountQuery";
import { useRunAction } from "../useRunAction";
import { useConfirmDiscard } from "./useConfirmDiscard";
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

/** A body is stored with its links, so that a rename before the draft is saved breaks none. */
function getDraftChanges(baseInput: TaskInput, values: TaskInput): Partial<TaskInput> {
  const changes = getChangedFields(baseInput, values);
  const hasTextChange = "body" in changes || "links" in changes;
  return hasTextChange ? { ...changes, body: values.body, links: values.links } : changes;
}

export function useTaskEditor(
  form: UseFormReturn<TaskInput>,
  { baseInput, draft, isRestored }: EditorState,
) {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { runAction, showErrorToast } = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const { today } = useDates();
  const { requestSuccessorMoves, reschedulePrompt } = useReschedulePrompt();
  const getDraft = () => ({
    ...draft,
    changes: getDraftChanges(baseInput, form.getValues()),
    base: draftBaseSchema.parse(baseInput),
  });
  const { flushDraft, stopAutosave } = useDraftAutosave(form, getDraft);
  // The screen still takes taps while it animates away.
  const isClosedRef = useRef(false);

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

  /** Resolves to false if the editor stays open. */
  async function saveTask() {
    if (isClosedRef.current) return true;
    await form.handleSubmit(async () => {
      await flushDraft();
      const moves = await askAboutSuccessors();
      if (!moves) return;
      const writeTask = (context: ServiceContext) => commitDraft(context, getDraft());
      await runAction((context) => writeWithMoves(context, moves, writeTask), {
        successMessage: t(draft.taskId ? "editor.saved" : "editor.created"),
        onSuccess: () => {
          isClosedRef.current = true;
          stopAutosave();
          goBack();
        },
        onError: (error) => setServiceError(form, error),
      });
    })();
    return isClosedRef.current;
  }

  /** No other screen reads drafts, so this write reloads no query. */
  async function discardChanges(onDiscarded: () => void) {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    stopAutosave();
    await discardDraft(serviceContext, draft.id).catch(showErrorToast);
    onDiscarded();
  }

  async function closeEditor() {
    if (isClosedRef.current) return;
    const editedFields = getChangedFields({ ...baseInput, ...draft.changes }, form.getValues());
    const hasUnsavedChanges =
      isRestored || hasText(draft.changes) || Object.keys(editedFields).length > 0;
    if (!hasUnsavedChanges || (await confirmDiscard())) await discardChanges(goBack);
  }

  return { saveTask, discardChanges, closeEditor, reschedulePrompt };
}
