import { SEEDED_API_KEY } from "../../dev/demo/seedEveryTable";
import {
  createBackupText,
  createSeededAccount,
  findFilesWithText,
  prepareContent,
} from "../../tests/support/backup";
import { addAccount, addTask, createTestAccount } from "../../tests/support/services";
import { getAccountDirectoryUri } from "../attachments/accountDirectory";
import { dismissBackupSuggestion, getBackupStatus } from "./backupStatus";
import { saveBackup, shareBackup } from "./exportBackup";

function saveToDirectory(context, onProgress) {
  context.adapters.fileExchange.directoriesToPick.push("content://documents");
  return saveBackup(context, onProgress);
}

async function isSuggestedAt(context, time) {
  context.adapters.clock.setNow(time);
  return (await getBackupStatus(context)).isBackupSuggested;
}

test("a backup holds no hash, salt, API key or keyRef", async () => {
  const { context } = await createSeededAccount();
  const account = await context.database
    .selectFrom("accounts")
    .select(["id", "passwordHash", "salt", "recoveryHash", "recoverySalt"])
    .executeTakeFirst();

  const backupText = await createBackupText(context);

  const secrets = [...Object.values(account), SEEDED_API_KEY, "keyRef"];
  expect(secrets.filter((secret) => backupText.includes(secret))).toEqual([]);
});

test("a backup holds nothing of another account", async () => {
  const { deviceContext } = await createSeededAccount();
  const { context } = await addAccount(deviceContext, "Jun");

  expect(JSON.parse(await createBackupText(context)).records).toEqual([]);
});

test("a backup leaves out another account's row that is stored between its own", async () => {
  const { context, deviceContext } = await createTestAccount();
  await addTask(context, "First");
  await addTask((await addAccount(deviceContext, "Jun")).context, "Theirs");
  await addTask(context, "Second");

  expect(JSON.parse(await createBackupText(context)).records).toMatchObject([
    { name: "tasks", rows: [{ title: "First" }, { title: "Second" }] },
  ]);
});

test("lost attachment files are counted, and the rest of the backup is valid", async () => {
  const { context, standIns } = await createSeededAccount();
  await standIns.fileSystem.deleteDirectory(getAccountDirectoryUri(context));

  expect(await saveToDirectory(context)).toEqual({ missingFileCount: 2 });

  const { summary } = await prepareContent(context, standIns.fileExchange.savedFiles[0].bytes);
  expect(summary.taskCount).toBe(4);
});

test("a verified save is the last backup", async () => {
  const { context, standIns } = await createTestAccount();

  await saveToDirectory(context);

  expect((await getBackupStatus(context)).lastBackupAt).toBe(standIns.clock.getNow().toISOString());
});

test.each([
  ["a share", shareBackup],
  ["a cancelled save", saveBackup],
])("%s does not count as a backup", async (_description, exportBackup) => {
  const { context } = await createTestAccount();

  await exportBackup(context);

  expect((await getBackupStatus(context)).lastBackupAt).toBeNull();
});

test("a save that fails its verification does not count as a backup", async () => {
  const { context, standIns } = await createTestAccount();
  standIns.failures.setFailingNames(["fileExchange.saveFile"]);

  await expect(saveToDirectory(context)).rejects.toThrow("fileExchange.saveFile");

  expect((await getBackupStatus(context)).lastBackupAt).toBeNull();
});

test("a save that is stopped part of the way leaves no file", async () => {
  const { context, rootDirectory } = await createSeededAccount();

  await expect(
    saveToDirectory(context, () => Promise.reject(new Error("cancelled"))),
  ).rejects.toThrow("cancelled");

  expect(findFilesWithText(rootDirectory, "daylace-backup")).toEqual([]);
});

test.each([
  ["2027-02-11T08:59", false],
  ["2027-02-11T09:00", true],
])(
  "with a first unsaved change on January 12, the suggestion at %s is %s",
  async (time, expected) => {
    const { context, standIns } = await createTestAccount();
    await addTask(context, "First");
    standIns.clock.setNow("2027-02-01T09:00");
    await addTask(context, "Second");

    expect(await isSuggestedAt(context, time)).toBe(expected);
  },
);

test("no backup is suggested while nothing has changed since the last one", async () => {
  const { context } = await createSeededAccount();
  await saveToDirectory(context);

  expect(await isSuggestedAt(context, "2028-01-01T09:00")).toBe(false);
});

test.each([
  ["2027-03-16T09:00", false],
  ["2027-03-18T09:00", true],
])("after a dismissal on February 15, the suggestion at %s is %s", async (time, expected) => {
  const { context, standIns } = await createSeededAccount();
  standIns.clock.setNow("2027-02-15T09:00");
  await dismissBackupSuggestion(context);

  expect(await isSuggestedAt(context, time)).toBe(expected);
});
