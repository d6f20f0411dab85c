import { Kysely, sql } from "kysely";
import { AppError } from "../../lib/AppError";
import type { SqliteAdapter } from "../../types/adapters";
import type { Tables } from "../../types/tables";
import type { Database } from "../context";
import { createDialect } from "./dialect";
import { MIGRATIONS } from "./migrations";
import { executeStatements } from "./statements";

const CONNECTION_PRAGMAS = [
  // Applies to a new file, so it comes first. A search then reads a quarter as many pages.
  "pragma page_size = 16384",
  "pragma journal_mode = wal",
  // 4 MiB. The default page count would make one tap wait for a checkpoint of 16 MiB.
  "pragma wal_autocheckpoint = 256",
  "pragma synchronous = full",
  "pragma foreign_keys = on",
  "pragma secure_delete = on",
  // Keeps the undo log and sort buffers out of temporary files.
  "pragma temp_store = memory",
  // Maps up to 512 MiB for reading, so a search makes no system call for each page.
  "pragma mmap_size = 536870912",
  // 32 MiB holds the pages that an import or a restore of 10,000 tasks changes.
  "pragma cache_size = -32768",
];

async function getSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

async function prepareDatabase(database: Database): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      "common.errors.databaseTooNew",
      `user_version ${schemaVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }

  await executeStatements(database, CONNECTION_PRAGMAS);
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database
      .transaction()
      .execute((transaction) =>
        executeStatements(transaction, [...statements, `pragma user_version = ${index + 1}`]),
      );
  }
}

/** Opens and migrates the database. One that cannot be read is closed and left as it is. */
export async function openDatabase(sqlite: SqliteAdapter): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(await sqlite.openConnection()) });
  try {
    await prepareDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
