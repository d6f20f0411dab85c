import { setChecklistMark } from "../../lib/markdown/rewriteNote";
import { removeImageReferences } from "../../lib/markdown/urls";
import { deriveTextColumns } from "../../lib/tasks/deriveTextColumns";
import type { Attachment, LinkBinding } from "../../types/notes";
import type { ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";
import { getTaskInput } from "../tasks/getTask";
import { createTask, updateTask } from "../tasks/saveTask";
import { getTaskRow, updateTaskRows } from "../tasks/taskRows";

export function setChecklistItem(
  context: ServiceContext,
  taskId: string,
  itemIndex: number,
  isChecked: boolean,
) {
  return runUndoableAction(context, async (context) => {
    const { title, body } = await getTaskRow(context, taskId);
    await updateTaskRows(
      context,
      [taskId],
      deriveTextColumns(title, setChecklistMark(body, itemIndex, isChecked)),
    );
  });
}

/** Gives a target to the `[[link.title]]` tokens of the body, which had none. */
export function bindBodyLink(context: ServiceContext, taskId: string, link: LinkBinding) {
  return runUndoableAction(context, async (context) => {
    const { links } = await getTaskInput(context, taskId);
    await updateTask(context, taskId, { links: [...links, link] });
  });
}

/** Creates the task that a `[[title]]` in the body of task `taskId` names, and links to it. */
export function createLinkedTask(context: ServiceContext, taskId: string, title: string) {
  return runUndoableAction(context, async (context) => {
    const created = await createTask(context, { title, scheduleKind: null });
    await bindBodyLink(context, taskId, { title, taskId: created.taskId });
  });
}

/** The file stays for Undo, until `sweepAttachmentFiles` deletes it. */
export function removeAttachment(context: ServiceContext, taskId: string, attachment: Attachment) {
  return runUndoableAction(context, async (context) => {
    const { body, attachments } = await getTaskInput(context, taskId);
    await updateTask(context, taskId, {
      body: removeImageReferences(body, attachment),
      attachments: attachments.filter(({ id }) => id !== attachment.id),
    });
  });
}
