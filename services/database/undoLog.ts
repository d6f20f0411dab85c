import { sql } from "kysely";
import type { Tables } from "../../types/tables";
import type { Database } from "../context";
import { listColumns } from "./listColumns";
import { executeStatements } from "./statements";

// The undo log is a set of temporary tables and triggers. While `undoState.isRecording` is set,
// the first change to a row copies its previous version to `undo_<table>`, or marks it as inserted.

const UNDOABLE_TABLE_NAMES: (keyof Tables)[] = [
  "tasks",
  "occurrences",
  "tags",
  "logEntries",
  "relations",
  "attachments",
];

async function listColumnNames(database: Database, tableName: string): Promise<string[]> {
  return (await listColumns(database, tableName)).map((column) => column.name);
}

function buildLogStatements(tableName: string, columnNames: string[]): string[] {
  const logName = `undo_${tableName}`;
  const isFirstChange = (row: "old" | "new") =>
    `(select isRecording from undoState) and ${row}.id not in (select id from ${logName})`;
  const oldValues = columnNames.map((columnName) => `old.${columnName}`);

  return [
    `create temp table ${logName} (isInserted, ${columnNames}, unique (id))`,
    `create temp trigger ${logName}_insert after insert on ${tableName} when ${isFirstChange("new")}
     begin insert into ${logName} (isInserted, accountId, id) values (1, new.accountId, new.id); end`,
    ...["update", "delete"].map(
      (event) =>
        `create temp trigger ${logName}_${event} before ${event} on ${tableName}
         when ${isFirstChange("old")} begin insert into ${logName} values (0, ${oldValues}); end`,
    ),
    `create temp trigger ${logName}_clear after update of stepId on undoState
     begin delete from ${logName}; end`,
  ];
}

async function hasUndoLog(database: Database): Promise<boolean> {
  const query = sql`select 1 from temp.sqlite_master where name = 'undoState'`;
  return (await query.execute(database)).rows.length > 0;
}

/** Creates the log on first use, which keeps it out of the app's startup. */
async function createUndoLog(database: Database): Promise<void> {
  if (await hasUndoLog(database)) return;

  await executeStatements(database, [
    "create temp table undoState as select null as stepId, 0 as isRecording",
  ]);
  for (const tableName of UNDOABLE_TABLE_NAMES) {
    const columnNames = await listColumnNames(database, tableName);
    await executeStatements(database, buildLogStatements(tableName, columnNames));
  }
}

/** Empties the log and, unless `stepId` is null, starts to record that step. */
export async function resetUndoLog(database: Database, stepId: string | null): Promise<void> {
  await createUndoLog(database);
  const statement = sql`update undoState set stepId = ${stepId}, isRecording = ${stepId ? 1 : 0}`;
  await statement.execute(database);
}

export async function stopRecording(database: Database): Promise<void> {
  await executeStatements(database, ["update undoState set isRecording = 0"]);
}

export async function hasRecordedStep(database: Database, stepId: string): Promise<boolean> {
  const { rows } = await sql`select 1 from undoState where stepId = ${stepId}`.execute(database);
  return rows.length > 0;
}

export async function revertRecordedChanges(database: Database): Promise<void> {
  for (const tableName of UNDOABLE_TABLE_NAMES) {
    const columnNames = await listColumnNames(database, tableName);
    const assignments = columnNames
      .filter((columnName) => columnName !== "accountId" && columnName !== "id")
      .map((columnName) => `${columnName} = excluded.${columnName}`);
    await executeStatements(database, [
      `delete from ${tableName}
       where (accountId, id) in (select accountId, id from undo_${tableName} where isInserted)`,
      `insert into ${tableName} (${columnNames})
       select ${columnNames} from undo_${tableName} where not isInserted order by rowid desc
       on conflict (accountId, id) do update set ${assignments}`,
    ]);
  }
}

/** Lists the `relativePath` of each attachment that undoing the latest step would bring back. */
export async function listRestorableAttachmentPaths(database: Database): Promise<string[]> {
  if (!(await hasUndoLog(database))) return [];
  const { rows } = await sql<{ relativePath: string }>`
    select relativePath from undo_attachments where not isInserted
  `.execute(database);
  return rows.map((row) => row.relativePath);
}
