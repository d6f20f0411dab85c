import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createNodeDevice } from "../../dev/node/createNodeDevice";
import { createAccount } from "../../services/accounts/createAccount";
import { openDatabase } from "../../services/database/openDatabase";
import { getTaskList } from "../../services/tasks/getTaskList";
import { createTask } from "../../services/tasks/saveTask";
import { selectTasks } from "../../services/tasks/taskRows";

export const TEST_PASSWORD = "correct horse";

const temporaryDirectories = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  temporaryDirectories.push(mkdtempSync(path.join(tmpdir(), "daylace-")));
  return temporaryDirectories.at(-1);
}

/** Its clock stands at Tuesday 2027-01-12 09:00. The database is in memory unless `isFileBacked`. */
export async function createTestDevice({ isFileBacked = false } = {}) {
  const rootDirectory = createTemporaryDirectory();
  const { adapters, standIns } = createNodeDevice(
    rootDirectory,
    isFileBacked ? undefined : ":memory:",
  );
  const deviceContext = { adapters, database: await openDatabase(adapters.sqlite) };
  return { deviceContext, standIns, rootDirectory };
}

export async function addAccount(deviceContext, username) {
  const input = { username, password: TEST_PASSWORD, passwordConfirmation: TEST_PASSWORD };
  const { accountId, recoveryCode } = await createAccount(deviceContext, input);
  return { context: { ...deviceContext, accountId }, recoveryCode };
}

/** A test device with the one account "Mei". */
export async function createTestAccount(options) {
  const device = await createTestDevice(options);
  return { ...device, ...(await addAccount(device.deviceContext, "Mei")) };
}

/** Returns the new task's id. */
export async function addTask(context, title, fields = {}) {
  return (await createTask(context, { title, ...fields })).taskId;
}

/** An account in which task "B" waits for task "A". */
export async function createDependentTasks() {
  const account = await createTestAccount();
  const predecessorId = await addTask(account.context, "A");
  const successorId = await addTask(account.context, "B", { predecessorIds: [predecessorId] });
  return { ...account, predecessorId, successorId };
}

/** Returns SQLite's `rowid` of each task, in the order of `taskIds`. */
export async function listRowIds(context, taskIds) {
  const rows = await selectTasks(context).select(["id", "rowid"]).execute();
  return taskIds.map((taskId) => rows.find((row) => row.id === taskId).rowid);
}

export async function getTitlesBySection(context, request) {
  const { sections } = await getTaskList(context, request);
  return Object.fromEntries(sections.map(({ id, tasks }) => [id, tasks.map((task) => task.title)]));
}

/** Returns every row of the account, by table name. */
export async function dumpAccount({ database, accountId }) {
  const rowsByTable = {};
  for (const { name, columns } of await database.introspection.getTables()) {
    if (!columns.some((column) => column.name === "accountId")) continue;
    const rows = await database
      .selectFrom(name)
      .selectAll()
      .where("accountId", "=", accountId)
      .execute();
    rowsByTable[name] = [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));
  }
  return rowsByTable;
}
