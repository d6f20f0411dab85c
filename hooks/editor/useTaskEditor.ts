import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { getChangedFields } from "../../lib/editor/getChangedFields";
import { taskInputSchema, type TaskInput } from "../../lib/tasks/taskInput";
import {
  commitDraft,
  discardDraft,
  loadEditorState,
  type EditorState,
} from "../../services/editor/drafts";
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
  const initialValues = { ...baseInput, ...draft.changes };
  const form = useForm<TaskInput>({
    resolver: zodResolver(taskInputSchema),
    defaultValues: initialValues,
  });
  const getDraft = () => ({ ...draft, changes: getDraftChanges(baseInput, form.getValues()) });
  const { flushDraft, stopAutosave } = useDraftAutosave(form, getDraft);
  // The screen still takes taps while it animates away.
  const isSavedRef = useRef(false);

  /** Resolves to whether the task is saved. */
  async function saveTask() {
    if (isSavedRef.current) return true;
    await form.handleSubmit(async () => {
      await flushDraft();
      await runAction((context) => commitDraft(context, getDraft()), {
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

  return { form, saveTask, discardChanges, closeEditor };
}
