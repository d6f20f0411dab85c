import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { isImage } from "../../lib/attachments/attachment";
import { getWordSeparator } from "../../lib/capture/joinTranscripts";
import { splitTitle } from "../../lib/editor/splitTitle";
import { buildLineInsertion, buildRewrite } from "../../lib/editor/textEdits";
import { setChecklistMark } from "../../lib/markdown/rewriteNote";
import { formatImageReference, removeImageReferences } from "../../lib/markdown/urls";
import type { TaskInput } from "../../lib/tasks/taskInput";
import type { EditorState } from "../../services/editor/drafts";
import type { PickedFile } from "../../types/adapters/files";
import type { Attachment } from "../../types/notes";
import { useAttachmentFiles } from "./useAttachmentFiles";
import { useNoteInput } from "./useNoteInput";

/** The operations on the text and attachments of the editor's form. */
export function useBodyEditor(form: UseFormReturn<TaskInput>, { baseInput, draft }: EditorState) {
  const files = useAttachmentFiles();
  /** Changes when code sets the title, which mounts its uncontrolled input again. */
  const [titleRevision, setTitleRevision] = useState(0);
  const noteInput = useNoteInput({
    taskId: draft.taskId,
    initialContent: { text: form.getValues("body"), links: form.getValues("links") },
    onChange: ({ text, links }) => {
      form.setValue("body", text, { shouldValidate: form.getFieldState("body").invalid });
      form.setValue("links", links);
    },
  });

  function rewriteBody(rewrite: (text: string) => string) {
    const { text } = noteInput.getContent();
    const nextText = rewrite(text);
    if (nextText === text) return;
    noteInput.applyEdit(buildRewrite(text, nextText, noteInput.getSelection().end));
  }

  function insertLines(lines: string) {
    noteInput.applyEdit(
      buildLineInsertion(noteInput.getContent().text, noteInput.getSelection().end, lines),
    );
  }

  /** Fills an empty title with the first line of `text`. Returns the text that remains. */
  function fillEmptyTitle(text: string): string {
    if (form.getValues("title").trim() !== "") return text;
    const { title, body } = splitTitle(text);
    if (title) {
      form.setValue("title", title, { shouldValidate: true });
      setTitleRevision((revision) => revision + 1);
    }
    return body;
  }

  function insertScannedText(scannedText: string) {
    const lines = fillEmptyTitle(scannedText);
    if (lines) insertLines(lines);
  }

  function insertDictatedText(dictatedText: string) {
    const words = fillEmptyTitle(dictatedText);
    if (!words) return;
    const { text } = noteInput.getContent();
    const { start, end } = noteInput.getSelection();
    const prefix = getWordSeparator(text.slice(0, start), words);
    const suffix = getWordSeparator(words, text.slice(end));
    noteInput.applyEdit({ start, end, text: prefix + words + suffix });
  }

  /** Takes over `file`, which is deleted from the cache. An image is also shown at the cursor. */
  async function attachFile(file: PickedFile) {
    const attachment = await files.importFile(file);
    if (!attachment) return;
    form.setValue("attachments", [...form.getValues("attachments"), attachment]);
    if (isImage(attachment)) insertLines(formatImageReference(attachment));
  }

  async function removeAttachment(attachment: Attachment) {
    form.setValue(
      "attachments",
      form.getValues("attachments").filter(({ id }) => id !== attachment.id),
    );
    rewriteBody((text) => removeImageReferences(text, attachment));
    const isSaved = baseInput.attachments.some(({ id }) => id === attachment.id);
    if (!isSaved) await files.deleteFile(attachment);
  }

  function setChecklistItem(itemIndex: number, isChecked: boolean) {
    rewriteBody((text) => setChecklistMark(text, itemIndex, isChecked));
  }

  return {
    noteInput,
    titleRevision,
    insertScannedText,
    insertDictatedText,
    attachFile,
    removeAttachment,
    setChecklistItem,
  };
}

export type BodyEditor = ReturnType<typeof useBodyEditor>;
