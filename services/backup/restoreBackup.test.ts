import { sql } from "kysely";
import { DEFAULT_PHASE_MINUTES } from "../../constants/focus";
import { getKeyRef } from "../../lib/assistant/getKeyRef";
import {
  createBackupText,
  createSeededAccount,
  dumpContent,
  listAttachmentFiles,
  prepareContent,
  restoreContent,
} from "../../tests/support/backup";
import {
  addAccount,
  addTask,
  createTestAccount,
  dumpAccount,
  getTitlesBySection,
} from "../../tests/support/services";
import { sweepAttachmentFiles } from "../attachments/attachmentFiles";
import { executeStatements } from "../database/statements";
import { undoAction } from "../database/undo";
import { getPhaseMinutes } from "../focus/timer";
import { startApp } from "../startApp";
import { countDeletedTasks, deleteTasks } from "../tasks/recycleBin";
import { restoreBackup, undoRestore } from "./restoreBackup";
import { deleteRestoreCopy } from "./restoreCopy";
import { listStagingNames } from "./stagingDatabase";

async function restoreEmptyBackup(context) {
  await restoreContent(context, await createBackupText((await createTestAccount()).context));
}

test("restoring 3 tasks that were moved to the bin lists them and empties the bin", async () => {
  const { context } = await createTestAccount();
  const taskIds = [
    await addTask(context, "A"),
    await addTask(context, "B"),
    await addTask(context, "C"),
  ];
  const backupText = await createBackupText(context);
  await deleteTasks(context, taskIds);

  await restoreContent(context, backupText);

  expect((await getTitlesBySection(context)).today.sort()).toEqual(["A", "B", "C"]);
  expect(await countDeletedTasks(context)).toBe(0);
});

test("keeps the account's name, password and recovery code", async () => {
  const source = await createSeededAccount();
  const { context } = await addAccount(source.deviceContext, "Jun");
  const query = context.database
    .selectFrom("accounts")
    .select(["username", "passwordHash", "salt", "recoveryHash", "recoverySalt"]);
  const accountsBefore = await query.execute();

  await restoreContent(context, await createBackupText(source.context));

  expect(await query.execute()).toEqual(accountsBefore);
});

test("leaves other accounts as they are", async () => {
  const { context, deviceContext } = await createSeededAccount();
  const contentBefore = await dumpContent(context);

  await restoreEmptyBackup((await addAccount(deviceContext, "Jun")).context);

  expect(await dumpContent(context)).toEqual(contentBefore);
});

test("clears the running timer and the snoozes", async () => {
  const { context } = await createSeededAccount();

  await restoreContent(context, await createBackupText(context));

  expect(await dumpAccount(context)).toMatchObject({ focusTimers: [], reminderSnoozes: [] });
});

test("restores keyRef as null, even if the file has one", async () => {
  const { context } = await createSeededAccount();
  const keyRef = getKeyRef(context.accountId);
  const backupText = await createBackupText(context);

  await restoreContent(
    context,
    backupText.replace('"endpoint":', `"keyRef":"${keyRef}","endpoint":`),
  );

  expect((await dumpAccount(context)).assistantConfigs).toMatchObject([{ keyRef: null }]);
});

test("a setting of the wrong shape reads as its default", async () => {
  const { context } = await createSeededAccount();
  const backupText = await createBackupText(context);

  await restoreContent(context, backupText.replace('\\"focus\\":50', '\\"focus\\":[]'));

  expect(await getPhaseMinutes(context)).toEqual(DEFAULT_PHASE_MINUTES);
});

test("a failure at the last table changes nothing", async () => {
  const { context } = await createSeededAccount();
  const source = await createSeededAccount({ marker: "other" });
  const prepared = await prepareContent(context, await createBackupText(source.context));
  const rowsBefore = await dumpAccount(context);
  await executeStatements(context.database, [
    "create trigger failure before insert on chatMessages begin select raise(abort, 'disk full'); end",
  ]);

  await expect(restoreBackup(context, prepared)).rejects.toMatchObject({ message: "disk full" });

  expect(await dumpAccount(context)).toEqual(rowsBefore);
});

test("refuses a prepared restore whose files have been swept", async () => {
  const { context } = await createSeededAccount();
  const prepared = await prepareContent(context, await createBackupText(context));
  await sweepAttachmentFiles(context);

  await expect(restoreBackup(context, prepared)).rejects.toMatchObject({
    messageKey: "backup.errors.interrupted",
  });
});

test("refuses a prepared restore after another one was prepared", async () => {
  const { context } = await createTestAccount();
  const backupText = await createBackupText(context);
  const firstPrepared = await prepareContent(context, backupText);
  await prepareContent(context, backupText);

  await expect(restoreBackup(context, firstPrepared)).rejects.toMatchObject({
    messageKey: "backup.errors.interrupted",
  });
});

test("leaves no staging database", async () => {
  const { context } = await createTestAccount();

  await restoreEmptyBackup(context);

  expect(await listStagingNames(context)).toEqual([]);
});

test("leaves the size of the page cache as it was", async () => {
  const { context } = await createTestAccount();
  const getCacheSize = () => sql`pragma cache_size`.execute(context.database);
  const expectedCacheSize = await getCacheSize();

  await restoreEmptyBackup(context);

  expect(await getCacheSize()).toEqual(expectedCacheSize);
});

test("an action from before the restore cannot be undone into the restored data", async () => {
  const { context, taskId } = await createSeededAccount();
  const { undoStepId } = await deleteTasks(context, [taskId]);

  await restoreEmptyBackup(context);

  await expect(undoAction(context, undoStepId)).rejects.toMatchObject({
    messageKey: "common.errors.undoExpired",
  });
});

test("undoing after a restart brings back the replaced rows and files", async () => {
  const { context } = await createSeededAccount({ isFileBacked: true });
  const contentBefore = await dumpContent(context);
  await restoreEmptyBackup(context);
  await startApp(context.adapters);

  await undoRestore(context);

  expect(await dumpContent(context)).toEqual(contentBefore);
});

test("undoing twice brings back the work that was done after the restore", async () => {
  const { context } = await createSeededAccount();
  await restoreEmptyBackup(context);
  await addTask(context, "Added later");

  await undoRestore(context);
  await undoRestore(context);

  expect(await getTitlesBySection(context)).toEqual({ today: ["Added later"] });
});

test("deleting the restore copy deletes its files", async () => {
  const { context } = await createSeededAccount();
  await restoreEmptyBackup(context);

  await deleteRestoreCopy(context);

  expect(await listAttachmentFiles(context)).toEqual([]);
});

test("a start after 30 days deletes the restore copy", async () => {
  const { context, standIns } = await createSeededAccount({ isFileBacked: true });
  await restoreEmptyBackup(context);
  standIns.clock.setNow("2027-02-11T09:01");

  await startApp(context.adapters);

  await expect(undoRestore(context)).rejects.toMatchObject({
    messageKey: "common.errors.undoExpired",
  });
});
