import { useRef, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { usePlatform } from "../../contexts/PlatformContext";
import {
  buildCaptureFields,
  loadCaptureParser,
  splitCaptureLines,
  type CaptureDefaults,
} from "../../lib/capture/captureFields";
import { joinTranscripts } from "../../lib/capture/joinTranscripts";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import { DEFAULT_TASK_INPUT, resolveTaskInput, type TaskInput } from "../../lib/tasks/taskInput";
import { createTask } from "../../services/tasks/saveTask";
import { useRunAction } from "../useRunAction";
import { openFilledEditor } from "./openFilledEditor";

interface CaptureDraft {
  text: string;
  dismissedPhrases: string[];
  /** The values that were picked through the chips. */
  pickedFields: CaptureDefaults;
}

const EMPTY_DRAFT: CaptureDraft = { text: "", dismissedPhrases: [], pickedFields: {} };

/** The state of the one-line entry, whose input at `inputRef` is uncontrolled. */
export function useCaptureEntry(
  inputRef: RefObject<TextInput | null>,
  filterDefaults: CaptureDefaults,
) {
  const { t } = useTranslation();
  const dates = useDates();
  const { clock } = usePlatform().adapters;
  const { runAction } = useRunAction();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [errorMessage, setErrorMessage] = useState<string>();
  /** A new `key` mounts the input again with `defaultValue`. */
  const [inputMount, setInputMount] = useState({ key: 0, defaultValue: "" });
  const isResolvingRef = useRef(false);
  const defaults = { ...filterDefaults, ...draft.pickedFields };
  const lines = splitCaptureLines(draft.text);

  function updateDraft(changes: Partial<CaptureDraft>) {
    setErrorMessage(undefined);
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function replaceDraft(nextDraft: CaptureDraft) {
    updateDraft(nextDraft);
    setInputMount(({ key }) => ({ key: key + 1, defaultValue: nextDraft.text }));
  }

  function clearDraft() {
    updateDraft(EMPTY_DRAFT);
    setInputMount(({ key }) => ({ key, defaultValue: "" }));
    inputRef.current?.clear();
  }

  /** Passes the line's fields to `consumeFields`, and clears the draft unless that throws. */
  async function submitFields<Result>(consumeFields: (fields: Partial<TaskInput>) => Result) {
    if (isResolvingRef.current) return undefined;
    isResolvingRef.current = true;
    try {
      const parseCaptureText = await loadCaptureParser();
      const parsed = parseCaptureText(lines[0] ?? "", clock.getNow(), draft.dismissedPhrases);
      const result = consumeFields(buildCaptureFields(parsed, defaults));
      clearDraft();
      return result;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return undefined;
    } finally {
      isResolvingRef.current = false;
    }
  }

  /** The field is cleared before the write, so that the next task can be typed during it. */
  async function saveTask() {
    const input = await submitFields((fields) =>
      resolveTaskInput({ ...DEFAULT_TASK_INPUT, ...fields }, dates.today),
    );
    if (!input) return;
    await runAction((context) => createTask(context, input), {
      successMessage: t("capture.added", { schedule: describeSchedule(input, t, dates) }),
      onError(error) {
        replaceDraft(draft);
        setErrorMessage(getErrorMessage(error));
      },
    });
  }

  return {
    ...draft,
    lines,
    defaults,
    errorMessage,
    inputMount,
    clearDraft,
    saveTask,
    openEditor: () => submitFields(openFilledEditor),
    setText: (text: string) => updateDraft(text === "" ? { text, dismissedPhrases: [] } : { text }),
    appendText: (text: string) =>
      replaceDraft({ ...draft, text: joinTranscripts(draft.text, text) }),
    pickFields: (fields: CaptureDefaults) =>
      updateDraft({ pickedFields: { ...draft.pickedFields, ...fields } }),
    dismissPhrases: (phrases: string[]) =>
      updateDraft({ dismissedPhrases: [...draft.dismissedPhrases, ...phrases] }),
  };
}

export type CaptureEntry = ReturnType<typeof useCaptureEntry>;
