import { sql } from "kysely";
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { seedEveryTable } from "../../dev/demo/seedEveryTable";
import {
  getAccountDirectoryUri,
  getAttachmentUri,
} from "../../services/attachments/accountDirectory";
import { BACKUP_TABLE_NAMES } from "../../services/backup/backupTables";
import { createBackup } from "../../services/backup/createBackup";
import { pickBackup } from "../../services/backup/prepareRestore";
import { restoreBackup } from "../../services/backup/restoreBackup";
import { createTestAccount } from "./services";

export async function createSeededAccount({ marker, ...options } = {}) {
  const account = await createTestAccount(options);
  return { ...account, ...(await seedEveryTable(account.context, marker)) };
}

export async function createBackupText(context) {
  return readFileSync((await createBackup(context)).uri, "utf8");
}

/** Makes the next pick return a file with `content`. */
export function queuePickedFile({ adapters }, content) {
  adapters.fileExchange.filesToPick.push({
    fileName: "backup.json",
    mime: "application/json",
    content,
  });
}

export function prepareContent(context, content, onProgress) {
  queuePickedFile(context, content);
  return pickBackup(context, onProgress);
}

export async function restoreContent(context, content) {
  await restoreBackup(context, await prepareContent(context, content));
}

/** Returns the backed-up tables in `rowid` order, with no `keyRef` and a checksum for each path. */
export async function dumpContent(context) {
  const rowsByTable = {};
  for (const tableName of BACKUP_TABLE_NAMES) {
    const rows = await context.database
      .selectFrom(tableName)
      .selectAll()
      .where("accountId", "=", context.accountId)
      .orderBy(sql`rowid`)
      .execute();
    rowsByTable[tableName] = rows.map(({ accountId, keyRef, ...row }) => row);
  }
  const hashFile = (relativePath) =>
    createHash("sha1")
      .update(readFileSync(getAttachmentUri(context, { relativePath })))
      .digest("hex");
  return JSON.parse(JSON.stringify(rowsByTable).replace(/attachments\/[\w.-]+/g, hashFile));
}

export function listAttachmentFiles(context) {
  return context.adapters.fileSystem.listEntryNames(
    `${getAccountDirectoryUri(context)}/attachments`,
  );
}

export function findFilesWithText(rootDirectory, text) {
  return readdirSync(rootDirectory, { recursive: true }).filter((relativePath) => {
    const filePath = `${rootDirectory}/${relativePath}`;
    if (relativePath.includes(text)) return true;
    return statSync(filePath).isFile() && readFileSync(filePath).includes(text);
  });
}
