import { useEffect, useEffectEvent, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useAccount } from "../../contexts/AccountContext";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { deleteDraft, hasText, storeDraft, type TaskDraft } from "../../services/editor/drafts";
import { useAppStateListener } from "../useAppStateListener";

const AUTOSAVE_INTERVAL_MS = 300;

/** Stores the draft while the user types, when the app leaves the foreground, and on unmount. */
export function useDraftAutosave(form: UseFormReturn<TaskInput>, getDraft: () => TaskDraft) {
  const { serviceContext } = useAccount();
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStoppedRef = useRef(false);

  async function flushDraft() {
    if (timeoutRef.current === undefined) return;
    clearTimeout(timeoutRef.current);
    timeoutRef.current = undefined;
    if (isStoppedRef.current) return;

    const draft = getDraft();
    const isEmpty = Object.keys(draft.changes).length === 0;
    const write = isEmpty
      ? deleteDraft(serviceContext, draft.id)
      : storeDraft(serviceContext, draft);
    // The form still holds the values, and Save reports a database that cannot be written.
    await write.catch(() => undefined);
  }

  const flushDraftFromEffect = useEffectEvent(flushDraft);
  const hasDraftText = useEffectEvent(() => hasText(getDraft().changes));
  useEffect(() => {
    function scheduleFlush() {
      timeoutRef.current ??= setTimeout(() => flushDraftFromEffect(), AUTOSAVE_INTERVAL_MS);
    }
    // Text from the one-line entry or a scan exists nowhere else, even if it is never edited.
    if (hasDraftText()) scheduleFlush();
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: scheduleFlush });
    return () => {
      unsubscribe();
      void flushDraftFromEffect();
    };
  }, [form]);
  useAppStateListener(() => void flushDraft());

  function stopAutosave() {
    isStoppedRef.current = true;
  }

  return { flushDraft, stopAutosave };
}
