import { MAX_ATTACHMENT_BYTES } from "../../constants/noteLimits";
import { addTask, createTestAccount } from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { discardDraft, storeDraft } from "../editor/drafts";
import { removeAttachment } from "../editor/taskBody";
import { startApp } from "../startApp";
import { deleteTasks, emptyRecycleBin } from "../tasks/recycleBin";
import { getAccountDirectoryUri } from "./accountDirectory";
import { importPickedFile, shareAttachment, sweepAttachmentFiles } from "./attachmentFiles";
import { listAttachments } from "./attachmentRows";

async function importFile(context, { fileName = "outline.pdf", content = "content" } = {}) {
  const { fileSystem } = context.adapters;
  const uri = `${fileSystem.cacheDirectoryUri}/picked`;
  await fileSystem.writeFile(uri, content);
  return importPickedFile(context, { uri, fileName, mime: "application/pdf" });
}

/** Counts attachment files and picked copies in the cache. */
async function countFiles(context) {
  const { listEntryNames, cacheDirectoryUri } = context.adapters.fileSystem;
  const storedNames = await listEntryNames(`${getAccountDirectoryUri(context)}/attachments`);
  return storedNames.length + (await listEntryNames(cacheDirectoryUri)).length;
}

test("generates a URI-safe relativePath for any file name", async () => {
  const { context } = await createTestAccount();

  const { relativePath } = await importFile(context, { fileName: "../周报 #1 100%.pdf" });

  expect(relativePath).toMatch(/^attachments\/[\w-]+\.pdf$/);
});

test("accepts a file of exactly the maximum size", async () => {
  const { context } = await createTestAccount();

  const { sizeBytes } = await importFile(context, {
    content: new Uint8Array(MAX_ATTACHMENT_BYTES),
  });

  expect(sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
});

test("refuses a larger file and keeps no copy", async () => {
  const { context } = await createTestAccount();

  await expect(
    importFile(context, { content: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) }),
  ).rejects.toMatchObject({ messageKey: "attachments.errors.tooLarge" });
  expect(await countFiles(context)).toBe(0);
});

test("deletes the partial copy when the disk is full", async () => {
  const { context } = await createTestAccount();
  const { fileSystem } = context.adapters;
  fileSystem.copyFile = async (_sourceUri, destinationUri) => {
    await fileSystem.writeFile(destinationUri, "part");
    throw new Error("ENOSPC");
  };

  await expect(importFile(context)).rejects.toThrow("ENOSPC");
  expect(await countFiles(context)).toBe(0);
});

test("refuses to store a row whose file is missing", async () => {
  const { context } = await createTestAccount();
  const attachment = { ...(await importFile(context)), relativePath: "attachments/missing.pdf" };

  await expect(addTask(context, "A", { attachments: [attachment] })).rejects.toMatchObject({
    messageKey: "attachments.errors.missing",
  });
});

test("keeps the file of a stored draft", async () => {
  const { context } = await createTestAccount();
  await storeDraft(context, {
    id: "draft",
    taskId: null,
    changes: { attachments: [await importFile(context)] },
  });

  await sweepAttachmentFiles(context);

  expect(await countFiles(context)).toBe(1);
});

test("deletes the file of a discarded draft", async () => {
  const { context } = await createTestAccount();
  await storeDraft(context, {
    id: "draft",
    taskId: null,
    changes: { attachments: [await importFile(context)] },
  });

  await discardDraft(context, "draft");

  expect(await countFiles(context)).toBe(0);
});

test("deletes the file of a purged task", async () => {
  const { context } = await createTestAccount();
  await deleteTasks(context, [
    await addTask(context, "A", { attachments: [await importFile(context)] }),
  ]);

  await emptyRecycleBin(context);

  expect(await countFiles(context)).toBe(0);
});

test("deletes an orphan file at startup", async () => {
  const { context } = await createTestAccount({ isFileBacked: true });
  await importFile(context);

  await startApp(context.adapters);

  expect(await countFiles(context)).toBe(0);
});

test("undoes a removal after a sweep", async () => {
  const { context } = await createTestAccount();
  const attachment = await importFile(context);
  const taskId = await addTask(context, "A", { attachments: [attachment] });
  const { undoStepId } = await removeAttachment(context, taskId, attachment);
  await sweepAttachmentFiles(context);

  await undoAction(context, undoStepId);

  expect(await listAttachments(context, taskId)).toEqual([attachment]);
  expect(await countFiles(context)).toBe(1);
});

test("shares a file under its original name", async () => {
  const { context, standIns } = await createTestAccount();

  await shareAttachment(context, await importFile(context, { fileName: "周报 1.pdf" }));

  expect(decodeURIComponent(standIns.fileExchange.sharedFiles[0].uri)).toMatch(/\/周报 1\.pdf$/);
});
