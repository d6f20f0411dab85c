import { normalizeText } from "../../lib/text";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { insertRows, toSqlList } from "../database/statements";

export interface TaskTag {
  taskId: string;
  path: string;
}

/** Creates the tags that do not exist yet, and returns every tag's id by its `pathKey`. */
export async function ensureTags(context: ServiceContext, paths: readonly string[]) {
  if (paths.length === 0) return new Map<string, string>();
  const storedTags = await context.database
    .selectFrom("tags")
    .select(["id", "pathKey"])
    .where("accountId", "=", context.accountId)
    .where("pathKey", "in", toSqlList(paths.map(normalizeText)))
    .execute();
  const tagIdByPathKey = new Map(storedTags.map((tag) => [tag.pathKey, tag.id]));

  const newTags = [];
  for (const path of paths) {
    const pathKey = normalizeText(path);
    if (tagIdByPathKey.has(pathKey)) continue;
    const tag = { ...createRowKey(context), path, pathKey };
    tagIdByPathKey.set(pathKey, tag.id);
    newTags.push(tag);
  }
  await insertRows(context.database, "tags", newTags);
  return tagIdByPathKey;
}

/** Tags any number of tasks. No task in `taskTags` may have its tag already. */
export async function insertManualTags(context: ServiceContext, taskTags: readonly TaskTag[]) {
  if (taskTags.length === 0) return;
  const tagIdByPathKey = await ensureTags(context, [...new Set(taskTags.map((tag) => tag.path))]);
  const createdAt = getCurrentInstant(context);
  const relations = taskTags.map(({ taskId, path }) => ({
    ...createRowKey(context),
    kind: "tag" as const,
    fromTaskId: taskId,
    toTagId: tagIdByPathKey.get(normalizeText(path)),
    origin: "manual" as const,
    createdAt,
  }));
  await insertRows(context.database, "relations", relations);
}

function listManualTags({ database, accountId }: ServiceContext, taskId: string) {
  return database
    .selectFrom("relations")
    .crossJoin("tags")
    .select(["relations.id as relationId", "tags.path", "tags.pathKey"])
    .whereRef("tags.accountId", "=", "relations.accountId")
    .whereRef("tags.id", "=", "relations.toTagId")
    .where("relations.accountId", "=", accountId)
    .where("relations.fromTaskId", "=", taskId)
    .where("relations.origin", "=", "manual")
    .orderBy("tags.pathKey")
    .execute();
}

/** Lists the tags of the task's tag field. */
export async function listManualTagPaths(context: ServiceContext, taskId: string) {
  return (await listManualTags(context, taskId)).map((tag) => tag.path);
}

export async function setManualTags(context: ServiceContext, taskId: string, paths: string[]) {
  const missingPaths = new Map(paths.map((path) => [normalizeText(path), path]));
  for (const { relationId, pathKey } of await listManualTags(context, taskId)) {
    if (missingPaths.delete(pathKey)) continue;
    await context.database
      .deleteFrom("relations")
      .where("accountId", "=", context.accountId)
      .where("id", "=", relationId)
      .execute();
  }
  const taskTags = Array.from(missingPaths.values(), (path) => ({ taskId, path }));
  await insertManualTags(context, taskTags);
}
