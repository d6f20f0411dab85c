import { sql } from "kysely";
import {
  createInvalidBackupError,
  parseBackupPart,
  upgradeTableRecord,
  type TableRecord,
} from "../../lib/backup/backupFormat";
import { createRowParser, type PathMapper } from "../../lib/backup/tableRules";
import type { Database, ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { BACKUP_TABLE_NAMES, listBackupColumns } from "./backupTables";
import { createStagingDatabase, insertStagedRows } from "./stagingDatabase";

type TableRecordVisitor = (record: TableRecord) => Promise<void>;

interface RecordSource {
  version: number;
  mapPath: PathMapper;
  /** Runs in a transaction, so its queries must use the `context` that it receives. */
  visitTableRecords(context: ServiceContext, visitRecord: TableRecordVisitor): Promise<void>;
}

async function createRowParsers(database: Database, mapPath: PathMapper) {
  const parserByTable = new Map<string, ReturnType<typeof createRowParser>>();
  for (const tableName of BACKUP_TABLE_NAMES) {
    const columns = await listBackupColumns(database, tableName);
    parserByTable.set(tableName, createRowParser(tableName, columns, mapPath));
  }
  return parserByTable;
}

async function insertRecords(context: ServiceContext, stagingName: string, source: RecordSource) {
  const parserByTable = await createRowParsers(context.database, source.mapPath);
  await source.visitTableRecords(context, async (record) => {
    for (const { name, rows } of upgradeTableRecord(record, source.version)) {
      const parseRow = parserByTable.get(name);
      if (!parseRow) throw createInvalidBackupError(`table ${name} is unknown`);
      const parsedRows = parseBackupPart(`a row of ${name}`, () => rows.map(parseRow));
      await insertStagedRows(context, stagingName, name, parsedRows);
    }
  });
}

async function assertValidReferences(database: Database, stagingName: string): Promise<void> {
  const query = sql<{ table: string }>`pragma ${sql.id(stagingName)}.foreign_key_check`;
  const [violation] = (await query.execute(database)).rows;
  if (violation) throw createInvalidBackupError(`${violation.table} has a broken reference`);
}

/**
 * Upgrades and validates the records into a new staging database, and returns its name.
 * Follow it with `discardStagingDatabase`, also after a failure.
 */
export async function stageRecords(context: ServiceContext, source: RecordSource): Promise<string> {
  const stagingName = await createStagingDatabase(context);
  try {
    // A row may precede the one that it refers to, so all records share one transaction.
    await runTransaction(context, async (context) => {
      await insertRecords(context, stagingName, source);
      await assertValidReferences(context.database, stagingName);
    });
    return stagingName;
  } catch (error) {
    if (!String(error).includes("constraint failed")) throw error;
    throw createInvalidBackupError("a row violates a constraint", error);
  }
}
