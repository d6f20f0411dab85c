import { copyFileSync, cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "kysely";
import { startSession } from "../../services/accounts/session";
import { createBackup } from "../../services/backup/createBackup";
import type { Database } from "../../services/context";
import { MIGRATIONS } from "../../services/database/migrations";
import { openDatabase } from "../../services/database/openDatabase";
import { insertRows } from "../../services/database/statements";
import { createDemoAccount } from "../demo/seedDemoData";
import { seedEveryTable } from "../demo/seedEveryTable";
import { createNodeDevice } from "../node/createNodeDevice";

// Writes the fixtures of the current schema version. Those of a released version never change.

const OUTPUT_DIRECTORY = path.join(__dirname, `../../tests/fixtures/version${MIGRATIONS.length}`);

async function countRowsByTable(database: Database) {
  const rowCounts: Record<string, number> = {};
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select 1 from ${sql.table(name)}`.execute(database);
    if (rows.length === 0) throw new Error(`seedEveryTable leaves the table ${name} empty`);
    rowCounts[name] = rows.length;
  }
  return rowCounts;
}

async function generateFixtures(rootDirectory: string) {
  const { adapters } = createNodeDevice(rootDirectory);
  const database = await openDatabase(adapters.sqlite);
  const context = await createDemoAccount({ adapters, database }, "Mei");
  await seedEveryTable(context);
  await startSession(context, { shouldStaySignedIn: 1 });
  await insertRows(database, "pendingAccountDeletions", [{ id: adapters.crypto.createId() }]);
  const rowCounts = await countRowsByTable(database);

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/rowCounts.json`, `${JSON.stringify(rowCounts, null, 2)}\n`);
  copyFileSync((await createBackup(context)).uri, `${OUTPUT_DIRECTORY}/backup.json`);
  cpSync(adapters.fileSystem.dataDirectoryUri, `${OUTPUT_DIRECTORY}/data`, { recursive: true });
  await sql`vacuum into ${`${OUTPUT_DIRECTORY}/daylace.db`}`.execute(database);
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), "daylace-fixtures-"));
void generateFixtures(rootDirectory).finally(() => rmSync(rootDirectory, { recursive: true }));
