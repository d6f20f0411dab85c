import { sql } from "kysely";
import { DEMO_PASSWORD } from "../../dev/demo/logins";
import { createDemoAccount, seedDemoData } from "../../dev/demo/seedDemoData";
import { changePassword, replaceRecoveryCode } from "../../services/accounts/credentials";
import { deleteAccount } from "../../services/accounts/deleteAccount";
import { saveAssistantConfig } from "../../services/assistant/config";
import { deleteTurn } from "../../services/assistant/conversations";
import { sendChatRequest } from "../../services/assistant/sendChatRequest";
import { importPickedFile } from "../../services/attachments/attachmentFiles";
import { createBackup } from "../../services/backup/createBackup";
import { prepareRestore } from "../../services/backup/prepareRestore";
import { restoreBackup, undoRestore } from "../../services/backup/restoreBackup";
import { classifyTasks, tagTasks } from "../../services/bulk/bulkEdit";
import { applyBulkDateChanges, computeBulkDateChanges } from "../../services/bulk/bulkReschedule";
import { previewReschedule, writeWithMoves } from "../../services/calendar/reschedule";
import { createTasksFromLines } from "../../services/capture/createTasksFromLines";
import { createTasksWithPhoto } from "../../services/capture/createTasksWithPhoto";
import { runTransaction } from "../../services/database/transaction";
import { undoAction } from "../../services/database/undo";
import { commitDraft, storeDraft } from "../../services/editor/drafts";
import {
  addLogEntry,
  deleteLogEntry,
  setLogChecklistItem,
  updateLogEntry,
} from "../../services/editor/logEntries";
import { createRelation, deleteRelation } from "../../services/editor/relations";
import { deleteTag, renameTag } from "../../services/editor/tags";
import { removeAttachment, setChecklistItem } from "../../services/editor/taskBody";
import { runTimerCommand, updatePhaseMinutes } from "../../services/focus/timer";
import { savePositions } from "../../services/graph/storedLayout";
import { snoozeReminder } from "../../services/notifications/reminderActions";
import { importTasks } from "../../services/spreadsheet/importTasks";
import { previewImport, readPickedFile } from "../../services/spreadsheet/previewImport";
import {
  completeTask,
  completeTasks,
  reopenTask,
  skipOccurrence,
} from "../../services/tasks/completion";
import {
  deleteTaskPermanently,
  deleteTasks,
  emptyRecycleBin,
  restoreTask,
} from "../../services/tasks/recycleBin";
import { createTask, setTaskPinned, updateTask } from "../../services/tasks/saveTask";
import { selectActiveTasks } from "../../services/tasks/taskRows";

const NOTE = "- [ ] See [[Team offsite notes]] #durability @2027-02-01";
const LOG_ENTRY = { type: "note", text: NOTE, links: [] };

export async function createSeededAccount(deviceContext, username) {
  const context = await createDemoAccount(deviceContext, username);
  await runTransaction(context, (context) => seedDemoData(context, "en"));
  return context;
}

/** Returns two different open tasks. One is new, so the account never runs out of them. */
export async function pickTargets(context, random) {
  const query = selectActiveTasks(context).select("id").where("status", "=", "open");
  const taskId = random.pickItem(await query.orderBy(sql`rowid`).execute()).id;
  const { taskId: newTaskId } = await createTask(context, {
    title: "Target",
    body: NOTE,
    dueTime: "10:00",
  });
  return { context, taskId, newTaskId };
}

async function createPickedFile({ adapters }, fileName, content) {
  const uri = `${adapters.fileSystem.cacheDirectoryUri}/picked/${adapters.crypto.createId()}`;
  await adapters.fileSystem.writeFile(uri, content);
  return { uri, fileName, mime: "application/octet-stream" };
}

async function attachFile(context, taskId) {
  const attachment = await importPickedFile(
    context,
    await createPickedFile(context, "a.txt", "content"),
  );
  await updateTask(context, taskId, { attachments: [attachment] });
  return attachment;
}

function configureAssistant({ context }) {
  return saveAssistantConfig(context, {
    providerType: "ollama",
    endpoint: "localhost",
    model: "small",
    apiKey: "",
  });
}

