import { sql } from "kysely";
import type { Attachment } from "../../types/notes";
import { getCurrentInstant, type ServiceContext } from "../context";
import { insertRows, toSqlList } from "../database/statements";
import { getAttachmentUri } from "./accountDirectory";
import { requireFileSize } from "./attachmentFiles";

export function listAttachments(
  { database, accountId }: ServiceContext,
  taskId: string,
): Promise<Attachment[]> {
  return database
    .selectFrom("attachments")
    .select(["id", "fileName", "relativePath", "mime", "sizeBytes"])
    .where((builder) => builder.and({ accountId, taskId }))
    .orderBy("createdAt")
    .orderBy(sql`rowid`)
    .execute();
}

/** Makes the task's rows equal `attachments`. It refuses a new one whose file does not exist. */
export async function setAttachments(
  context: ServiceContext,
  taskId: string,
  attachments: readonly Attachment[],
) {
  const { database, accountId } = context;
  const removedIds = new Set((await listAttachments(context, taskId)).map(({ id }) => id));
  const createdAt = getCurrentInstant(context);
  const newRows = [];
  for (const attachment of attachments) {
    if (removedIds.delete(attachment.id)) continue;
    await requireFileSize(context, getAttachmentUri(context, attachment), attachment.fileName);
    newRows.push({ ...attachment, accountId, taskId, createdAt });
  }
  await insertRows(database, "attachments", newRows);
  if (removedIds.size === 0) return;
  await database
    .deleteFrom("attachments")
    .where("accountId", "=", accountId)
    .where("id", "in", toSqlList([...removedIds]))
    .execute();
}
