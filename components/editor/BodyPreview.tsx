import { useEffect, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { BodyEditor } from "../../hooks/editor/useBodyEditor";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { Text } from "../ui/Text";
import { NoteContent } from "./NoteContent";

/** A longer body is rendered in the pauses between keystrokes, so that it never delays one. */
const MAX_IMMEDIATE_BODY_LENGTH = 2000;
const DEBOUNCE_DELAY_MS = 300;

function usePreviewValues() {
  const { getValues, subscribe } = useFormContext<TaskInput>();
  const [values, setValues] = useState(() => getValues());

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timeoutId);
        const delayMs =
          getValues("body").length > MAX_IMMEDIATE_BODY_LENGTH ? DEBOUNCE_DELAY_MS : 0;
        timeoutId = setTimeout(() => setValues({ ...getValues() }), delayMs);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [getValues, subscribe]);

  return values;
}

export function BodyPreview({ bodyEditor }: { bodyEditor: BodyEditor }) {
  const { t } = useTranslation();
  const { body, links, attachments } = usePreviewValues();
  if (!body.trim() && attachments.length === 0)
    return <Text color="hint">{t("editor.emptyPreview")}</Text>;
  return (
    <NoteContent
      isNavigationDisabled
      text={body}
      links={links}
      attachments={attachments}
      onSetChecklistItem={bodyEditor.setChecklistItem}
      onRemoveAttachment={bodyEditor.removeAttachment}
    />
  );
}

/** The form's attachments, shown below the input. */
export function BodyAttachments({ bodyEditor }: { bodyEditor: BodyEditor }) {
  const attachments = useWatch<TaskInput, "attachments">({ name: "attachments" });
  return (
    <NoteContent
      text=""
      links={[]}
      attachments={attachments}
      onRemoveAttachment={bodyEditor.removeAttachment}
    />
  );
}
