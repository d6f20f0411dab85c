import { sql } from "kysely";
import { cpSync, readFileSync } from "node:fs";
import path from "node:path";
import { DEMO_PASSWORD } from "../../dev/demo/logins";
import { createSeededBytes } from "../../dev/demo/seedEveryTable";
import { createNodeDevice } from "../../dev/node/createNodeDevice";
import { listAccounts } from "../../services/accounts/accountRows";
import { verifyPassword } from "../../services/accounts/verifySecret";
import { getAttachmentUri } from "../../services/attachments/accountDirectory";
import { MIGRATIONS } from "../../services/database/migrations";
import { openDatabase } from "../../services/database/openDatabase";
import { getTaskInput } from "../../services/tasks/getTask";
import { selectTasks } from "../../services/tasks/taskRows";
import { dumpContent, restoreContent } from "../support/backup";
import { createTemporaryDirectory, createTestAccount } from "../support/services";

// `npm run fixtures` writes the directory of the current schema version.

async function listSchemaStatements({ database }) {
  return (await sql`select sql from sqlite_master order by name`.execute(database)).rows;
}

async function countRows({ database }, tableNames) {
  const rowCounts = {};
  for (const name of tableNames) {
    rowCounts[name] = (await database.selectFrom(name).selectAll().execute()).length;
  }
  return rowCounts;
}

describe.each(MIGRATIONS.map((_, index) => index + 1))("version %i", (version) => {
  const fixtureDirectory = path.join(__dirname, `../fixtures/version${version}`);

  async function openDatabaseFixture() {
    const rootDirectory = createTemporaryDirectory();
    cpSync(fixtureDirectory, rootDirectory, { recursive: true });
    const { adapters } = createNodeDevice(rootDirectory);
    const deviceContext = { adapters, database: await openDatabase(adapters.sqlite) };
    const [account] = await listAccounts(deviceContext);
    return { ...deviceContext, accountId: account.id };
  }

  async function restoreBackupFixture() {
    const { context } = await createTestAccount();
    await restoreContent(context, readFileSync(`${fixtureDirectory}/backup.json`));
    return context;
  }

  test("the database migrates to the schema of a new installation", async () => {
    const { context } = await createTestAccount();

    expect(await listSchemaStatements(await openDatabaseFixture())).toEqual(
      await listSchemaStatements(context),
    );
  });

  test("the database keeps every row", async () => {
    const expectedCounts = JSON.parse(readFileSync(`${fixtureDirectory}/rowCounts.json`, "utf8"));

    expect(await countRows(await openDatabaseFixture(), Object.keys(expectedCounts))).toEqual(
      expectedCounts,
    );
  });

  test("the database's password still opens its account", async () => {
    await expect(
      verifyPassword(await openDatabaseFixture(), DEMO_PASSWORD),
    ).resolves.toBeUndefined();
  });

  test("the backup restores to the content of the database", async () => {
    expect(await dumpContent(await restoreBackupFixture())).toEqual(
      await dumpContent(await openDatabaseFixture()),
    );
  });

  test("a task from the backup opens with its attachment's bytes", async () => {
    const context = await restoreBackupFixture();
    const { id } = await selectTasks(context)
      .select("id")
      .where("title", "=", "Write report")
      .executeTakeFirst();

    const { attachments } = await getTaskInput(context, id);

    expect([...readFileSync(getAttachmentUri(context, attachments[0]))]).toEqual([
      ...createSeededBytes("report"),
    ]);
  });
});
