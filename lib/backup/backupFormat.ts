import { z } from "zod";
import { MAX_ATTACHMENT_BYTES } from "../../constants/noteLimits";
import { createAccountSchema } from "../accounts/accountInput";
import { AppError } from "../AppError";
import { instantSchema } from "./columnSchemas";

// docs/backup-format.md describes the file.

export const BACKUP_FORMAT = "daylace-backup";
/** Closes the `records` array and the document. */
export const DOCUMENT_END = "]}";

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const headerSchema = versionSchema.extend({
  createdAt: instantSchema,
  username: createAccountSchema.shape.username,
});

const tableRecordSchema = z.object({
  type: z.literal("table"),
  name: z.string(),
  rows: z.array(z.unknown()),
});

const recordSchema = z.discriminatedUnion("type", [
  tableRecordSchema,
  z.object({
    type: z.literal("file"),
    path: z.string(),
    /** Null if the file was already missing when the backup was made. */
    sizeBytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES).nullable(),
  }),
  z.object({ type: z.literal("chunk"), base64: z.string() }),
]);

export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type TableRecord = z.infer<typeof tableRecordSchema>;

/** The entry at index N converts a table record from version N + 1 to N + 2. */
const RECORD_UPGRADES: readonly ((record: TableRecord) => TableRecord[])[] = [];

export const BACKUP_VERSION = RECORD_UPGRADES.length + 1;

/** Converts `record` from `version` to `BACKUP_VERSION`. */
export function upgradeTableRecord(record: TableRecord, version: number): TableRecord[] {
  return RECORD_UPGRADES.slice(version - 1).reduce(
    (records, upgradeRecord) => records.flatMap(upgradeRecord),
    [record],
  );
}

export function createInvalidBackupError(message: string, cause?: unknown): AppError {
  return new AppError("backup.errors.notRecognised", `Invalid backup: ${message}`, { cause });
}

/** Runs `parse`, which does no I/O, and reports its failure as an invalid backup. */
export function parseBackupPart<Result>(partName: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    throw createInvalidBackupError(`${partName} is malformed`, cause);
  }
}

/** Checks the version first, because a newer header may have any shape. */
export function parseHeader(value: unknown): BackupHeader {
  const { version } = parseBackupPart("format or version", () => versionSchema.parse(value));
  if (version > BACKUP_VERSION) {
    throw new AppError(
      "backup.errors.tooNew",
      `Backup version ${version} is newer than the supported version ${BACKUP_VERSION}`,
    );
  }
  return parseBackupPart("header", () => headerSchema.parse(value));
}

export function parseRecord(value: unknown): BackupRecord {
  return parseBackupPart("record", () => recordSchema.parse(value));
}
