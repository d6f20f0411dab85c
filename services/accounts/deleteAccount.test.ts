import { SEEDED_API_KEY, seedEveryTable } from "../../dev/demo/seedEveryTable";
import {
  createBackupText,
  createSeededAccount,
  dumpContent,
  findFilesWithText,
  queuePickedFile,
  restoreContent,
} from "../../tests/support/backup";
import { addAccount, addTask, dumpAccount, TEST_PASSWORD } from "../../tests/support/services";
import { runTransaction } from "../database/transaction";
import { undoAction } from "../database/undo";
import { startApp } from "../startApp";
import { createTask } from "../tasks/saveTask";
import { listAccounts } from "./accountRows";
import { deleteAccount } from "./deleteAccount";

const MARKER = "zqxmarker";

/** The account has rows that share pages with another's, a restore copy, an export and a pick. */
async function createSharedDevice() {
  const device = await createSeededAccount({ marker: MARKER, isFileBacked: true });
  const { context } = device;
  const { context: otherContext } = await addAccount(device.deviceContext, "Jun");
  await seedEveryTable(otherContext);
  await runTransaction(context, async (context) => {
    for (let index = 0; index < 100; index++) {
      await addTask(context, `${index} ${MARKER}`, { body: MARKER.repeat(index * 5) });
      await addTask({ ...context, accountId: otherContext.accountId }, `${index} other`);
    }
  });
  const backupText = await createBackupText(context);
  await restoreContent(context, backupText);
  queuePickedFile(context, backupText);
  await context.adapters.fileExchange.pickFile();
  return { ...device, otherContext };
}

test("a wrong password deletes nothing", async () => {
  const { context } = await createSeededAccount();
  const contentBefore = await dumpContent(context);

  await expect(deleteAccount(context, "incorrect")).rejects.toMatchObject({
    messageKey: "accounts.errors.wrongPassword",
  });

  expect(await dumpContent(context)).toEqual(contentBefore);
});

test("leaves no row of the account in any table", async () => {
  const { context } = await createSeededAccount();

  await deleteAccount(context, TEST_PASSWORD);

  expect(Object.values(await dumpAccount(context)).flat()).toEqual([]);
  expect(await listAccounts(context)).toEqual([]);
});

test("leaves the marker in no file, the database and its WAL included", async () => {
  const { context, rootDirectory } = await createSharedDevice();
  expect(findFilesWithText(rootDirectory, MARKER)).toContain("daylace.db-wal");

  await deleteAccount(context, TEST_PASSWORD);

  expect(findFilesWithText(rootDirectory, MARKER)).toEqual([]);
});

test("deletes the API key", async () => {
  const { context, rootDirectory } = await createSeededAccount();
  expect(findFilesWithText(rootDirectory, SEEDED_API_KEY)).toHaveLength(1);

  await deleteAccount(context, TEST_PASSWORD);

  expect(findFilesWithText(rootDirectory, SEEDED_API_KEY)).toEqual([]);
});

test("keeps another account's rows, their order and its files", async () => {
  const { context, otherContext } = await createSharedDevice();
  const contentBefore = await dumpContent(otherContext);

  await deleteAccount(context, TEST_PASSWORD);

  expect(await dumpContent(otherContext)).toEqual(contentBefore);
});

test("undo still works for the next account on the same connection", async () => {
  const { context, deviceContext } = await createSeededAccount({ isFileBacked: true });
  await deleteAccount(context, TEST_PASSWORD);
  const next = await addAccount(deviceContext, "Mei");
  const { undoStepId } = await createTask(next.context, { title: "Mistake" });

  await undoAction(next.context, undoStepId);

  expect((await dumpAccount(next.context)).tasks).toEqual([]);
});

test.each([
  ["fileSystem.deleteDirectory", MARKER],
  ["secureStore", SEEDED_API_KEY],
])("the next start finishes a deletion that %s interrupted", async (failingName, remainingText) => {
  jest.spyOn(console, "warn").mockImplementation();
  const { context, standIns, rootDirectory } = await createSeededAccount({
    marker: MARKER,
    isFileBacked: true,
  });
  standIns.failures.setFailingNames([failingName]);
  await deleteAccount(context, TEST_PASSWORD);
  expect(findFilesWithText(rootDirectory, remainingText)).not.toEqual([]);
  standIns.failures.setFailingNames([]);

  await startApp(context.adapters);

  expect(findFilesWithText(rootDirectory, remainingText)).toEqual([]);
});
