import { getKeyRef } from "../../lib/assistant/getKeyRef";
import { importPickedFile } from "../../services/attachments/attachmentFiles";
import { storeRestoreCopy } from "../../services/backup/restoreCopy";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../../services/context";
import { insertRows } from "../../services/database/statements";
import { runTransaction } from "../../services/database/transaction";
import { storeDraft } from "../../services/editor/drafts";
import { addLogEntry } from "../../services/editor/logEntries";
import { runTimerCommand, updatePhaseMinutes } from "../../services/focus/timer";
import { completeTask } from "../../services/tasks/completion";
import { deleteTasks } from "../../services/tasks/recycleBin";
import { createTask } from "../../services/tasks/saveTask";
import { seedFocusHistory } from "./seedFocusHistory";

export const SEEDED_API_KEY = "sk-seeded-test-key";

/** Returns every byte value, followed by `marker`. */
export function createSeededBytes(marker: string): Uint8Array {
  return Uint8Array.from([...Array(256).keys(), ...new TextEncoder().encode(marker)]);
}

async function createAttachment(context: ServiceContext, marker: string) {
  const { fileSystem } = context.adapters;
  const uri = `${fileSystem.cacheDirectoryUri}/seeded`;
  await fileSystem.writeFile(uri, createSeededBytes(marker));
  return importPickedFile(context, {
    uri,
    fileName: `${marker}.bin`,
    mime: "application/octet-stream",
  });
}

/** Returns the id of a task that has every kind of relation. */
async function seedTasks(context: ServiceContext, marker: string): Promise<string> {
  const child = await createTask(context, { title: "整理数据 📊" });
  const predecessor = await createTask(context, { title: "Collect figures" });
  const { taskId } = await createTask(context, {
    title: `Write ${marker}`,
    body: `"${marker}" \\ [[Collect figures]] #work/reports @2027-01-20\n\n- [x] Outline\n- [ ] Draft`,
    dueTime: "15:00",
    tags: [marker],
    subtaskIds: [child.taskId],
    predecessorIds: [predecessor.taskId],
    attachments: [await createAttachment(context, marker)],
  });
  await addLogEntry(context, taskId, {
    type: "blocker",
    text: `${marker} needs [[Collect figures]]`,
  });
  await completeTask(context, predecessor.taskId);

  const repeating = await createTask(context, { title: "Stretch", scheduleKind: "daily" });
  await completeTask(context, repeating.taskId);
  await deleteTasks(context, [(await createTask(context, { title: `Old ${marker}` })).taskId]);
  await storeDraft(context, {
    id: createRowKey(context).id,
    taskId: null,
    changes: { body: marker, attachments: [await createAttachment(context, marker)], title: "" },
  });
  return taskId;
}

async function seedAssistant(context: ServiceContext, marker: string) {
  const { database, adapters, accountId } = context;
  const keyRef = getKeyRef(accountId);
  const at = getCurrentInstant(context);
  const conversation = { ...createRowKey(context), title: marker, updatedAt: at };
  const message = { conversationId: conversation.id, at };

  await adapters.secureStore.setSecret(keyRef, SEEDED_API_KEY);
  await insertRows(database, "assistantConfigs", [
    {
      accountId,
      providerType: "openaiCompatible",
      endpoint: "https://models.example/v1",
      model: marker,
      keyRef,
    },
  ]);
  await insertRows(database, "conversations", [conversation]);
  await insertRows(database, "chatMessages", [
    { ...createRowKey(context), ...message, role: "user", text: `When is ${marker} due?` },
    { ...createRowKey(context), ...message, role: "assistant", text: "Today at 15:00." },
  ]);
}

/** Gives the account a row in each of its tables, files and an API key. Its texts contain `marker`. */
export function seedEveryTable(context: ServiceContext, marker = "report") {
  return runTransaction(context, async (context) => {
    const { database, accountId } = context;
    const taskId = await seedTasks(context, marker);
    const key = { accountId, id: taskId };
    await insertRows(database, "graphPositions", [{ ...key, x: 100 / 3, y: -80 }]);
    await insertRows(database, "reminderSnoozes", [
      { ...key, dueDate: "2027-01-12", dueTime: "15:00", remindAt: getCurrentInstant(context) },
    ]);
    await updatePhaseMinutes(context, { focus: 50 });
    await seedFocusHistory(context, 3);
    await runTimerCommand(context, { type: "start", taskId });
    await seedAssistant(context, marker);
    await storeRestoreCopy(context);
    return { taskId };
  });
}
