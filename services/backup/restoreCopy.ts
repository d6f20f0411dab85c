import { subDays } from "date-fns/subDays";
import { RESTORE_COPY_RETENTION_DAYS } from "../../constants/backup";
import { AppError } from "../../lib/AppError";
import { BACKUP_VERSION, type TableRecord } from "../../lib/backup/backupFormat";
import { countActiveTasks, sumAttachmentBytes } from "../accounts/accountUsage";
import { listStoredPaths, sweepAfterCommit } from "../attachments/attachmentFiles";
import { getCurrentInstant, type DeviceContext, type ServiceContext } from "../context";
import { stageRecords } from "./stageRecords";
import { listRecordExpressions } from "./tableRecords";

// The restore copy holds the rows that the last restore replaced, as a backup's table records.
// Its attachment files stay where they are, and `filePaths` keeps the sweep from deleting them.

export async function getRestoreCopy({ database, accountId }: ServiceContext) {
  const copy = await database
    .selectFrom("restoreCopies")
    .select(["createdAt", "taskCount", "version", "recordCount"])
    .where("accountId", "=", accountId)
    .executeTakeFirst();
  return copy ?? null;
}

async function deleteCopyRows({ database, accountId }: ServiceContext): Promise<void> {
  await database.deleteFrom("restoreCopies").where("accountId", "=", accountId).execute();
}

/** Replaces the restore copy with the account's current data. Call it in a transaction. */
export async function storeRestoreCopy(context: ServiceContext): Promise<void> {
  const { database, accountId } = context;
  const expressions = await listRecordExpressions(context);
  await deleteCopyRows(context);
  await database
    .insertInto("restoreCopies")
    .values({
      accountId,
      version: BACKUP_VERSION,
      createdAt: getCurrentInstant(context),
      taskCount: await countActiveTasks(context),
      recordCount: expressions.length,
      fileSizeBytes: await sumAttachmentBytes(context),
      filePaths: JSON.stringify(await listStoredPaths(context)),
    })
    .execute();
  for (const [recordIndex, content] of expressions.entries()) {
    await database
      .insertInto("restoreCopyRecords")
      .values({ accountId, recordIndex, content })
      .execute();
  }
}

async function loadCopyRecord({ database, accountId }: ServiceContext, recordIndex: number) {
  const { content } = await database
    .selectFrom("restoreCopyRecords")
    .select("content")
    .where((builder) => builder.and({ accountId, recordIndex }))
    .executeTakeFirstOrThrow();
  return JSON.parse(content) as TableRecord;
}

/** Returns the name of a new staging database with the rows of the restore copy. */
export async function stageRestoreCopy(context: ServiceContext): Promise<string> {
  const copy = await getRestoreCopy(context);
  if (!copy) {
    const message = `Account ${context.accountId} has no restore copy`;
    throw new AppError("common.errors.undoExpired", message);
  }
  return stageRecords(context, {
    version: copy.version,
    mapPath: (path) => path,
    async visitTableRecords(context, visitRecord) {
      for (let recordIndex = 0; recordIndex < copy.recordCount; recordIndex++) {
        await visitRecord(await loadCopyRecord(context, recordIndex));
      }
    },
  });
}

export async function deleteRestoreCopy(context: ServiceContext): Promise<void> {
  await deleteCopyRows(context);
  await sweepAfterCommit(context);
}

/** Applies to every account. The next sweep deletes the files. */
export async function purgeExpiredRestoreCopies({ database, adapters }: DeviceContext) {
  const cutoff = subDays(adapters.clock.getNow(), RESTORE_COPY_RETENTION_DAYS).toISOString();
  await database.deleteFrom("restoreCopies").where("createdAt", "<", cutoff).execute();
}
