import type { PickedFile } from "../../types/adapters/files";
import type { Attachment } from "../../types/notes";
import { getAttachmentUri } from "../attachments/accountDirectory";
import { copyPickedFile } from "../attachments/attachmentFiles";
import { setAttachments } from "../attachments/attachmentRows";
import type { ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";

/** Runs `createTasks` and attaches a copy of `photo`, if there is one, to each task it returns. */
export async function createTasksWithPhoto(
  context: ServiceContext,
  photo: PickedFile | undefined,
  createTasks: (context: ServiceContext) => Promise<{ taskIds: string[] }>,
) {
  const copies: Attachment[] = [];
  try {
    return await runUndoableAction(context, async (context) => {
      const { taskIds } = await createTasks(context);
      if (!photo) return { taskIds };
      for (const taskId of taskIds) {
        const copy = await copyPickedFile(context, photo);
        copies.push(copy);
        await setAttachments(context, taskId, [copy]);
      }
      return { taskIds };
    });
  } catch (error) {
    for (const copy of copies)
      await context.adapters.fileSystem.deleteFile(getAttachmentUri(context, copy));
    throw error;
  }
}