function askQuestion({ context, newTaskId }) {
  const request = { kind: "question", text: "How are the slides going this week?" };
  return sendChatRequest(context, {
    conversationId: newTaskId,
    turnId: newTaskId,
    request,
    language: "en",
  });
}

async function restoreFile(context, uri) {
  await restoreBackup(context, await prepareRestore(context, uri));
}

/** `prepare` gets the result of `pickTargets`, and `write` gets that and the result of `prepare`. */
export const WRITE_ACTIONS = {
  createTask: {
    write: ({ context, taskId }) =>
      createTask(context, {
        title: "New",
        body: NOTE,
        tags: ["new"],
        parentId: taskId,
        predecessorIds: [taskId],
      }),
  },
  updateTask: {
    write: ({ context, taskId }) =>
      updateTask(context, taskId, { title: "Renamed", body: NOTE, scheduleKind: "weekly" }),
  },
  setTaskPinned: { write: ({ context, newTaskId }) => setTaskPinned(context, newTaskId, true) },
  completeTasks: {
    write: ({ context, taskId, newTaskId }) => completeTasks(context, [taskId, newTaskId]),
  },
  reopenTask: {
    prepare: ({ context, taskId }) => completeTask(context, taskId),
    write: ({ context, taskId }) => reopenTask(context, taskId),
  },
  skipOccurrence: {
    prepare: ({ context, newTaskId }) => updateTask(context, newTaskId, { scheduleKind: "daily" }),
    write: ({ context, newTaskId }) => skipOccurrence(context, newTaskId, "2027-01-12"),
  },
  deleteTasks: { write: ({ context, taskId }) => deleteTasks(context, [taskId]) },
  restoreTask: {
    prepare: ({ context, taskId }) => deleteTasks(context, [taskId]),
    write: ({ context, taskId }) => restoreTask(context, taskId),
  },
  deleteTaskPermanently: {
    prepare: ({ context, taskId }) =>
      attachFile(context, taskId).then(() => deleteTasks(context, [taskId])),
    write: ({ context, taskId }) => deleteTaskPermanently(context, taskId),
  },
  emptyRecycleBin: {
    prepare: ({ context, newTaskId }) => deleteTasks(context, [newTaskId]),
    write: ({ context }) => emptyRecycleBin(context),
  },
  undoAction: {
    prepare: ({ context, taskId }) => deleteTasks(context, [taskId]),
    write: ({ context }, { undoStepId }) => undoAction(context, undoStepId),
  },
  storeDraft: {
    write: ({ context, newTaskId }) =>
      storeDraft(context, { id: newTaskId, taskId: newTaskId, changes: { title: "Draft" } }),
  },
  commitDraft: {
    write: ({ context, newTaskId }) =>
      commitDraft(context, { id: newTaskId, taskId: newTaskId, changes: { title: "Draft" } }),
  },
  attachFile: { write: ({ context, taskId }) => attachFile(context, taskId) },
  removeAttachment: {
    prepare: ({ context, taskId }) => attachFile(context, taskId),
    write: ({ context, taskId }, attachment) => removeAttachment(context, taskId, attachment),
  },
  setChecklistItem: {
    write: ({ context, newTaskId }) => setChecklistItem(context, newTaskId, 0, true),
  },
  createRelation: {
    write: ({ context, taskId, newTaskId }) =>
      createRelation(context, { kind: "dependency", fromTaskId: taskId, toTaskId: newTaskId }),
  },
  deleteRelation: {
    write: ({ context, newTaskId }) =>
      deleteRelation(context, { kind: "tag", fromTaskId: newTaskId, tagPath: "durability" }),
  },
  renameTag: { write: ({ context }) => renameTag(context, "durability", "home") },
  deleteTag: { write: ({ context }) => deleteTag(context, "durability") },
  addLogEntry: { write: ({ context, taskId }) => addLogEntry(context, taskId, LOG_ENTRY) },
  updateLogEntry: {
    prepare: ({ context, taskId }) => addLogEntry(context, taskId, LOG_ENTRY),
    write: ({ context }, { logEntryId }) =>
      updateLogEntry(context, logEntryId, { ...LOG_ENTRY, text: "Edited" }),
  },
  setLogChecklistItem: {
    prepare: ({ context, taskId }) => addLogEntry(context, taskId, LOG_ENTRY),
    write: ({ context }, { logEntryId }) => setLogChecklistItem(context, logEntryId, 0, true),
  },
  deleteLogEntry: {
    prepare: ({ context, taskId }) => addLogEntry(context, taskId, LOG_ENTRY),
    write: ({ context }, { logEntryId }) => deleteLogEntry(context, logEntryId),
  },
  createTasksWithPhoto: {
    prepare: ({ context }) => createPickedFile(context, "photo.jpg", "pixels"),
    write: ({ context }, photo) =>
      createTasksWithPhoto(context, photo, (context) =>
        createTasksFromLines(context, ["One", "Two tomorrow"], {}),
      ),
  },
  classifyTasks: {
    write: ({ context, taskId, newTaskId }) =>
      classifyTasks(context, [taskId, newTaskId], { priority: "low" }),
  },
  tagTasks: {
    write: ({ context, taskId, newTaskId }) => tagTasks(context, [taskId, newTaskId], "bulk"),
  },
  rescheduleWithSuccessors: {
    async write({ context, taskId, newTaskId }) {
      const changes = await computeBulkDateChanges(context, [taskId, newTaskId], "2027-03-01");
      const { moves } = await previewReschedule(context, changes);
      await writeWithMoves(context, moves, (context) => applyBulkDateChanges(context, changes));
    },
  },
  finishFocus: {
    prepare: ({ context, taskId }) => runTimerCommand(context, { type: "start", taskId }),
    write: ({ context }) => runTimerCommand(context, { type: "skip", phase: "focus" }),
  },
  updatePhaseMinutes: { write: ({ context }) => updatePhaseMinutes(context, { focus: 50 }) },
  snoozeReminder: {
    write: ({ context, newTaskId }) => snoozeReminder(context, newTaskId, "2027-01-12"),
  },
  savePositions: {
    write: ({ context, taskId }) => savePositions(context, { [taskId]: { x: 1, y: 2 } }),
  },
  saveAssistantConfig: { write: configureAssistant },
  sendChatRequest: { prepare: configureAssistant, write: askQuestion },
  deleteTurn: {
    prepare: (targets) => configureAssistant(targets).then(() => askQuestion(targets)),
    write: ({ context, newTaskId }) => deleteTurn(context, newTaskId, newTaskId),
  },
  importSpreadsheet: {
    async write({ context }) {
      const { uri } = await createPickedFile(
        context,
        "tasks.csv",
        "title,tags,parent\nMove,home,\nPack,boxes,Move",
      );
      const preview = await previewImport(context, await readPickedFile(context, uri));
      await importTasks(context, preview, { shouldSkipDuplicates: false });
    },
  },
  restoreBackup: {
    prepare: ({ context, taskId }) => attachFile(context, taskId).then(() => createBackup(context)),
    write: ({ context }, { uri }) => restoreFile(context, uri),
  },
  undoRestore: {
    prepare: async ({ context }) =>
      restoreFile(context, (await createBackup(context)).uri).then(() =>
        createTask(context, { title: "Later" }),
      ),
    write: ({ context }) => undoRestore(context),
  },
  createAccount: { write: ({ context }) => createDemoAccount(context, "Created") },
  deleteAccount: {
    prepare: ({ context }) => createSeededAccount(context, "Deleted"),
    write: (_targets, deletedContext) => deleteAccount(deletedContext, DEMO_PASSWORD),
  },
  changePassword: {
    write: ({ context }) =>
      changePassword(context, {
        currentPassword: DEMO_PASSWORD,
        password: DEMO_PASSWORD,
        passwordConfirmation: DEMO_PASSWORD,
      }),
  },
  replaceRecoveryCode: { write: ({ context }) => replaceRecoveryCode(context, DEMO_PASSWORD) },
};
