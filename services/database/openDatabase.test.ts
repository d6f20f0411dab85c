import { sql } from "kysely";
import { readFileSync, writeFileSync } from "node:fs";
import { createNodeSqlite } from "../../dev/node/nodeSqlite";
import {
  addAccount,
  addTask,
  createTemporaryDirectory,
  createTestAccount,
  createTestDevice,
} from "../../tests/support/services";
import { addDependency } from "../tasks/dependencies";
import { openDatabase } from "./openDatabase";

async function createDatabaseFile(statement) {
  const filePath = `${createTemporaryDirectory()}/daylace.db`;
  const sqlite = createNodeSqlite(filePath);
  const connection = await sqlite.openConnection();
  await connection.executeQuery(statement, []);
  return { filePath, sqlite, connection };
}

test.each([
  ["journal_mode", "wal"],
  ["synchronous", 2],
  ["foreign_keys", 1],
  ["secure_delete", 1],
])("sets %s to %s", async (pragmaName, expectedValue) => {
  const { deviceContext } = await createTestDevice({ isFileBacked: true });

  const { rows } = await sql`pragma ${sql.raw(pragmaName)}`.execute(deviceContext.database);

  expect(rows).toEqual([{ [pragmaName]: expectedValue }]);
});

test("refuses a database from a newer version without changing a byte", async () => {
  const { filePath, sqlite } = await createDatabaseFile("pragma user_version = 999");
  const bytesBefore = readFileSync(filePath);

  await expect(openDatabase(sqlite)).rejects.toMatchObject({
    messageKey: "common.errors.databaseTooNew",
  });

  expect(readFileSync(filePath)).toEqual(bytesBefore);
});

test("leaves a file that is not a database as it is", async () => {
  const filePath = `${createTemporaryDirectory()}/daylace.db`;
  const content = "not a database ".repeat(100);
  writeFileSync(filePath, content);

  await expect(openDatabase(createNodeSqlite(filePath))).rejects.toMatchObject({
    code: "SQLITE_NOTADB",
  });

  expect(readFileSync(filePath, "utf8")).toBe(content);
});

test("rolls back a migration that fails part of the way", async () => {
  const { sqlite, connection } = await createDatabaseFile("create table occurrences (id)");

  await expect(openDatabase(sqlite)).rejects.toMatchObject({
    message: expect.stringContaining("already exists"),
  });

  expect(await connection.executeQuery("select name from sqlite_master", [])).toEqual([
    { name: "occurrences" },
  ]);
});

test("the schema refuses a row that refers to another account's task", async () => {
  const { context, deviceContext } = await createTestAccount();
  const otherAccount = await addAccount(deviceContext, "Jun");
  const predecessorId = await addTask(otherAccount.context, "Theirs");
  const successorId = await addTask(context, "Mine");

  await expect(addDependency(context, { predecessorId, successorId })).rejects.toMatchObject({
    message: "FOREIGN KEY constraint failed",
  });
});
